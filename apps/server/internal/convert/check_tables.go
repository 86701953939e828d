package convert

import (
	"siram/internal/catalogue"
	"siram/internal/errorlist"
	"siram/internal/osym"
)

type tableKey struct {
	kind   osym.Kind
	year   int
	number int
}

// checkTables rejects a set of tables that would give an incomplete catalogue.
func checkTables(tables []osym.Table, input *catalogue.Catalogue) error {
	var errs errorlist.List
	paths := map[tableKey]string{}
	hasGuide := map[int]bool{}
	newestYear := 0
	for _, table := range tables {
		key := tableKey{table.Kind, table.Year, table.Number}
		if path, isDuplicate := paths[key]; isDuplicate {
			errs.Addf("%s and %s are both Table %d of the %d %s; pass only one", path, table.Path, key.number, key.year, key.kind)
		}
		paths[key] = table.Path
		hasGuide[table.Year] = hasGuide[table.Year] || table.Kind == osym.KindGuide
		newestYear = max(newestYear, table.Year)
	}
	for _, table := range tables {
		for _, number := range []int{osym.AssociateTableNumber, osym.BachelorTableNumber} {
			if _, isPresent := paths[tableKey{table.Kind, table.Year, number}]; !isPresent {
				errs.Addf("Table %d of the %d %s is missing: %s holds only Table %d",
					number, table.Year, table.Kind, table.Path, table.Number)
			}
		}
	}
	if newestYear > findOfferYear(input.Programmes) && !hasGuide[newestYear] {
		errs.Addf("the %d quota guide (Tables 3 and 4) is missing: the input has no programmes of that year, "+
			"and only the guide has their rank requirements", newestYear)
	}
	if hasGuide[newestYear] && len(input.ConditionRules) == 0 {
		errs.Addf("condition_rules.csv: expected at least 1 data row, because rank requirements come from these rules")
	}
	if dataYear := input.ExamConfig.DataYear; newestYear > dataYear+1 {
		errs.Addf("exam_config.csv: data_year %d is more than one year before the %d workbooks; "+
			"update the catalogue to data_year %d first", dataYear, newestYear, newestYear-1)
	}
	return errs.Err()
}
