package sample_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/dev/sample"
	"siram/internal/catalogue"
)

const referenceDirectory = "../../data"

func generateSample(t *testing.T, programmeCount int) *catalogue.Catalogue {
	t.Helper()
	generated, err := sample.GenerateCatalogue(referenceDirectory, programmeCount)
	require.NoError(t, err)
	return generated
}

func TestSampleIsDeterministic(t *testing.T) {
	expected := generateSample(t, 300)

	assert.Equal(t, expected, generateSample(t, 300))
}

func TestSampleIsLabelled(t *testing.T) {
	examConfig := generateSample(t, 1).ExamConfig

	assert.True(t, examConfig.IsSample)
	assert.Regexp(t, `^\d{4}\.0$`, examConfig.CatalogueVersion)
}

func TestSampleHasRequestedProgrammeCount(t *testing.T) {
	for _, programmeCount := range []int{1, 229, 1000} {
		assert.Len(t, generateSample(t, programmeCount).Programmes, programmeCount)
	}
}

func TestSampleRejectsProgrammeCountOutOfRange(t *testing.T) {
	_, err := sample.GenerateCatalogue(referenceDirectory, 0)

	assert.EqualError(t, err, "programme count 0 is not between 1 and 250000")
}

func TestSampleCoversEveryUniversity(t *testing.T) {
	generated := generateSample(t, 1000)

	countsByUniversity := map[string]int{}
	for _, programme := range generated.Programmes {
		countsByUniversity[programme.UniversityCode]++
	}

	assert.Len(t, countsByUniversity, len(generated.Universities))
}

func TestSampleCoversEveryEnumValue(t *testing.T) {
	var scoreTypes []catalogue.ScoreType
	var tuitions []catalogue.Tuition
	var educationTypes []catalogue.EducationType
	var restrictions []catalogue.Restriction

	for _, programme := range generateSample(t, 1000).Programmes {
		scoreTypes = append(scoreTypes, programme.ScoreType)
		tuitions = append(tuitions, programme.Tuition)
		educationTypes = append(educationTypes, programme.EducationType)
		restrictions = append(restrictions, programme.Restrictions...)
	}

	assert.Subset(t, scoreTypes, catalogue.ScoreTypes)
	assert.Subset(t, tuitions, catalogue.Tuitions)
	assert.Subset(t, educationTypes, catalogue.EducationTypes)
	assert.Subset(t, restrictions, catalogue.Restrictions)
}

func TestSampleCoversEveryHistoryCase(t *testing.T) {
	type row = catalogue.ProgrammeYear
	generated := generateSample(t, 1000)
	var latestRows []row
	for _, programme := range generated.Programmes {
		latest, _ := programme.FindYear(generated.ExamConfig.DataYear)
		latestRows = append(latestRows, latest)
	}

	for name, isCase := range map[string]func(row) bool{
		"new programme":  func(r row) bool { return r.Year == 0 },
		"partly filled":  func(r row) bool { return r.MinRank == nil && r.MinScore != nil },
		"nobody placed":  func(r row) bool { return r.Filled != nil && *r.Filled == 0 },
		"over quota":     func(r row) bool { return r.Filled != nil && *r.Filled > *r.Quota },
		"estimated rank": func(r row) bool { return r.IsRankEstimated },
	} {
		assert.True(t, slices.ContainsFunc(latestRows, isCase), name)
	}
}

func TestSampleCutoffsMeetRankRequirements(t *testing.T) {
	for _, programme := range generateSample(t, 1000).Programmes {
		for _, row := range programme.History {
			if programme.MinRankRequirement != nil && row.MinRank != nil {
				require.LessOrEqual(t, *row.MinRank, *programme.MinRankRequirement, programme.Code)
			}
		}
	}
}
