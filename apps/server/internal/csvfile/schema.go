// Package csvfile reads and writes a catalogue directory. docs/catalogue-format.md describes its files.
package csvfile

import "siram/internal/number"

// schema is the name and the columns of one file.
type schema struct {
	fileName        string
	requiredColumns []string
	optionalColumns []string
}

var (
	examConfigSchema = schema{
		fileName: "exam_config.csv",
		requiredColumns: []string{
			"catalogue_version", "data_year", "exam_date", "exam_end_date", "min_basic_raw_score", "is_sample",
		},
	}
	subjectSchema = schema{
		fileName:        "subjects.csv",
		requiredColumns: []string{"code", "session", "test_code", "name", "english_name", "question_count"},
	}
	coefficientSchema = schema{
		fileName:        "coefficients.csv",
		requiredColumns: []string{"year", "score_type", "term", "value"},
	}
	distributionSchema = schema{
		fileName:        "score_distribution.csv",
		requiredColumns: []string{"year", "score_type", "score", "cumulative_count"},
	}
	universitySchema = schema{
		fileName:        "universities.csv",
		requiredColumns: []string{"code", "name", "kind", "city", "aliases"},
	}
	departmentSchema = schema{
		fileName:        "departments.csv",
		requiredColumns: []string{"name", "english_name", "aliases"},
	}
	conditionRuleSchema = schema{
		fileName:        "condition_rules.csv",
		requiredColumns: []string{"code", "min_rank_requirement", "restriction"},
	}
	conditionSchema = schema{
		fileName:        "conditions.csv",
		requiredColumns: []string{"code", "text"},
	}
	programmeSchema = schema{
		fileName: "programmes.csv",
		requiredColumns: []string{
			"code", "university_code", "name", "department", "faculty", "city", "score_type", "tuition", "language",
			"duration_years", "education_type", "min_rank_requirement", "restrictions", "condition_codes", "previous_code",
		},
	}
	historySchema = schema{
		fileName:        "programme_history.csv",
		requiredColumns: []string{"programme_code", "year", "min_score", "min_rank", "quota", "filled"},
		optionalColumns: []string{"is_rank_estimated"},
	}
)

const (
	byteOrderMark = "\uFEFF"
	listSeparator = ";"
	baseTerm      = "base"
)

var (
	yearBounds          = number.Bounds{Min: 2000, Max: 2100}
	rawScoreBounds      = number.Bounds{Min: 0, Max: 500}
	weightBounds        = number.Bounds{Min: 0, Max: 20}
	questionCountBounds = number.Bounds{Min: 1, Max: 200}
)
