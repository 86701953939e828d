// Package document encodes a release as the JSON document that the app downloads.
package document

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"siram/api"
	"siram/internal/catalogue"
)

// Encode returns the JSON document of release. The bytes depend on the order of its subjects, history rows, rank
// points and list values, but not on the order of its other records.
func Encode(release *catalogue.Release) ([]byte, error) {
	document := api.CatalogueDocument{
		ExamConfig:   convertExamConfig(release.ExamConfig),
		Subjects:     convertAll(release.Subjects, convertSubject),
		Coefficients: convertAll(release.Coefficients, convertCoefficients),
		RankTables:   convertAll(release.RankTables, convertRankTable),
		Universities: convertAll(release.Universities, convertUniversity),
		Departments:  convertAll(release.Departments, convertDepartment),
		Conditions:   convertAll(release.Conditions, convertCondition),
		Programmes:   convertAll(release.Programmes, convertProgramme),
	}
	sortRecords(&document)
	body, err := json.Marshal(document)
	if err != nil {
		return nil, fmt.Errorf("encode catalogue version %s: %w", release.ExamConfig.CatalogueVersion, err)
	}
	return body, nil
}

// sortRecords applies the orders that openapi.yaml promises. Turkish collation is too slow to do on the phone.
func sortRecords(document *api.CatalogueDocument) {
	collator := collate.New(language.Turkish, collate.Numeric, collate.Force)
	slices.SortFunc(document.Universities, func(a, b api.University) int {
		return cmp.Or(collator.CompareString(a.Name, b.Name), cmp.Compare(a.Code, b.Code))
	})
	slices.SortFunc(document.Departments, func(a, b api.Department) int {
		return collator.CompareString(a.Name, b.Name)
	})
	slices.SortFunc(document.Conditions, func(a, b api.Condition) int {
		return collator.CompareString(a.Code, b.Code)
	})
	slices.SortFunc(document.Programmes, func(a, b api.Programme) int {
		return cmp.Compare(a.Code, b.Code)
	})
	slices.SortFunc(document.Coefficients, func(a, b api.Coefficients) int {
		return cmp.Or(cmp.Compare(b.Year, a.Year), cmp.Compare(a.ScoreType, b.ScoreType))
	})
	slices.SortFunc(document.RankTables, func(a, b api.RankTable) int {
		return cmp.Or(cmp.Compare(b.Year, a.Year), cmp.Compare(a.ScoreType, b.ScoreType))
	})
}
