package csvfile

import (
	"strings"

	"siram/internal/catalogue"
	"siram/internal/number"
)

func (d *directoryReader) readExamConfig() catalogue.ExamConfig {
	configs := parseRows(d, examConfigSchema, parseExamConfig)
	if len(configs) == 1 {
		return configs[0]
	}
	if !d.isIncomplete[examConfigSchema.fileName] {
		d.errors.Addf("%s: expected 1 data row, found %d", examConfigSchema.fileName, len(configs))
	}
	return catalogue.ExamConfig{}
}

func parseExamConfig(r *row) catalogue.ExamConfig {
	config := catalogue.ExamConfig{
		// Turkish Excel takes 2026.1 for a number and saves it as 2026,1.
		CatalogueVersion: strings.Replace(r.getText("catalogue_version"), ",", ".", 1),
		DataYear:         r.parseInteger("data_year", yearBounds),
		ExamDate:         r.parseTime("exam_date"),
		MinBasicRawScore: r.parseDecimal("min_basic_raw_score", rawScoreBounds),
		IsSample:         r.parseBoolean("is_sample"),
	}
	if _, err := catalogue.ParseVersion(config.CatalogueVersion); err != nil {
		r.rejectf("catalogue_version", "is not one to four numbers separated by dots, such as 2026.1")
	}
	if !r.isBlank("exam_end_date") {
		config.ExamEndDate = new(r.parseTime("exam_end_date"))
		if !config.ExamEndDate.IsZero() && !config.ExamEndDate.After(config.ExamDate) {
			r.rejectf("exam_end_date", "is not after exam_date %s", r.getText("exam_date"))
		}
	}
	return config
}

func (d *directoryReader) readSubjects() []catalogue.Subject {
	return parseRows(d, subjectSchema, func(r *row) catalogue.Subject {
		return catalogue.Subject{
			Code:          d.addPrimaryKey(r, "code", r.parseCode("code")),
			Session:       parseEnum(r, "session", catalogue.Sessions),
			TestCode:      r.parseCode("test_code"),
			Name:          r.requireText("name"),
			EnglishName:   r.requireText("english_name"),
			QuestionCount: r.parseInteger("question_count", questionCountBounds),
		}
	})
}

func (d *directoryReader) readUniversities() []catalogue.University {
	return parseRows(d, universitySchema, func(r *row) catalogue.University {
		return catalogue.University{
			Code:    d.addPrimaryKey(r, "code", r.parseCode("code")),
			Name:    r.requireText("name"),
			Kind:    parseEnum(r, "kind", catalogue.UniversityKinds),
			City:    r.requireText("city"),
			Aliases: r.parseList("aliases"),
		}
	})
}

func (d *directoryReader) readDepartments() []catalogue.Department {
	return parseRows(d, departmentSchema, func(r *row) catalogue.Department {
		return catalogue.Department{
			Name:        d.addPrimaryKey(r, "name", r.requireText("name")),
			EnglishName: r.getText("english_name"),
			Aliases:     r.parseList("aliases"),
		}
	})
}

func (d *directoryReader) readConditionRules() []catalogue.ConditionRule {
	return parseRows(d, conditionRuleSchema, func(r *row) catalogue.ConditionRule {
		rule := catalogue.ConditionRule{
			Code:               d.addPrimaryKey(r, "code", r.parseCode("code")),
			MinRankRequirement: r.parseOptionalInteger("min_rank_requirement", number.RankBounds),
			Restriction:        parseOptionalEnum(r, "restriction", catalogue.Restrictions),
		}
		if r.isBlank("min_rank_requirement") && r.isBlank("restriction") {
			r.rejectf("code", "has neither a min_rank_requirement nor a restriction")
		}
		return rule
	})
}

func (d *directoryReader) readConditions() []catalogue.Condition {
	return parseRows(d, conditionSchema, func(r *row) catalogue.Condition {
		return catalogue.Condition{
			Code: d.addPrimaryKey(r, "code", r.parseCode("code")),
			Text: r.requireText("text"),
		}
	})
}
