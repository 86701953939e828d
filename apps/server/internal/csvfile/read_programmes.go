package csvfile

import (
	"cmp"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/number"
)

func (d *directoryReader) readProgrammes() []catalogue.Programme {
	return parseRows(d, programmeSchema, func(r *row) catalogue.Programme {
		programme := catalogue.Programme{
			Code:               d.addPrimaryKey(r, "code", r.parseCode("code")),
			UniversityCode:     d.parseForeignKey(r, "university_code", universitySchema),
			Name:               r.requireText("name"),
			Department:         d.parseForeignKey(r, "department", departmentSchema),
			Faculty:            r.getText("faculty"),
			City:               r.requireText("city"),
			ScoreType:          parseEnum(r, "score_type", catalogue.ScoreTypes),
			Tuition:            parseOptionalEnum(r, "tuition", catalogue.Tuitions),
			Language:           r.getText("language"),
			DurationYears:      r.parseOptionalInteger("duration_years", number.DurationBounds),
			EducationType:      parseEnum(r, "education_type", catalogue.EducationTypes),
			MinRankRequirement: r.parseOptionalInteger("min_rank_requirement", number.RankBounds),
			Restrictions:       parseEnumList(r, "restrictions", catalogue.Restrictions),
			ConditionCodes:     r.parseCodeList("condition_codes"),
		}
		if !r.isBlank("previous_code") {
			programme.PreviousCode = r.parseCode("previous_code")
			if programme.PreviousCode == programme.Code {
				r.rejectf("previous_code", "equals the programme's own code")
			}
		}
		return programme
	})
}

type historyKey struct {
	programmeCode string
	year          int
}

// attachHistory sets the History of each programme. dataYear is 0 when it could not be read.
func (d *directoryReader) attachHistory(programmes []catalogue.Programme, dataYear int) {
	keys := keyIndex[historyKey]{}
	histories := make(map[string][]catalogue.ProgrammeYear, len(programmes))
	d.forEachRow(historySchema, func(r *row) {
		code := d.parseForeignKey(r, "programme_code", programmeSchema)
		year := r.parseInteger("year", yearBounds)
		keys.addUnique(r, "programme_code", historyKey{code, year})
		if dataYear != 0 && year > dataYear+1 {
			r.rejectf("year", "is more than one year after data_year %d of %s", dataYear, examConfigSchema.fileName)
		}
		histories[code] = append(histories[code], parseProgrammeYear(r, year))
	})
	for index := range programmes {
		history := histories[programmes[index].Code]
		slices.SortFunc(history, func(a, b catalogue.ProgrammeYear) int { return cmp.Compare(a.Year, b.Year) })
		programmes[index].History = history
	}
}

func parseProgrammeYear(r *row, year int) catalogue.ProgrammeYear {
	result := catalogue.ProgrammeYear{Year: year}
	if !r.isBlank("min_score") {
		result.MinScore = new(r.parseDecimal("min_score", number.ScoreBounds))
	}
	result.MinRank = r.parseOptionalInteger("min_rank", number.RankBounds)
	result.Quota = r.parseOptionalInteger("quota", number.QuotaBounds)
	result.Filled = r.parseOptionalInteger("filled", number.QuotaBounds)
	result.IsRankEstimated = !r.isBlank("is_rank_estimated") && r.parseBoolean("is_rank_estimated")
	if r.hasError {
		return result
	}
	if result.IsRankEstimated && result.MinRank == nil {
		r.rejectf("is_rank_estimated", "requires a min_rank")
	}
	if result.MinRank != nil && result.HasVacancies() {
		r.rejectf("min_rank", "must be blank, because filled %d is less than quota %d", *result.Filled, *result.Quota)
	}
	return result
}
