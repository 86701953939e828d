package document

import (
	"slices"
	"time"

	"github.com/samber/lo"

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

func convertSubject(subject catalogue.Subject, _ int) api.Subject {
	return api.Subject{
		Code:          subject.Code,
		Session:       api.Session(subject.Session),
		TestCode:      subject.TestCode,
		Name:          subject.Name,
		EnglishName:   subject.EnglishName,
		QuestionCount: subject.QuestionCount,
	}
}

func convertCoefficients(coefficients catalogue.Coefficients, _ int) api.Coefficients {
	return api.Coefficients{
		Year:      coefficients.Year,
		ScoreType: api.ScoreType(coefficients.ScoreType),
		Base:      coefficients.Base,
		Weights:   coefficients.Weights,
	}
}

func convertRankTable(table catalogue.RankTable, _ int) api.RankTable {
	return api.RankTable{
		Year:      table.Year,
		ScoreType: api.ScoreType(table.ScoreType),
		Points: lo.Map(table.Points, func(point catalogue.RankPoint, _ int) api.RankPoint {
			return api.RankPoint{Score: point.Score, Rank: point.Rank}
		}),
	}
}

func convertUniversity(university catalogue.University, _ int) api.University {
	return api.University{
		Code:    university.Code,
		Name:    university.Name,
		Kind:    api.UniversityKind(university.Kind),
		City:    university.City,
		Aliases: university.Aliases,
	}
}

func convertDepartment(department catalogue.Department, _ int) api.Department {
	return api.Department{
		Name:        department.Name,
		EnglishName: lo.EmptyableToPtr(department.EnglishName),
		Aliases:     department.Aliases,
	}
}

func convertCondition(condition catalogue.Condition, _ int) api.Condition {
	return api.Condition{Code: condition.Code, Text: condition.Text}
}

func convertProgramme(programme catalogue.ReleasedProgramme, _ int) api.Programme {
	history := lo.Map(programme.History, convertProgrammeYear)
	slices.Reverse(history)
	return api.Programme{
		Code:               programme.Code,
		UniversityCode:     programme.UniversityCode,
		Name:               programme.Name,
		Department:         programme.Department,
		Faculty:            lo.EmptyableToPtr(programme.Faculty),
		City:               programme.City,
		ScoreType:          api.ScoreType(programme.ScoreType),
		Tuition:            lo.EmptyableToPtr(api.Tuition(programme.Tuition)),
		Language:           lo.EmptyableToPtr(programme.Language),
		DurationYears:      programme.DurationYears,
		EducationType:      api.EducationType(programme.EducationType),
		MinRankRequirement: programme.MinRankRequirement,
		Restrictions:       lo.Map(programme.Restrictions, convertRestriction),
		ConditionCodes:     programme.ConditionCodes,
		PreviousCode:       lo.EmptyableToPtr(programme.PreviousCode),
		History:            history,
		UpcomingQuota:      programme.UpcomingQuota,
		Forecast:           (*api.Forecast)(programme.Forecast),
	}
}

func convertRestriction(restriction catalogue.Restriction, _ int) api.Restriction {
	return api.Restriction(restriction)
}

func convertProgrammeYear(row catalogue.ProgrammeYear, _ int) api.ProgrammeYear {
	return api.ProgrammeYear{
		Year:            row.Year,
		MinScore:        row.MinScore,
		MinRank:         row.MinRank,
		Quota:           row.Quota,
		Filled:          row.Filled,
		IsRankEstimated: lo.EmptyableToPtr(row.IsRankEstimated),
	}
}
