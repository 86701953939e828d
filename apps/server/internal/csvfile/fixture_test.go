package csvfile_test

import (
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/csvfile"
)

const historyFile = "programme_history.csv"

var cleanFiles = map[string]string{
	"exam_config.csv": `catalogue_version,data_year,exam_date,exam_end_date,min_basic_raw_score,is_sample
2026.1,2026,2027-06-19T07:15:00Z,2027-06-20T14:45:00Z,150,false
`,
	"subjects.csv": `code,session,test_code,name,english_name,question_count
tyt_math,TYT,tyt_math,Temel Matematik,Basic Mathematics,40
`,
	"coefficients.csv": `year,score_type,term,value
2026,EA,base,120.5
2026,EA,tyt_math,1.25
`,
	"score_distribution.csv": `year,score_type,score,cumulative_count
2026,EA,300,400000
2026,EA,500,1000
`,
	"universities.csv": `code,name,kind,city,aliases
1900,Örnek Üniversitesi,state,İzmir,ÖÜ;Örnek
`,
	"departments.csv": `name,english_name,aliases
Hukuk,Law,
`,
	"condition_rules.csv": `code,min_rank_requirement,restriction
162,100000,
`,
	"conditions.csv": `code,text
162,"İlk 100.000, ""başarı sırası"" koşulu"
`,
	"programmes.csv": `code,university_code,name,department,faculty,city,score_type,tuition,language,duration_years,` +
		`education_type,min_rank_requirement,restrictions,condition_codes,previous_code
190010001,1900,Hukuk (Kız),Hukuk,Hukuk Fakültesi,Manisa,EA,free,Türkçe,4,formal,100000,women_only,31;162,190090001
190010002,1900,Hukuk,Hukuk,,İzmir,EA,,,,open,,,,
`,
	historyFile: `programme_code,year,min_score,min_rank,quota,filled
190010001,2026,412.345,12000,60,62
190010001,2025,,,50,0
`,
}

// writeDirectory writes the clean files, with overrides in place of those of the same name.
func writeDirectory(t *testing.T, overrides map[string]string) string {
	t.Helper()
	files := maps.Clone(cleanFiles)
	maps.Copy(files, overrides)
	directory := t.TempDir()
	for fileName, content := range files {
		require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte(content), 0o644))
	}
	return directory
}

// writeEditedDirectory writes the clean files, replacing the first oldText of one file.
func writeEditedDirectory(t *testing.T, fileName, oldText, newText string) string {
	t.Helper()
	require.Contains(t, cleanFiles[fileName], oldText)
	return writeDirectory(t, map[string]string{fileName: strings.Replace(cleanFiles[fileName], oldText, newText, 1)})
}

func writeDirectoryWithout(t *testing.T, fileNames ...string) string {
	t.Helper()
	directory := writeDirectory(t, nil)
	for _, fileName := range fileNames {
		require.NoError(t, os.Remove(filepath.Join(directory, fileName)))
	}
	return directory
}

func readCatalogue(t *testing.T, directory string) *catalogue.Catalogue {
	t.Helper()
	result, err := csvfile.ReadCatalogue(directory)
	require.NoError(t, err)
	return result
}
