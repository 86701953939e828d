package convert

import (
	"siram/internal/catalogue"
	"siram/internal/osym"
)

// buildProgrammes returns one programme for each of entries, in the same order.
func buildProgrammes(entries []*entry, universities []catalogue.University, rules []catalogue.ConditionRule) []catalogue.Programme {
	universitiesByCode := indexUniversities(universities)
	programmes := make([]catalogue.Programme, len(entries))
	for index, e := range entries {
		programmes[index] = buildProgramme(e, universitiesByCode[e.universityCode], rules)
	}
	for index, e := range entries {
		if e.hasUnknownConditions() {
			programmes[index].MinRankRequirement = findDepartmentRequirement(programmes, entries, programmes[index].Department)
		}
	}
	return programmes
}

func buildProgramme(e *entry, university catalogue.University, rules []catalogue.ConditionRule) catalogue.Programme {
	programme := catalogue.Programme{City: university.City}
	if input := e.findInput(); input != nil {
		programme = *input
	}
	if row := e.getLatestRow(); row != nil {
		applyName(&programme, row, university.Kind)
		// The input's spelling is kept, because capitals do not show which words are abbreviations.
		if osym.FoldText(row.Faculty) != osym.FoldText(programme.Faculty) {
			programme.Faculty = row.Faculty
		}
	}
	if e.guide != nil {
		programme.DurationYears = e.guide.DurationYears
		programme.SetConditions(e.guide.ConditionCodes, rules)
	}
	for _, restriction := range osym.ParseProgrammeName(programme.Name, university.Kind).Restrictions {
		programme.AddRestriction(restriction)
	}
	programme.Code, programme.UniversityCode, programme.ScoreType = e.code, e.universityCode, e.scoreType
	if e.isRenumbered() {
		programme.PreviousCode = e.predecessor.code
	}
	programme.History = buildHistory(e)
	return programme
}

// applyName sets the name, and the attributes in which it differs from the programme's former name.
// The others keep the input's values, which can be more exact, such as the language "İngilizce (%30)".
func applyName(programme *catalogue.Programme, row *osym.Row, universityKind catalogue.UniversityKind) {
	isFirstName := programme.Name == ""
	former := osym.ParseProgrammeName(programme.Name, universityKind)
	current := osym.ParseProgrammeName(row.Name, universityKind)
	programme.Name = row.Name
	if current.Department != former.Department {
		programme.Department = current.Department
	}
	if isFirstName || current.Tuition != former.Tuition {
		programme.Tuition = current.Tuition
	}
	if isFirstName || current.EducationType != former.EducationType {
		programme.EducationType = current.EducationType
	}
	if isFirstName || current.Language != former.Language {
		programme.Language = current.Language
		// Language departments and universities abroad often teach in a language that the name omits.
		if current.Language == "" && row.ScoreType != catalogue.ScoreTypeDIL && universityKind != catalogue.UniversityKindAbroad {
			programme.Language = "Türkçe"
		}
	}
}

// isRenumbered reports a change from the code that users' saved lists can hold: last year's or the input's.
func (e *entry) isRenumbered() bool {
	previous := e.predecessor
	return previous != nil && previous.code != e.code && (previous.year == e.year-1 || previous.input != nil)
}

// hasUnknownConditions is true for a programme that only the placement results list.
func (e *entry) hasUnknownConditions() bool {
	return e.guide == nil && e.findInput() == nil
}

// findDepartmentRequirement returns the rank requirement that holds for every programme of department
// whose conditions are known, such as the national one for law, or nil.
func findDepartmentRequirement(programmes []catalogue.Programme, entries []*entry, department string) *int {
	var maxRequirement *int
	for index, programme := range programmes {
		if programme.Department != department || entries[index].hasUnknownConditions() {
			continue
		}
		if programme.MinRankRequirement == nil {
			return nil
		}
		if maxRequirement == nil || *programme.MinRankRequirement > *maxRequirement {
			maxRequirement = programme.MinRankRequirement
		}
	}
	return maxRequirement
}
