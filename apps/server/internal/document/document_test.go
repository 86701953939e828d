package document_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/api"
	"siram/internal/catalogue"
	"siram/internal/catalogue/cataloguetest"
	"siram/internal/document"
)

// encodeField returns one top-level field of release's document.
func encodeField[Field any](t *testing.T, release *catalogue.Release, key string) Field {
	t.Helper()
	body, err := document.Encode(release)
	require.NoError(t, err)
	var fields map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(body, &fields))
	var field Field
	require.NoError(t, json.Unmarshal(fields[key], &field))
	return field
}

func TestEncodeWritesEveryProgrammeField(t *testing.T) {
	programmes := encodeField[[]json.RawMessage](t, cataloguetest.BuildRelease("2026.1"), "programmes")

	assert.JSONEq(t, `{
		"code": "100110001", "universityCode": "1001", "name": "Hukuk (KKTC Uyruklu)", "department": "Hukuk",
		"faculty": "Hukuk Fakültesi", "city": "Ankara", "scoreType": "EA", "tuition": "free", "language": "Türkçe",
		"durationYears": 4, "educationType": "formal", "minRankRequirement": 100000,
		"restrictions": ["trnc_nationals"], "conditionCodes": ["5", "162"], "previousCode": "100100009",
		"history": [
			{"year": 2026, "minScore": 450.12345, "minRank": 4000, "quota": 60, "filled": 62},
			{"year": 2025, "minScore": 441.5, "minRank": 4500, "quota": 50, "filled": 50, "isRankEstimated": true}
		],
		"upcomingQuota": 70, "forecast": {"cutoffRank": 4200, "logisticScale": 0.125}
	}`, string(programmes[0]))
}

func TestEncodeWritesNullOnlyForRequiredFields(t *testing.T) {
	programmes := encodeField[[]json.RawMessage](t, cataloguetest.BuildRelease("2026.1"), "programmes")

	assert.JSONEq(t, `{
		"code": "200110001", "universityCode": "2001", "name": "Tıp", "department": "Tıp", "faculty": null,
		"city": "İzmir", "scoreType": "SAY", "tuition": null, "educationType": "formal", "history": []
	}`, string(programmes[1]))
}

func TestEncodeWritesExamDatesInTurkishTime(t *testing.T) {
	examConfig := encodeField[json.RawMessage](t, cataloguetest.BuildRelease("2026.1"), "examConfig")

	assert.JSONEq(t, `{
		"catalogueVersion": "2026.1", "dataYear": 2026, "minBasicRawScore": 150, "isSample": false,
		"examDate": "2027-06-19T10:15:00+03:00", "examEndDate": "2027-06-20T17:45:00+03:00"
	}`, string(examConfig))
}

func TestEncodeWritesEmptyArrayWithoutConditions(t *testing.T) {
	release := cataloguetest.BuildRelease("2026.1")
	release.Conditions = nil

	assert.Equal(t, "[]", string(encodeField[json.RawMessage](t, release, "conditions")))
}

func TestEncodeSortsNamesInTurkishOrder(t *testing.T) {
	release := &catalogue.Release{}
	for _, name := range []string{"Denizli", "Çorum", "İzmir", "Iğdır", "Cumhuriyet", "İnönü", "Isparta"} {
		release.Universities = append(release.Universities, catalogue.University{Name: name})
		release.Departments = append(release.Departments, catalogue.Department{Name: name})
	}
	type record struct{ Name string }
	expected := []record{{"Cumhuriyet"}, {"Çorum"}, {"Denizli"}, {"Iğdır"}, {"Isparta"}, {"İnönü"}, {"İzmir"}}

	assert.Equal(t, expected, encodeField[[]record](t, release, "universities"))
	assert.Equal(t, expected, encodeField[[]record](t, release, "departments"))
}

func TestEncodeSortsScoringDataNewestFirst(t *testing.T) {
	release := &catalogue.Release{
		Coefficients: []catalogue.Coefficients{{Year: 2025}, {Year: 2026}},
		RankTables:   []catalogue.RankTable{{Year: 2025}, {Year: 2026}},
	}

	assert.Equal(t, 2026, encodeField[[]api.Coefficients](t, release, "coefficients")[0].Year)
	assert.Equal(t, 2026, encodeField[[]api.RankTable](t, release, "rankTables")[0].Year)
}

func TestEncodeIgnoresRecordOrder(t *testing.T) {
	release := cataloguetest.BuildRelease("2026.1")
	release.Conditions = []catalogue.Condition{{Code: "5"}, {Code: "05"}, {Code: "22"}}
	expected, err := document.Encode(release)
	require.NoError(t, err)
	slices.Reverse(release.Programmes)
	slices.Reverse(release.Conditions)
	slices.Reverse(release.Coefficients)
	slices.Reverse(release.RankTables)

	actual, err := document.Encode(release)

	require.NoError(t, err)
	assert.Equal(t, string(expected), string(actual))
}
