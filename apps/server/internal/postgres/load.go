package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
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
	return content.buildRelease(row.ExamConfig), nil
}

func (c *contentRows) buildRelease(examConfig catalogue.ExamConfig) *catalogue.Release {
	release := &catalogue.Release{
		ExamConfig:   examConfig,
		Coefficients: c.buildCoefficients(),
		RankTables:   c.buildRankTables(),
		Programmes:   c.buildProgrammes(),
	}
	for _, row := range c.subjects {
		release.Subjects = append(release.Subjects, row.Subject)
	}
	for _, row := range c.universities {
		release.Universities = append(release.Universities,
			catalogue.University{Code: row.Code, Name: row.Name, Kind: row.Kind, City: row.City, Aliases: row.Aliases})
	}
	for _, row := range c.departments {
		release.Departments = append(release.Departments,
			catalogue.Department{Name: row.Name, EnglishName: row.EnglishName.String, Aliases: row.Aliases})
	}
	for _, row := range c.conditions {
		release.Conditions = append(release.Conditions, row.Condition)
	}
	return release
}

func (c *contentRows) buildCoefficients() []catalogue.Coefficients {
	coefficients := make([]catalogue.Coefficients, len(c.coefficients))
	for index, row := range c.coefficients {
		weights := map[string]float64{}
		for _, weight := range c.weights {
			if weight.Key == row.Key {
				weights[weight.SubjectCode] = weight.Weight
			}
		}
		coefficients[index] = catalogue.Coefficients{Year: row.Key.Year, ScoreType: row.Key.ScoreType, Base: row.Base, Weights: weights}
	}
	return coefficients
}

// buildRankTables relies on the order of listTables, in which the points of a table are adjacent.
func (c *contentRows) buildRankTables() []catalogue.RankTable {
	var tables []catalogue.RankTable
	for index, row := range c.rankPoints {
		if index == 0 || row.Key != c.rankPoints[index-1].Key {
			tables = append(tables, catalogue.RankTable{Year: row.Key.Year, ScoreType: row.Key.ScoreType})
		}
		table := &tables[len(tables)-1]
		table.Points = append(table.Points, row.RankPoint)
	}
	return tables
}

func (c *contentRows) buildProgrammes() []catalogue.ReleasedProgramme {
	historyByCode := make(map[string][]catalogue.ProgrammeYear, len(c.programmes))
	for _, row := range c.programmeYears {
		historyByCode[row.ProgrammeCode] = append(historyByCode[row.ProgrammeCode], row.ProgrammeYear)
	}
	programmes := make([]catalogue.ReleasedProgramme, len(c.programmes))
	for index, row := range c.programmes {
		programmes[index] = buildProgramme(row, historyByCode[row.Code])
	}
	return programmes
}

func buildProgramme(row programmeRow, history []catalogue.ProgrammeYear) catalogue.ReleasedProgramme {
	programme := catalogue.ReleasedProgramme{
		Programme: catalogue.Programme{
			Code:               row.Code,
			UniversityCode:     row.UniversityCode,
			Name:               row.Name,
			Department:         row.Department,
			Faculty:            row.Faculty.String,
			City:               row.City,
			ScoreType:          row.ScoreType,
			Tuition:            catalogue.Tuition(row.Tuition.String),
			Language:           row.Language.String,
			DurationYears:      row.DurationYears,
			EducationType:      row.EducationType,
			MinRankRequirement: row.MinRankRequirement,
			Restrictions:       row.Restrictions,
			ConditionCodes:     row.ConditionCodes,
			PreviousCode:       row.PreviousCode.String,
			History:            history,
		},
		UpcomingQuota: row.UpcomingQuota,
	}
	if row.ForecastCutoffRank != nil && row.ForecastLogisticScale != nil {
		programme.Forecast = &catalogue.Forecast{CutoffRank: *row.ForecastCutoffRank, LogisticScale: *row.ForecastLogisticScale}
	}
	return programme
}
