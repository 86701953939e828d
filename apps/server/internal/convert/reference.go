package convert

import (
	"cmp"
	"fmt"
	"strings"

	"siram/internal/catalogue"
	"siram/internal/osym"
)

// unknownCity is Turkish for "unknown". Users see it until a maintainer enters the city.
const unknownCity = "Bilinmiyor"

func indexUniversities(universities []catalogue.University) map[string]catalogue.University {
	return indexBy(universities, func(university catalogue.University) string { return university.Code })
}

func findNewUniversities(known []catalogue.University, entries []*entry) ([]catalogue.University, error) {
	var added []catalogue.University
	universitiesByCode := indexUniversities(known)
	for _, e := range entries {
		if _, isKnown := universitiesByCode[e.universityCode]; isKnown {
			continue
		}
		source := e.getLatestRow().University
		if source.Name == "" || source.Kind == "" {
			return nil, fmt.Errorf("the workbooks do not state the name and kind of university %s (programme %s); "+
				"add it to universities.csv", e.universityCode, e.code)
		}
		university := catalogue.University{
			Code: e.universityCode,
			Name: source.Name,
			Kind: source.Kind,
			City: cmp.Or(source.City, findCityInName(source.Name, known), unknownCity),
		}
		universitiesByCode[university.Code] = university
		added = append(added, university)
	}
	return added, nil
}

// findCityInName relies on ÖSYM omitting the city of a university that is named after it.
func findCityInName(name string, known []catalogue.University) string {
	for word := range strings.FieldsSeq(osym.FoldText(name)) {
		for _, university := range known {
			if osym.FoldText(university.City) == word {
				return university.City
			}
		}
	}
	return ""
}

func findNewDepartments(known []catalogue.Department, programmes []catalogue.Programme) []catalogue.Department {
	var added []catalogue.Department
	departmentsByName := indexBy(known, func(department catalogue.Department) string { return department.Name })
	for _, programme := range programmes {
		if _, isKnown := departmentsByName[programme.Department]; !isKnown {
			department := catalogue.Department{Name: programme.Department}
			departmentsByName[department.Name] = department
			added = append(added, department)
		}
	}
	return added
}
