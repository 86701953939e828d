package convert

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/osym"
	"siram/internal/osym/osymtest"
)

const (
	universityHeading = "|ÖRNEK ÜNİVERSİTESİ (İZMİR) (Devlet Üniversitesi)"
	facultyHeading    = "|TUSAŞ FAKÜLTESİ"
	lawCode           = "190010001"
)

// buildReference returns reference data for 2024 to 2026. In every distribution a score of 400 is rank 10,000.
func buildReference(dataYear int) *catalogue.Catalogue {
	reference := &catalogue.Catalogue{
		ExamConfig:   catalogue.ExamConfig{CatalogueVersion: "2026.1", DataYear: dataYear},
		Universities: []catalogue.University{{Code: "1900", Name: "Örnek Üniversitesi", Kind: "state", City: "İzmir"}},
		Departments:  []catalogue.Department{{Name: "Aşçılık"}, {Name: "Hukuk"}},
		ConditionRules: []catalogue.ConditionRule{
			{Code: "31", Restriction: "women_only"},
			{Code: "162", MinRankRequirement: new(100000)},
			{Code: "255", MinRankRequirement: new(50000)},
		},
	}
	points := []catalogue.RankPoint{{Score: 500, Rank: 100}, {Score: 300, Rank: 1_000_000}}
	for year := 2024; year <= 2026; year++ {
		for _, scoreType := range catalogue.ScoreTypes {
			reference.Coefficients = append(reference.Coefficients, catalogue.Coefficients{Year: year, ScoreType: scoreType})
			reference.Distributions = append(reference.Distributions, catalogue.RankTable{Year: year, ScoreType: scoreType, Points: points})
		}
	}
	return reference
}

// buildCatalogue returns a catalogue with one law programme, which filled in dataYear.
func buildCatalogue(dataYear int) *catalogue.Catalogue {
	input := buildReference(dataYear)
	input.Programmes = []catalogue.Programme{{
		Code: lawCode, UniversityCode: "1900", Name: "Hukuk", Department: "Hukuk", Faculty: "TUSAŞ Fakültesi", City: "Manisa",
		ScoreType: "EA", Tuition: "free", Language: "İngilizce (%30)", DurationYears: new(4), EducationType: "formal",
		MinRankRequirement: new(100000), ConditionCodes: []string{"162"},
		History: []catalogue.ProgrammeYear{buildFilledYear(dataYear)},
	}}
	return input
}

func buildFilledYear(year int) catalogue.ProgrammeYear {
	return catalogue.ProgrammeYear{Year: year, MinScore: new(412.5), MinRank: new(7000), Quota: new(50), Filled: new(50)}
}

// buildGuide returns both tables of a guide. rows are Table 4's, in the format of osymtest.WriteGuide.
func buildGuide(t *testing.T, year int, rows ...string) []osym.Table {
	t.Helper()
	return readTables(t,
		osymtest.WriteGuide(t, year, universityHeading, facultyHeading, "190050001|Aşçılık|2|TYT|30"),
		osymtest.WriteGuide(t, year, append([]string{universityHeading, facultyHeading}, rows...)...))
}

// buildResults returns both tables of results. rows are Table 4's: code|name|score type|quota|placed|minimum score.
func buildResults(t *testing.T, year int, rows ...string) []osym.Table {
	t.Helper()
	var fullRows []string
	for _, row := range append([]string{"190050001|Aşçılık|TYT|30|0|--"}, rows...) {
		fullRows = append(fullRows, row[:9]+"|DEVLET"+universityHeading+facultyHeading+row[9:])
	}
	return readTables(t, osymtest.WriteResults(t, year, fullRows[0]), osymtest.WriteResults(t, year, fullRows[1:]...))
}

func readTables(t *testing.T, paths ...string) []osym.Table {
	t.Helper()
	tables, err := readWorkbooks(t.Context(), paths)
	require.NoError(t, err)
	return tables
}

func mustMerge(t *testing.T, input *catalogue.Catalogue, tables ...[]osym.Table) (*catalogue.Catalogue, *Summary) {
	t.Helper()
	output, summary, err := mergeTables(input, slices.Concat(tables...))
	require.NoError(t, err)
	return output, summary
}

// mergeProgramme returns the output's programme with the lowest code.
func mergeProgramme(t *testing.T, input *catalogue.Catalogue, tables ...[]osym.Table) catalogue.Programme {
	t.Helper()
	output, _ := mustMerge(t, input, tables...)
	return output.Programmes[0]
}
