// Package placement classifies the outcome of a programme's year. Counts can be unknown,
// so a year may be neither filled nor vacant.
package placement

import "siram/internal/catalogue"

// HasResult reports whether row holds more than a quota.
func HasResult(row catalogue.ProgrammeYear) bool {
	return row.MinScore != nil || row.MinRank != nil || row.Filled != nil
}

// HasVacancies reports whether fewer candidates were placed than the quota.
func HasVacancies(row catalogue.ProgrammeYear) bool {
	return row.Quota != nil && row.Filled != nil && *row.Filled < *row.Quota
}

// IsFilled reports whether the quota was reached, which makes MinScore a cut-off.
func IsFilled(row catalogue.ProgrammeYear) bool {
	return row.MinScore != nil && row.Quota != nil && row.Filled != nil && *row.Filled >= *row.Quota
}
