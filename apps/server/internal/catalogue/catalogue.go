// Package catalogue holds the domain types and rules of a YKS catalogue.
package catalogue

import "time"

// Catalogue is the content of one catalogue directory.
type Catalogue struct {
	ExamConfig     ExamConfig
	Subjects       []Subject
	Coefficients   []Coefficients
	Distributions  []RankTable // ÖSYM's count of candidates at or above each placement score.
	Universities   []University
	Departments    []Department
	ConditionRules []ConditionRule
	Conditions     []Condition
	Programmes     []Programme
}

// ExamConfig identifies a catalogue version and dates the next exam.
type ExamConfig struct {
	CatalogueVersion string
	DataYear         int
	ExamDate         time.Time
	ExamEndDate      *time.Time
	MinBasicRawScore float64
	IsSample         bool
}

// Subject is a group of questions that has its own coefficient.
type Subject struct {
	Code          string
	Session       Session
	TestCode      string
	Name          string
	EnglishName   string
	QuestionCount int
}

// Coefficients turn nets into the raw score of one year and score type.
type Coefficients struct {
	Year      int
	ScoreType ScoreType
	Base      float64
	Weights   map[string]float64 // By subject code.
}

// RankTable maps placement scores to ranks for one year and score type.
type RankTable struct {
	Year      int
	ScoreType ScoreType
	Points    []RankPoint // Descending by score.
}

// RankPoint is the rank of one placement score.
type RankPoint struct {
	Score float64
	Rank  int
}

// University is an institution. Code is the first four digits of its programme codes.
type University struct {
	Code    string
	Name    string
	Kind    UniversityKind
	City    string
	Aliases []string
}

// Department is a programme name without its qualifiers.
type Department struct {
	Name        string
	EnglishName string
	Aliases     []string
}

// ConditionRule is the rank requirement or restriction that a condition code imposes.
type ConditionRule struct {
	Code               string
	MinRankRequirement *int
	Restriction        Restriction
}

// Condition is ÖSYM's text for a condition code.
type Condition struct {
	Code string
	Text string
}

// Programme is one entry that a candidate can list. An empty string or nil pointer is an unknown value.
type Programme struct {
	Code               string
	UniversityCode     string
	Name               string
	Department         string
	Faculty            string
	City               string
	ScoreType          ScoreType
	Tuition            Tuition
	Language           string
	DurationYears      *int
	EducationType      EducationType
	MinRankRequirement *int
	Restrictions       []Restriction
	ConditionCodes     []string
	PreviousCode       string
	// History is ascending by year. A row for DataYear+1 holds only the upcoming quota.
	History []ProgrammeYear
}

// ProgrammeYear is a programme's general quota and first-round result in one year.
type ProgrammeYear struct {
	Year            int
	MinScore        *float64
	MinRank         *int // Nil when the programme did not fill.
	Quota           *int
	Filled          *int
	IsRankEstimated bool
}

// Forecast is the log-logistic distribution of a programme's next cut-off rank.
type Forecast struct {
	CutoffRank    int
	LogisticScale float64
}

// FindYear returns the history row of year, and whether the programme has one.
func (p *Programme) FindYear(year int) (ProgrammeYear, bool) {
	for _, row := range p.History {
		if row.Year == year {
			return row, true
		}
	}
	return ProgrammeYear{}, false
}
