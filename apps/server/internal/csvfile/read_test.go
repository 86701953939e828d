package csvfile_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/csvfile"
)

func TestReadCatalogueParsesProgrammes(t *testing.T) {
	actual := readCatalogue(t, writeDirectory(t, nil))

	assert.Equal(t, []catalogue.Programme{
		{
			Code: "190010001", UniversityCode: "1900", Name: "Hukuk (Kız)", Department: "Hukuk", Faculty: "Hukuk Fakültesi",
			City: "Manisa", ScoreType: "EA", Tuition: "free", Language: "Türkçe", DurationYears: new(4), EducationType: "formal",
			MinRankRequirement: new(100000), Restrictions: []catalogue.Restriction{"women_only"},
			ConditionCodes: []string{"31", "162"}, PreviousCode: "190090001",
			History: []catalogue.ProgrammeYear{
				{Year: 2025, Quota: new(50), Filled: new(0)},
				{Year: 2026, MinScore: new(412.345), MinRank: new(12000), Quota: new(60), Filled: new(62)},
			},
		},
		{
			Code: "190010002", UniversityCode: "1900", Name: "Hukuk", Department: "Hukuk", City: "İzmir",
			ScoreType: "EA", EducationType: "open",
		},
	}, actual.Programmes)
}

func TestReadReferenceParsesDirectoryWithoutProgrammeFiles(t *testing.T) {
	directory := writeDirectoryWithout(t, "programmes.csv", historyFile, "conditions.csv")

	actual, err := csvfile.ReadReference(directory)

	require.NoError(t, err)
	assert.Equal(t, &catalogue.Catalogue{
		ExamConfig: catalogue.ExamConfig{
			CatalogueVersion: "2026.1", DataYear: 2026, MinBasicRawScore: 150,
			ExamDate:    time.Date(2027, 6, 19, 7, 15, 0, 0, time.UTC),
			ExamEndDate: new(time.Date(2027, 6, 20, 14, 45, 0, 0, time.UTC)),
		},
		Subjects: []catalogue.Subject{{
			Code: "tyt_math", Session: "TYT", TestCode: "tyt_math", Name: "Temel Matematik",
			EnglishName: "Basic Mathematics", QuestionCount: 40,
		}},
		Coefficients: []catalogue.Coefficients{
			{Year: 2026, ScoreType: "EA", Base: 120.5, Weights: map[string]float64{"tyt_math": 1.25}},
		},
		Distributions: []catalogue.RankTable{
			{Year: 2026, ScoreType: "EA", Points: []catalogue.RankPoint{{Score: 500, Rank: 1000}, {Score: 300, Rank: 400000}}},
		},
		Universities: []catalogue.University{
			{Code: "1900", Name: "Örnek Üniversitesi", Kind: "state", City: "İzmir", Aliases: []string{"ÖÜ", "Örnek"}},
		},
		Departments:    []catalogue.Department{{Name: "Hukuk", EnglishName: "Law"}},
		ConditionRules: []catalogue.ConditionRule{{Code: "162", MinRankRequirement: new(100000)}},
	}, actual)
}

func TestReadReferenceRejectsProgrammesWithoutHistoryFile(t *testing.T) {
	_, err := csvfile.ReadReference(writeDirectoryWithout(t, historyFile))

	assert.ErrorContains(t, err, "programme_history.csv: no such file")
}

func TestReadCatalogueGivesSameResultForSpreadsheetForms(t *testing.T) {
	history := cleanFiles[historyFile]
	editHistory := func(oldAndNewTexts ...string) map[string]string {
		return map[string]string{historyFile: strings.NewReplacer(oldAndNewTexts...).Replace(history)}
	}
	expected := readCatalogue(t, writeDirectory(t, nil))

	for name, overrides := range map[string]map[string]string{
		"byte-order mark":               {historyFile: "\uFEFF" + history},
		"semicolons and decimal commas": editHistory(",", ";", ".", ","),
		"tabs":                          editHistory(",", "\t"),
		"CRLF":                          editHistory("\n", "\r\n"),
		"CR":                            editHistory("\n", "\r"),
		"header case and spacing":       editHistory("min_score", " Min Score ", "filled", "FİLLED"),
		"padded cells":                  editHistory(",", " , "),
		"extra column":                  editHistory("\n", ",note\n"),
		"empty rows":                    editHistory("\n", "\n\n,,,,,\n"),
		"title row":                     {historyFile: "2026 \"taban\" puanları\n\n" + history},
		"reordered columns":             {"departments.csv": "aliases,name,english_name\n,Hukuk,Law"},
		"no-break space and decomposed letters": {
			"universities.csv": "code,name,kind,city,aliases\n1900,O\u0308rnek\u00A0Üniversitesi,State,İzmir,ÖÜ; Örnek;",
		},
		"Turkish boolean and version": {
			"exam_config.csv": strings.NewReplacer(",", ";", ".", ",", "false", "YANLIŞ").Replace(cleanFiles["exam_config.csv"]),
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, readCatalogue(t, writeDirectory(t, overrides)))
		})
	}
}
