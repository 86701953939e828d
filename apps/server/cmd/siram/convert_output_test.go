package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/osym/osymtest"
)

func createSymlink(t *testing.T, targetPath string) string {
	t.Helper()
	linkPath := filepath.Join(t.TempDir(), "link")
	require.NoError(t, os.Symlink(targetPath, linkPath))
	return linkPath
}

func TestConvertWritesIntoWorkingDirectory(t *testing.T) {
	inputDirectory := copyReferenceFiles(t, "2026")
	t.Chdir(t.TempDir())

	_, err := runConvert(t.Context(), inputDirectory, ".", writeYearWorkbooks(t))

	require.NoError(t, err)
	assert.FileExists(t, "programmes.csv")
}

func TestConvertWritesIntoTargetOfSymlink(t *testing.T) {
	targetDirectory := t.TempDir()

	_, err := runConvert(t.Context(), copyReferenceFiles(t, "2026"), createSymlink(t, targetDirectory), writeYearWorkbooks(t))

	require.NoError(t, err)
	assert.FileExists(t, filepath.Join(targetDirectory, "programmes.csv"))
}

func TestConvertRejectsOutputInsideSymlinkToInput(t *testing.T) {
	inputDirectory := copyReferenceFiles(t, "2026")
	outputDirectory := filepath.Join(createSymlink(t, inputDirectory), "output")

	_, err := runConvert(t.Context(), inputDirectory, outputDirectory, writeYearWorkbooks(t))

	assert.ErrorContains(t, err, "must be outside input directory")
}

func TestConvertRejectsOutputInsideInput(t *testing.T) {
	inputDirectory := copyReferenceFiles(t, "2026")

	_, err := runConvert(t.Context(), inputDirectory, filepath.Join(inputDirectory, "output"), writeYearWorkbooks(t))

	assert.ErrorContains(t, err, "must be outside input directory")
}

func TestConvertRejectsNonEmptyOutput(t *testing.T) {
	_, err := runConvert(t.Context(), copyReferenceFiles(t, "2026"), copyReferenceFiles(t, "2026"), writeYearWorkbooks(t))

	assert.ErrorContains(t, err, "is not empty")
}

func TestConvertLeavesNoFilesWhenOutputIsInvalid(t *testing.T) {
	parentDirectory := t.TempDir()
	// The data year has only quotas, which the check of the written files finds.
	workbookPaths := writeYearWorkbooks(t)[:2]
	workbookPaths = append(workbookPaths,
		osymtest.WriteGuide(t, 2027, "190050001|Aşçılık|2|TYT|30"),
		osymtest.WriteGuide(t, 2027, "190010001|Hukuk|4|EA|60"),
		osymtest.WriteResults(t, 2027, "190050001|DEVLET|ÖRNEK||Aşçılık|TYT|30|30|300"),
		osymtest.WriteResults(t, 2027, "190010001|DEVLET|ÖRNEK||Hukuk|EA|60|60|400"))

	_, err := runConvert(t.Context(), copyReferenceFiles(t, "2026"), filepath.Join(parentDirectory, "output"), workbookPaths)

	require.ErrorContains(t, err, "data_year 2026 has quotas but no results")
	entries, err := os.ReadDir(parentDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
