package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"siram/internal/catalogue"
)

const undefinedTableCode = "42P01"

// FindLatestVersion returns the newest published version, or "" when nothing is published.
func (r *Repository) FindLatestVersion(ctx context.Context) (string, error) {
	return findLatestVersion(r.db.WithContext(ctx))
}

func findLatestVersion(db *gorm.DB) (string, error) {
	var row releaseRow
	if err := db.Select("catalogue_version").Order("id DESC").Limit(1).Find(&row).Error; err != nil {
		return "", fmt.Errorf("find latest version: %w", explainMissingTable(err))
	}
	return row.CatalogueVersion, nil
}

func explainMissingTable(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == undefinedTableCode {
		return fmt.Errorf(`%w; run "siram migrate" first`, err)
	}
	return err
}

// LoadRelease returns a published release. Published rows never change, so its queries need no transaction.
func (r *Repository) LoadRelease(ctx context.Context, version string) (*catalogue.Release, error) {
	// Naming the columns keeps cached statements valid when a migration adds one while the server runs.
	db := r.db.Session(&gorm.Session{Context: ctx, QueryFields: true})
	var row releaseRow
	if err := db.Take(&row, "catalogue_version = ?", version).Error; err != nil {
		return nil, fmt.Errorf("load version %s: %w", version, err)
	}
	var content contentRows
	for _, table := range content.listTables() {
		if err := db.Table(table.name).Order(table.orderBy).Find(table.rows, "release_id = ?", row.ID).Error; err != nil {
			return nil, fmt.Errorf("load %s of version %s: %w", table.name, version, err)
		}
	}
	return &catalogue.Release{
		ExamConfig:   row.ExamConfig,
		Subjects:     lo.Map(content.subjects, func(row subjectRow, _ int) catalogue.Subject { return row.Subject }),
		Coefficients: content.buildCoefficients(),
		RankTables:   content.buildRankTables(),
		Universities: lo.Map(content.universities, buildUniversity),
		Departments:  lo.Map(content.departments, buildDepartment),
		Conditions:   lo.Map(content.conditions, func(row conditionRow, _ int) catalogue.Condition { return row.Condition }),
		Programmes:   content.buildProgrammes(),
	}, nil
}

func (c *contentRows) buildCoefficients() []catalogue.Coefficients {
	weightsByKey := lo.GroupBy(c.weights, func(row weightRow) scoringKey { return row.Key })
	return lo.Map(c.coefficients, func(row coefficientsRow, _ int) catalogue.Coefficients {
		weights := map[string]float64{}
		for _, weight := range weightsByKey[row.Key] {
			weights[weight.SubjectCode] = weight.Weight
		}
		return catalogue.Coefficients{Year: row.Key.Year, ScoreType: row.Key.ScoreType, Base: row.Base, Weights: weights}
	})
}

func (c *contentRows) buildRankTables() []catalogue.RankTable {
	rowsByTable := lo.PartitionBy(c.rankPoints, func(row rankPointRow) scoringKey { return row.Key })
	return lo.Map(rowsByTable, func(rows []rankPointRow, _ int) catalogue.RankTable {
		points := lo.Map(rows, func(row rankPointRow, _ int) catalogue.RankPoint { return row.RankPoint })
		return catalogue.RankTable{Year: rows[0].Key.Year, ScoreType: rows[0].Key.ScoreType, Points: points}
	})
}

func buildUniversity(row universityRow, _ int) catalogue.University {
	return catalogue.University{Code: row.Code, Name: row.Name, Kind: row.Kind, City: row.City, Aliases: row.Aliases}
}

func buildDepartment(row departmentRow, _ int) catalogue.Department {
	return catalogue.Department{Name: row.Name, EnglishName: lo.FromPtr(row.EnglishName), Aliases: row.Aliases}
}

func (c *contentRows) buildProgrammes() []catalogue.ReleasedProgramme {
	historyByCode := lo.GroupByMap(c.programmeYears, func(row programmeYearRow) (string, catalogue.ProgrammeYear) {
		return row.ProgrammeCode, row.ProgrammeYear
	})
	return lo.Map(c.programmes, func(row programmeRow, _ int) catalogue.ReleasedProgramme {
		return buildProgramme(row, historyByCode[row.Code])
	})
}

func buildProgramme(row programmeRow, history []catalogue.ProgrammeYear) catalogue.ReleasedProgramme {
	programme := catalogue.ReleasedProgramme{
		Programme: catalogue.Programme{
			Code:               row.Code,
			UniversityCode:     row.UniversityCode,
			Name:               row.Name,
			Department:         row.Department,
			Faculty:            lo.FromPtr(row.Faculty),
			City:               row.City,
			ScoreType:          row.ScoreType,
			Tuition:            lo.FromPtr(row.Tuition),
			Language:           lo.FromPtr(row.Language),
			DurationYears:      row.DurationYears,
			EducationType:      row.EducationType,
			MinRankRequirement: row.MinRankRequirement,
			ConditionCodes:     row.ConditionCodes,
			PreviousCode:       lo.FromPtr(row.PreviousCode),
			History:            history,
		},
		UpcomingQuota: row.UpcomingQuota,
	}
	for _, restriction := range row.Restrictions {
		programme.Restrictions = append(programme.Restrictions, catalogue.Restriction(restriction))
	}
	if row.ForecastCutoffRank != nil && row.ForecastLogisticScale != nil {
		programme.Forecast = &catalogue.Forecast{CutoffRank: *row.ForecastCutoffRank, LogisticScale: *row.ForecastLogisticScale}
	}
	return programme
}
