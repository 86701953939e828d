package main

import (
	"bytes"
	"context"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/osym/osymtest"
	"siram/internal/publishing"
)

// writeYearWorkbooks writes the 2026 guide and results of two programmes that both filled.
func writeYearWorkbooks(t *testing.T) []string {
	t.Helper()
	const university = "ÖRNEK ÜNİVERSİTESİ (İZMİR)"
	return []string{
		osymtest.WriteGuide(t, 2026, "190050001|Aşçılık|2|TYT|30||...|----"),
		osymtest.WriteGuide(t, 2026, "190010001|Hukuk|4|EA|60|162|18500|412.5"),
		osymtest.WriteResults(t, 2026, "190050001|DEVLET|"+university+"||Aşçılık|TYT|30|30|300"),
		osymtest.WriteResults(t, 2026, "190010001|DEVLET|"+university+"||Hukuk|EA|60|60|400"),
	}
}

// copyReferenceFiles copies the shipped reference files, with dataYear as the data year.
func copyReferenceFiles(t *testing.T, dataYear string) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS("../../data")))
	writeExamConfig(t, directory, dataYear)
	return directory
}

func writeExamConfig(t *testing.T, directory, dataYear string) {
	t.Helper()
	content := "catalogue_version,data_year,exam_date,exam_end_date,min_basic_raw_score,is_sample\n" +
		"1," + dataYear + ",2027-06-19T10:15:00+03:00,,150,false"
	require.NoError(t, os.WriteFile(filepath.Join(directory, "exam_config.csv"), []byte(content), 0o644))
}

func relabelDistribution(t *testing.T, directory, oldYear, newYear string) {
	t.Helper()
	path := filepath.Join(directory, "score_distribution.csv")
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, []byte(strings.ReplaceAll(string(content), "\n"+oldYear, "\n"+newYear)), 0o644))
}

func runConvert(ctx context.Context, inputDirectory, outputDirectory string, workbookPaths []string) (string, error) {
	var output bytes.Buffer
	command := newConvertCommand()
	command.SetOut(&output)
	command.SetErr(io.Discard)
	command.SetArgs(append([]string{"--input-directory", inputDirectory, "--output-directory", outputDirectory}, workbookPaths...))
	err := command.ExecuteContext(ctx)
	return output.String(), err
}

// convertYear returns the output directory of a successful conversion.
func convertYear(t *testing.T, inputDirectory string) string {
	t.Helper()
	outputDirectory := t.TempDir()
	_, err := runConvert(t.Context(), inputDirectory, outputDirectory, writeYearWorkbooks(t))
	require.NoError(t, err)
	return outputDirectory
}

// convertBeforeDistribution converts 2026 without its distribution, then adds it and raises the data year.
func convertBeforeDistribution(t *testing.T) string {
	t.Helper()
	inputDirectory := copyReferenceFiles(t, "2025")
	relabelDistribution(t, inputDirectory, "2026", "2000")
	directory := convertYear(t, inputDirectory)
	relabelDistribution(t, directory, "2000", "2026")
	writeExamConfig(t, directory, "2026")
	return directory
}

func TestConvertPrintsSummary(t *testing.T) {
	outputDirectory := filepath.Join(t.TempDir(), "catalogues", "2026")

	actual, err := runConvert(t.Context(), copyReferenceFiles(t, "2026"), outputDirectory, writeYearWorkbooks(t))

	require.NoError(t, err)
	assert.Contains(t, actual, "Programmes offered in 2026: 2 (2 added, 0 removed, 0 changed)")
}

func TestConvertOutputPublishesOnlyQuotaUntilDataYearIsRaised(t *testing.T) {
	directory := convertYear(t, copyReferenceFiles(t, "2025"))

	release, err := publishing.ReadRelease(directory)

	require.NoError(t, err)
	law := release.Programmes[0]
	require.Len(t, law.History, 1)
	assert.Equal(t, new(18500), law.History[0].MinRank)
	assert.Equal(t, new(60), law.UpcomingQuota)
}

func TestConvertOutputWithoutRanksIsNotPublishedAsDataYear(t *testing.T) {
	_, err := publishing.ReadRelease(convertBeforeDistribution(t))

	assert.ErrorContains(t, err, "run siram convert again")
}

func TestConvertAddsMissingRanksOnSecondRun(t *testing.T) {
	directory := convertYear(t, convertBeforeDistribution(t))

	release, err := publishing.ReadRelease(directory)

	require.NoError(t, err)
	actual, _ := release.Programmes[0].FindYear(2026)
	assert.True(t, actual.IsRankEstimated)
}

func TestConvertRequiresWorkbookArgument(t *testing.T) {
	_, err := runConvert(t.Context(), t.TempDir(), t.TempDir(), nil)

	assert.ErrorContains(t, err, "expected at least 1 WORKBOOK argument")
}
