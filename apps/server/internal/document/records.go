package document

import (
	"slices"
	"time"

	"siram/api"
	"siram/internal/catalogue"
)

// examTimeZone is Turkey's. PostgreSQL stores no offset, so a fixed one keeps exported and served bytes equal.
var examTimeZone = time.FixedZone("TRT", 3*60*60)

func convertExamConfig(config catalogue.ExamConfig) api.ExamConfig {
	converted := api.ExamConfig{
		CatalogueVersion: config.CatalogueVersion,
		DataYear:         config.DataYear,
		ExamDate:         config.ExamDate.In(examTimeZone),
		MinBasicRawScore: config.MinBasicRawScore,
		IsSample:         config.IsSample,
	}
	if config.ExamEndDate != nil {
		converted.ExamEndDate = new(config.ExamEndDate.In(examTimeZone))
	}
	return converted
}

func convertSubject(subject catalogue.Subject) api.Subject {
	return api.Subject{
		Code:          subject.Code,
		Session:       api.Session(subject.Session),
		TestCode:      subject.TestCode,
		Name:          subject.Name,
		EnglishName:   subject.EnglishName,
		QuestionCount: subject.QuestionCount,
	}
}

func convertCoefficients(coefficients catalogue.Coefficients) api.Coefficients {
	return api.Coefficients{
		Year:      coefficients.Year,
		ScoreType: api.ScoreType(coefficients.ScoreType),
		Base:      coefficients.Base,
		Weights:   coefficients.Weights,
	}
}

func convertRankTable(table catalogue.RankTable) api.RankTable {
	return api.RankTable{
		Year:      table.Year,
		ScoreType: api.ScoreType(table.ScoreType),
		Points: convertAll(table.Points, func(point catalogue.RankPoint) api.RankPoint {
			return api.RankPoint{Score: point.Score, Rank: point.Rank}
		}),
	}
}

func convertUniversity(university catalogue.University) api.University {
	return api.University{
		Code:    university.Code,
		Name:    university.Name,
		Kind:    api.UniversityKind(university.Kind),
		City:    university.City,
		Aliases: university.Aliases,
	}
}

func convertDepartment(department catalogue.Department) api.Department {
	return api.Department{
		Name:        department.Name,
		EnglishName: convertOptional(department.EnglishName),
		Aliases:     department.Aliases,
	}
}

func convertCondition(condition catalogue.Condition) api.Condition {
	return api.Condition{Code: condition.Code, Text: condition.Text}
}

func convertProgramme(programme catalogue.ReleasedProgramme) api.Programme {
	history := convertAll(programme.History, convertProgrammeYear)
	slices.Reverse(history)
	return api.Programme{
		Code:               programme.Code,
		UniversityCode:     programme.UniversityCode,
		Name:               programme.Name,
		Department:         programme.Department,
		Faculty:            convertOptional(programme.Faculty),
		City:               programme.City,
		ScoreType:          api.ScoreType(programme.ScoreType),
		Tuition:            convertOptional(api.Tuition(programme.Tuition)),
		Language:           convertOptional(programme.Language),
		DurationYears:      programme.DurationYears,
		EducationType:      api.EducationType(programme.EducationType),
		MinRankRequirement: programme.MinRankRequirement,
		Restrictions:       convertAll(programme.Restrictions, convertRestriction),
		ConditionCodes:     programme.ConditionCodes,
		PreviousCode:       convertOptional(programme.PreviousCode),
		History:            history,
		UpcomingQuota:      programme.UpcomingQuota,
		Forecast:           (*api.Forecast)(programme.Forecast),
	}
}

func convertRestriction(restriction catalogue.Restriction) api.Restriction {
	return api.Restriction(restriction)
}

func convertProgrammeYear(row catalogue.ProgrammeYear) api.ProgrammeYear {
	return api.ProgrammeYear{
		Year:            row.Year,
		MinScore:        row.MinScore,
		MinRank:         row.MinRank,
		Quota:           row.Quota,
		Filled:          row.Filled,
		IsRankEstimated: convertOptional(row.IsRankEstimated),
	}
}

// convertAll never returns nil, which would be encoded as null instead of [].
func convertAll[Source, Target any](values []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// convertOptional returns nil for the zero value.
func convertOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
