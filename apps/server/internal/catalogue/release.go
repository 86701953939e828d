package catalogue

import "slices"

// ReleaseYearCount is the number of years, ending at the data year, that a release covers.
const ReleaseYearCount = 4

// Release is what one catalogue version publishes: the catalogue's recent years and the values derived from it.
// Storing the derived values keeps a published version unchanged when a later server derives them differently.
type Release struct {
	ExamConfig   ExamConfig
	Subjects     []Subject
	Coefficients []Coefficients
	RankTables   []RankTable
	Universities []University
	Departments  []Department
	Conditions   []Condition
	Programmes   []ReleasedProgramme
}

// ReleasedProgramme is a Programme whose History ends at the data year, with what is known of the next year.
type ReleasedProgramme struct {
	Programme
	UpcomingQuota *int
	Forecast      *Forecast
}

// NewRelease derives the release of a valid catalogue. forecasts is keyed by programme code.
func NewRelease(c *Catalogue, forecasts map[string]Forecast) *Release {
	release := &Release{
		ExamConfig:   c.ExamConfig,
		Subjects:     c.Subjects,
		Universities: c.Universities,
		Departments:  c.Departments,
		Conditions:   c.Conditions,
	}
	for _, coefficients := range c.Coefficients {
		if c.isReleasedYear(coefficients.Year) {
			release.Coefficients = append(release.Coefficients, coefficients)
		}
	}
	for _, distribution := range c.Distributions {
		if c.isReleasedYear(distribution.Year) {
			cutoffs := c.listOfficialCutoffs(distribution.Year, distribution.ScoreType)
			release.RankTables = append(release.RankTables, buildRankTable(distribution, cutoffs))
		}
	}
	for _, programme := range c.Programmes {
		release.Programmes = append(release.Programmes, c.releaseProgramme(programme, forecasts))
	}
	return release
}

func (c *Catalogue) isReleasedYear(year int) bool {
	return year <= c.ExamConfig.DataYear && year > c.ExamConfig.DataYear-ReleaseYearCount
}

func (c *Catalogue) releaseProgramme(programme Programme, forecasts map[string]Forecast) ReleasedProgramme {
	released := ReleasedProgramme{Programme: programme}
	released.History = slices.DeleteFunc(slices.Clone(programme.History), func(row ProgrammeYear) bool {
		return !c.isReleasedYear(row.Year)
	})
	if upcoming, isFound := programme.FindYear(c.ExamConfig.DataYear + 1); isFound {
		released.UpcomingQuota = upcoming.Quota
	}
	if forecast, isFound := forecasts[programme.Code]; isFound {
		released.Forecast = &forecast
	}
	return released
}

// listOfficialCutoffs returns the (minimum score, minimum rank) pairs that are neither invented nor estimated.
func (c *Catalogue) listOfficialCutoffs(year int, scoreType ScoreType) []RankPoint {
	if c.ExamConfig.IsSample {
		return nil
	}
	var cutoffs []RankPoint
	for _, programme := range c.Programmes {
		if programme.ScoreType != scoreType {
			continue
		}
		row, isFound := programme.FindYear(year)
		if isFound && row.MinScore != nil && row.MinRank != nil && !row.IsRankEstimated {
			cutoffs = append(cutoffs, RankPoint{Score: *row.MinScore, Rank: *row.MinRank})
		}
	}
	return cutoffs
}
