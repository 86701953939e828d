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

// FindDistribution returns the score distribution of year and scoreType, and whether the catalogue has one.
func (c *Catalogue) FindDistribution(year int, scoreType ScoreType) (RankTable, bool) {
	for _, distribution := range c.Distributions {
		if distribution.Year == year && distribution.ScoreType == scoreType {
			return distribution, true
		}
	}
	return RankTable{}, false
}
