package csvfile_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/csvfile"
)

type invalidEdit struct {
	oldText, newText, expectedError string
}

var invalidEditsByFile = map[string][]invalidEdit{
	"exam_config.csv": {
		{"2026.1", "v2", ` line 2: catalogue_version "v2" is not one to four numbers`},
		{"07:15:00Z", "07:15:00", ` line 2: exam_date "2027-06-19T07:15:00" is not a date and time with a UTC offset`},
		{"06-20", "06-18", ` line 2: exam_end_date "2027-06-18T14:45:00Z" is not after exam_date`},
		{"false", "no", ` line 2: is_sample "no" is not true or false`},
		{"false\n", "false\n2026.2,2026,2027-06-19T07:15:00Z,,0,false", `: expected 1 data row, found 2`},
	},
	"coefficients.csv": {
		{"tyt_math", "tyt_maths", ` line 3: term "tyt_maths" is not in subjects.csv`},
		{"2026,EA,base,120.5\n", "", ` line 2: score_type "EA" has no "base" term in 2026`},
		{"2026,EA,tyt_math,1.25\n", "", ` line 2: score_type "EA" has no subject term in 2026`},
		{"1.25\n", "1.25\n2026,EA,tyt_math,2", ` line 4: term "tyt_math" is a duplicate of line 3`},
		{"1.25", "125", ` line 3: value "125" is not between 0 and 20`},
	},
	"score_distribution.csv": {
		{"400000", "400", ` line 2: cumulative_count "400" is less than 1000, the count of the higher score 500 on line 3`},
		{"EA,500", "EA,300", ` line 3: score "300" is a duplicate of line 2`},
		{"2026,EA,500,1000\n", "", ` line 2: score_type "EA" has fewer than 2 scores in 2026`},
	},
	"universities.csv": {
		{"İzmir", "", ` line 2: city "" must not be blank`},
		{"İzmir", "\xDDzmir", `: line 2 is not UTF-8 text; save the file as "CSV UTF-8"`},
		{"İzmir", "Ä°zmir", `: line 2 has the misdecoded letter "Ä°"; import the original file as UTF-8`},
		{"kind", "type", `: the header row is missing these columns: kind`},
		{"aliases", "aliases,City", `: the header has more than one city column`},
		{"İzmir", `"İzmir`, `: parse error on line 2`},
	},
	"condition_rules.csv": {
		{"100000", "", ` line 2: code "162" has neither a min_rank_requirement nor a restriction`},
	},
	"programmes.csv": {
		{"EA", "SAYISAL", ` line 2: score_type "SAYISAL" is not one of SAY, EA, SOZ, DIL, TYT`},
		{"190010002", "190010001", ` line 3: code "190010001" is a duplicate of line 2`},
		{"190010002", "1.9E+08", ` line 3: code "1.9E+08" is not a code`},
		{",1900,", ",1901,", ` line 2: university_code "1901" is not in universities.csv`},
		{"),Hukuk", "),Tıp", ` line 2: department "Tıp" is not in departments.csv`},
		{"women_only", "mtok;women", ` line 2: restrictions "mtok;women" is not one of turkish_nationals`},
		{"31;162", "31.162", ` line 2: condition_codes "31.162" is not a list of codes separated by ";"`},
		{"190090001", "190010001", ` line 2: previous_code "190010001" equals the programme's own code`},
	},
	historyFile: {
		{"12000", "12.000", ` line 2: min_rank "12.000" is ambiguous`},
		{"412.345", "412,345", ` line 2: the row has 7 cells and the header has 6`},
		{",50,0\n", "", ` line 3: the row has 4 cells and the header has 6; look for a missing cell`},
		{"412.345", "41.2", ` line 2: min_score "41.2" is not between 100 and 600`},
		{"190010001,2025", "190010009,2025", ` line 3: programme_code "190010009" is not in programmes.csv`},
		{"2025", "2026", ` line 3: programme_code "190010001" is a duplicate of line 2`},
		{"2025", "2052", ` line 3: year "2052" is more than one year after data_year 2026`},
		{"60,62", "60,59", ` line 2: min_rank "12000" must be blank, because filled 59 is less than quota 60`},
		{"412.345,12000,60,62", ",,60,", `: data_year 2026 has quotas but no results`},
		{"12000", "", `: no filled EA programme has a min_rank in data_year 2026`},
		{"190010001,2026,412.345,12000,60,62\n190010001,2025,,,50,0\n", "", `: expected at least 1 data row, found 0`},
	},
}

func TestReadCatalogueReportsOneLocatedErrorForOneMistake(t *testing.T) {
	for fileName, edits := range invalidEditsByFile {
		for _, edit := range edits {
			directory := writeEditedDirectory(t, fileName, edit.oldText, edit.newText)
			t.Run(fileName+edit.expectedError, func(t *testing.T) {
				_, err := csvfile.ReadCatalogue(directory)

				require.ErrorContains(t, err, fileName+edit.expectedError)
				assert.NotContains(t, err.Error(), "\n")
			})
		}
	}
}

func TestReadCatalogueRejectsEstimateFlagWithoutRank(t *testing.T) {
	directory := writeDirectory(t, map[string]string{
		historyFile: "programme_code,year,min_score,min_rank,quota,filled,is_rank_estimated\n190010001,2026,,,60,0,true",
	})

	_, err := csvfile.ReadCatalogue(directory)

	assert.EqualError(t, err, `programme_history.csv line 2: is_rank_estimated "true" requires a min_rank`)
}

func TestReadCatalogueReportsErrorsOfAllFiles(t *testing.T) {
	directory := writeDirectory(t, map[string]string{
		"subjects.csv":   strings.Replace(cleanFiles["subjects.csv"], "40", "forty", 1),
		"conditions.csv": "code,text\n\n162,",
	})

	_, err := csvfile.ReadCatalogue(directory)

	assert.EqualError(t, err, `subjects.csv line 2: question_count "forty" is not an integer
conditions.csv line 3: text "" must not be blank`)
}

func TestReadCatalogueCountsErrorsAfterFirstFifty(t *testing.T) {
	directory := writeDirectory(t, map[string]string{"conditions.csv": "code,text\n" + strings.Repeat("?,text\n", 57)})

	_, err := csvfile.ReadCatalogue(directory)

	require.ErrorContains(t, err, "\nand 7 more errors")
	assert.Equal(t, 50, strings.Count(err.Error(), "conditions.csv line"))
}

func TestReadCatalogueRejectsOversizedFile(t *testing.T) {
	directory := writeDirectory(t, nil)
	require.NoError(t, os.Truncate(filepath.Join(directory, historyFile), 64<<20+1))

	_, err := csvfile.ReadCatalogue(directory)

	assert.EqualError(t, err, "programme_history.csv: the file size of 67108865 bytes exceeds the limit of 64 MiB")
}

func TestReadCatalogueRejectsTooManyRows(t *testing.T) {
	directory := writeDirectory(t, map[string]string{historyFile: strings.Repeat("1\n", 2_000_001)})

	_, err := csvfile.ReadCatalogue(directory)

	assert.EqualError(t, err, "programme_history.csv: the row count exceeds the limit of 2000000")
}

func TestReadCatalogueNamesConvertCommandForReferenceFiles(t *testing.T) {
	_, err := csvfile.ReadCatalogue(writeDirectoryWithout(t, "programmes.csv", historyFile))

	assert.ErrorContains(t, err, `has no programmes.csv and programme_history.csv; "siram convert" creates them`)
}
