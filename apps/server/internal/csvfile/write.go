package csvfile

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"time"

	"siram/internal/catalogue"
)

// WriteCatalogue writes every file of c into directory, which it creates if necessary.
func WriteCatalogue(directory string, c *catalogue.Catalogue) error {
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return fmt.Errorf("create catalogue directory: %w", err)
	}
	return errors.Join(
		writeFile(directory, examConfigSchema, [][]string{formatExamConfig(c.ExamConfig)}),
		writeFile(directory, subjectSchema, formatRows(c.Subjects, formatSubject)),
		writeFile(directory, coefficientSchema, formatCoefficients(c.Coefficients, c.Subjects)),
		writeFile(directory, distributionSchema, formatDistributions(c.Distributions)),
		writeFile(directory, universitySchema, formatRows(c.Universities, formatUniversity)),
		writeFile(directory, departmentSchema, formatRows(c.Departments, formatDepartment)),
		writeFile(directory, conditionRuleSchema, formatRows(c.ConditionRules, formatConditionRule)),
		writeFile(directory, conditionSchema, formatRows(c.Conditions, formatCondition)),
		writeFile(directory, programmeSchema, formatRows(c.Programmes, formatProgramme)),
		writeFile(directory, historySchema, formatHistory(c.Programmes)),
	)
}

func writeFile(directory string, fileSchema schema, records [][]string) error {
	for _, record := range records {
		for index, cell := range record {
			record[index] = escapeFormula(cell)
		}
	}
	header := slices.Concat(fileSchema.requiredColumns, fileSchema.optionalColumns)
	var content bytes.Buffer
	if err := csv.NewWriter(&content).WriteAll(slices.Insert(records, 0, header)); err != nil {
		return fmt.Errorf("encode %s: %w", fileSchema.fileName, err)
	}
	return os.WriteFile(filepath.Join(directory, fileSchema.fileName), content.Bytes(), 0o644)
}

func formatRows[T any](values []T, format func(T) []string) [][]string {
	records := make([][]string, len(values))
	for index, value := range values {
		records[index] = format(value)
	}
	return records
}

func formatExamConfig(config catalogue.ExamConfig) []string {
	endDate := ""
	if config.ExamEndDate != nil {
		endDate = config.ExamEndDate.Format(time.RFC3339)
	}
	return []string{
		config.CatalogueVersion, strconv.Itoa(config.DataYear), config.ExamDate.Format(time.RFC3339), endDate,
		formatDecimal(config.MinBasicRawScore), strconv.FormatBool(config.IsSample),
	}
}

func formatSubject(s catalogue.Subject) []string {
	return []string{s.Code, string(s.Session), s.TestCode, s.Name, s.EnglishName, strconv.Itoa(s.QuestionCount)}
}

func formatCoefficients(sets []catalogue.Coefficients, subjects []catalogue.Subject) [][]string {
	var records [][]string
	for _, set := range sets {
		year, scoreType := strconv.Itoa(set.Year), string(set.ScoreType)
		records = append(records, []string{year, scoreType, baseTerm, formatDecimal(set.Base)})
		for _, subject := range subjects {
			if weight, isWeighted := set.Weights[subject.Code]; isWeighted {
				records = append(records, []string{year, scoreType, subject.Code, formatDecimal(weight)})
			}
		}
	}
	return records
}

func formatDistributions(distributions []catalogue.RankTable) [][]string {
	var records [][]string
	for _, distribution := range distributions {
		year, scoreType := strconv.Itoa(distribution.Year), string(distribution.ScoreType)
		for _, point := range distribution.Points {
			records = append(records, []string{year, scoreType, formatDecimal(point.Score), strconv.Itoa(point.Rank)})
		}
	}
	return records
}

func formatUniversity(u catalogue.University) []string {
	return []string{u.Code, u.Name, string(u.Kind), u.City, joinStrings(u.Aliases, listSeparator)}
}

func formatDepartment(d catalogue.Department) []string {
	return []string{d.Name, d.EnglishName, joinStrings(d.Aliases, listSeparator)}
}

func formatConditionRule(rule catalogue.ConditionRule) []string {
	return []string{rule.Code, formatOptional(rule.MinRankRequirement, strconv.Itoa), string(rule.Restriction)}
}

func formatCondition(condition catalogue.Condition) []string {
	return []string{condition.Code, condition.Text}
}

func formatProgramme(p catalogue.Programme) []string {
	return []string{
		p.Code, p.UniversityCode, p.Name, p.Department, p.Faculty, p.City, string(p.ScoreType), string(p.Tuition),
		p.Language, formatOptional(p.DurationYears, strconv.Itoa), string(p.EducationType),
		formatOptional(p.MinRankRequirement, strconv.Itoa), joinStrings(p.Restrictions, listSeparator),
		joinStrings(p.ConditionCodes, listSeparator), p.PreviousCode,
	}
}

func formatHistory(programmes []catalogue.Programme) [][]string {
	var records [][]string
	for _, programme := range programmes {
		for _, result := range programme.History {
			records = append(records, []string{
				programme.Code, strconv.Itoa(result.Year),
				formatOptional(result.MinScore, formatDecimal), formatOptional(result.MinRank, strconv.Itoa),
				formatOptional(result.Quota, strconv.Itoa), formatOptional(result.Filled, strconv.Itoa),
				strconv.FormatBool(result.IsRankEstimated),
			})
		}
	}
	return records
}

func formatDecimal(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}

func formatOptional[T any](value *T, format func(T) string) string {
	if value == nil {
		return ""
	}
	return format(*value)
}
