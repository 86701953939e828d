// Package cataloguetest builds small catalogues for tests.
package cataloguetest

import (
	"time"

	"siram/internal/catalogue"
)

const completeProgrammeCode = "100110001"

// BuildRelease returns the release of BuildCatalogue, with a forecast for the complete programme.
func BuildRelease(version string) *catalogue.Release {
	forecasts := map[string]catalogue.Forecast{completeProgrammeCode: {CutoffRank: 4200, LogisticScale: 0.125}}
	return catalogue.NewRelease(BuildCatalogue(version), forecasts)
}

// BuildCatalogue returns a valid 2026 catalogue. Its first programme has every optional value, and its second has none.
func BuildCatalogue(version string) *catalogue.Catalogue {
	source := &catalogue.Catalogue{
		ExamConfig: catalogue.ExamConfig{
			CatalogueVersion: version,
			DataYear:         2026,
			ExamDate:         time.Date(2027, time.June, 19, 7, 15, 0, 0, time.UTC),
			ExamEndDate:      new(time.Date(2027, time.June, 20, 14, 45, 0, 0, time.UTC)),
			MinBasicRawScore: 150,
		},
		Subjects: []catalogue.Subject{
			{Code: "turkish", Session: "TYT", TestCode: "turkish", Name: "Türkçe", EnglishName: "Turkish", QuestionCount: 40},
			{Code: "physics", Session: "AYT", TestCode: "science", Name: "Fizik", EnglishName: "Physics", QuestionCount: 14},
		},
		Universities: []catalogue.University{
			{Code: "1001", Name: "Ankara Üniversitesi", Kind: "state", City: "Ankara", Aliases: []string{"AÜ"}},
			{Code: "2001", Name: "Yaşar Üniversitesi", Kind: "foundation", City: "İzmir"},
		},
		Departments: []catalogue.Department{{Name: "Hukuk", EnglishName: "Law", Aliases: []string{"Avukatlık"}}, {Name: "Tıp"}},
		Conditions:  []catalogue.Condition{{Code: "162", Text: "Başarı sırası koşulu vardır."}},
		Programmes:  []catalogue.Programme{buildCompleteProgramme(), buildMinimalProgramme()},
	}
	for _, scoreType := range catalogue.ScoreTypes {
		source.Coefficients = append(source.Coefficients, catalogue.Coefficients{
			Year: 2026, ScoreType: scoreType, Base: 120.5, Weights: map[string]float64{"turkish": 1.25, "physics": 2.5},
		})
		source.Distributions = append(source.Distributions, catalogue.RankTable{
			Year: 2026, ScoreType: scoreType,
			Points: []catalogue.RankPoint{{Score: 500, Rank: 1000}, {Score: 400, Rank: 51_000}, {Score: 200, Rank: 900_000}},
		})
	}
	return source
}

func buildCompleteProgramme() catalogue.Programme {
	return catalogue.Programme{
		Code:               completeProgrammeCode,
		UniversityCode:     "1001",
		Name:               "Hukuk (KKTC Uyruklu)",
		Department:         "Hukuk",
		Faculty:            "Hukuk Fakültesi",
		City:               "Ankara",
		ScoreType:          catalogue.ScoreTypeEA,
		Tuition:            catalogue.TuitionFree,
		Language:           "Türkçe",
		DurationYears:      new(4),
		EducationType:      catalogue.EducationTypeFormal,
		MinRankRequirement: new(100_000),
		Restrictions:       []catalogue.Restriction{catalogue.RestrictionTRNCNationals},
		ConditionCodes:     []string{"5", "162"},
		PreviousCode:       "100100009",
		History: []catalogue.ProgrammeYear{
			{Year: 2025, MinScore: new(441.5), MinRank: new(4500), Quota: new(50), Filled: new(50), IsRankEstimated: true},
			{Year: 2026, MinScore: new(450.12345), MinRank: new(4000), Quota: new(60), Filled: new(62)},
			{Year: 2027, Quota: new(70)},
		},
	}
}

func buildMinimalProgramme() catalogue.Programme {
	return catalogue.Programme{
		Code:           "200110001",
		UniversityCode: "2001",
		Name:           "Tıp",
		Department:     "Tıp",
		City:           "İzmir",
		ScoreType:      catalogue.ScoreTypeSAY,
		EducationType:  catalogue.EducationTypeFormal,
	}
}
