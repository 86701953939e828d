package catalogue

import "slices"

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
	// History is ascending by year. A row for DataYear+1 holds the upcoming quota. It may also hold results, which
	// stay unpublished until DataYear is raised.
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

// SetConditions sets the condition codes, and the restrictions and strictest rank requirement that rules give them.
func (p *Programme) SetConditions(codes []string, rules []ConditionRule) {
	p.ConditionCodes, p.MinRankRequirement, p.Restrictions = codes, nil, nil
	for _, code := range codes {
		for _, rule := range rules {
			if rule.Code == code {
				p.applyConditionRule(rule)
			}
		}
	}
}

func (p *Programme) applyConditionRule(rule ConditionRule) {
	if rule.MinRankRequirement != nil && (p.MinRankRequirement == nil || *rule.MinRankRequirement < *p.MinRankRequirement) {
		p.MinRankRequirement = rule.MinRankRequirement
	}
	p.AddRestriction(rule.Restriction)
}

// AddRestriction ignores an empty or repeated restriction. It does not modify a slice that copies of p share.
func (p *Programme) AddRestriction(restriction Restriction) {
	if restriction != "" && !slices.Contains(p.Restrictions, restriction) {
		p.Restrictions = append(slices.Clone(p.Restrictions), restriction)
	}
}

// HasResult reports whether the row holds more than a quota.
func (y ProgrammeYear) HasResult() bool {
	return y.MinScore != nil || y.MinRank != nil || y.Filled != nil
}

// HasVacancies reports whether fewer candidates were placed than the quota. It is false when a count is unknown.
func (y ProgrammeYear) HasVacancies() bool {
	return y.Quota != nil && y.Filled != nil && *y.Filled < *y.Quota
}

// IsFilled reports whether the quota was reached, which makes MinScore a cut-off. It is false when a count is unknown.
func (y ProgrammeYear) IsFilled() bool {
	return y.MinScore != nil && y.Quota != nil && y.Filled != nil && *y.Filled >= *y.Quota
}
