package postgres

import (
	"database/sql"

	"siram/internal/catalogue"
)

type releaseRow struct {
	ID int
	catalogue.ExamConfig
}

// TableName implements GORM's schema.Tabler.
func (releaseRow) TableName() string { return "releases" }

type subjectRow struct {
	ReleaseID int
	Position  int
	catalogue.Subject
}

// scoringKey identifies the coefficients and the rank table of one exam year and score type.
type scoringKey struct {
	Year      int
	ScoreType catalogue.ScoreType
}

type coefficientsRow struct {
	ReleaseID int
	Key       scoringKey `gorm:"embedded"`
	Base      float64
}

type weightRow struct {
	ReleaseID   int
	Key         scoringKey `gorm:"embedded"`
	SubjectCode string
	Weight      float64
}

type rankPointRow struct {
	ReleaseID int
	Key       scoringKey `gorm:"embedded"`
	catalogue.RankPoint
}

type universityRow struct {
	ReleaseID int
	Code      string
	Name      string
	Kind      catalogue.UniversityKind
	City      string
	Aliases   textArray[string] `gorm:"type:text[]"`
}

type departmentRow struct {
	ReleaseID   int
	Name        string
	EnglishName sql.NullString
	Aliases     textArray[string] `gorm:"type:text[]"`
}

type conditionRow struct {
	ReleaseID int
	catalogue.Condition
}

type programmeRow struct {
	ReleaseID             int
	Code                  string
	UniversityCode        string
	Name                  string
	Department            string
	Faculty               sql.NullString
	City                  string
	ScoreType             catalogue.ScoreType
	Tuition               sql.NullString
	Language              sql.NullString
	DurationYears         *int
	EducationType         catalogue.EducationType
	MinRankRequirement    *int
	Restrictions          textArray[catalogue.Restriction] `gorm:"type:text[]"`
	ConditionCodes        textArray[string]                `gorm:"type:text[]"`
	PreviousCode          sql.NullString
	UpcomingQuota         *int
	ForecastCutoffRank    *int
	ForecastLogisticScale *float64
}

type programmeYearRow struct {
	ReleaseID     int
	ProgrammeCode string
	catalogue.ProgrammeYear
}

// contentRows holds one release's rows of every table other than releases.
type contentRows struct {
	subjects       []subjectRow
	coefficients   []coefficientsRow
	weights        []weightRow
	rankPoints     []rankPointRow
	universities   []universityRow
	departments    []departmentRow
	conditions     []conditionRow
	programmes     []programmeRow
	programmeYears []programmeYearRow
}

type contentTable struct {
	name    string
	orderBy string
	rows    any // A pointer to a slice of contentRows, as GORM takes it.
}

// listTables returns each table after the tables that it references.
func (c *contentRows) listTables() []contentTable {
	return []contentTable{
		{"subjects", "position", &c.subjects},
		{"coefficients", "year, score_type", &c.coefficients},
		{"coefficient_weights", "year, score_type, subject_code", &c.weights},
		{"rank_points", "year, score_type, rank", &c.rankPoints},
		{"universities", "code", &c.universities},
		{"departments", "name", &c.departments},
		{"conditions", "code", &c.conditions},
		{"programmes", "code", &c.programmes},
		{"programme_years", "programme_code, year", &c.programmeYears},
	}
}
