package postgres

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"siram/internal/catalogue"
)

// insertBatchSize keeps the widest table's INSERT under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// VersionNotNewerError reports a release whose version is not newer than the latest published one.
type VersionNotNewerError struct {
	Version       string
	LatestVersion string
}

func (e *VersionNotNewerError) Error() string {
	return fmt.Sprintf("catalogue_version %s is not newer than the published version %s", e.Version, e.LatestVersion)
}

// Publish stores release in one transaction, so a failed or killed call stores nothing.
func (r *Repository) Publish(ctx context.Context, release *catalogue.Release) error {
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent publish wait and then compare with this version. It does not block reads.
		if err := tx.Exec("LOCK TABLE releases IN EXCLUSIVE MODE").Error; err != nil {
			return explainMissingTable(err)
		}
		if err := requireNewerVersion(tx, release.ExamConfig.CatalogueVersion); err != nil {
			return err
		}
		return insertRelease(tx, release)
	})
	if err != nil {
		return fmt.Errorf("publish: %w", err)
	}
	return nil
}

func requireNewerVersion(tx *gorm.DB, versionText string) error {
	latestText, err := findLatestVersion(tx)
	if err != nil || latestText == "" {
		return err
	}
	latest, err := catalogue.ParseVersion(latestText)
	if err != nil {
		return fmt.Errorf("published version %w", err)
	}
	version, err := catalogue.ParseVersion(versionText)
	if err != nil {
		return fmt.Errorf("catalogue_version %w", err)
	}
	if version.Compare(latest) <= 0 {
		return &VersionNotNewerError{Version: versionText, LatestVersion: latestText}
	}
	return nil
}

func insertRelease(tx *gorm.DB, release *catalogue.Release) error {
	row := releaseRow{ExamConfig: release.ExamConfig}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert into releases: %w", err)
	}
	var content contentRows
	content.addScoring(row.ID, release)
	content.addLookups(row.ID, release)
	content.addProgrammes(row.ID, release.Programmes)
	for _, table := range content.listTables() {
		if err := tx.Table(table.name).CreateInBatches(table.rows, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert into %s: %w", table.name, err)
		}
	}
	return nil
}

func (c *contentRows) addScoring(releaseID int, release *catalogue.Release) {
	for index, subject := range release.Subjects {
		c.subjects = append(c.subjects, subjectRow{releaseID, index + 1, subject})
	}
	for _, coefficients := range release.Coefficients {
		key := scoringKey{coefficients.Year, coefficients.ScoreType}
		c.coefficients = append(c.coefficients, coefficientsRow{releaseID, key, coefficients.Base})
		for subjectCode, weight := range coefficients.Weights {
			c.weights = append(c.weights, weightRow{releaseID, key, subjectCode, weight})
		}
	}
	for _, table := range release.RankTables {
		for _, point := range table.Points {
			c.rankPoints = append(c.rankPoints, rankPointRow{releaseID, scoringKey{table.Year, table.ScoreType}, point})
		}
	}
}

func (c *contentRows) addLookups(releaseID int, release *catalogue.Release) {
	for _, university := range release.Universities {
		c.universities = append(c.universities, universityRow{
			ReleaseID: releaseID,
			Code:      university.Code,
			Name:      university.Name,
			Kind:      university.Kind,
			City:      university.City,
			Aliases:   university.Aliases,
		})
	}
	for _, department := range release.Departments {
		c.departments = append(c.departments, departmentRow{
			ReleaseID:   releaseID,
			Name:        department.Name,
			EnglishName: newNullString(department.EnglishName),
			Aliases:     department.Aliases,
		})
	}
	for _, condition := range release.Conditions {
		c.conditions = append(c.conditions, conditionRow{releaseID, condition})
	}
}

func (c *contentRows) addProgrammes(releaseID int, programmes []catalogue.ReleasedProgramme) {
	for _, programme := range programmes {
		c.programmes = append(c.programmes, newProgrammeRow(releaseID, programme))
		for _, year := range programme.History {
			c.programmeYears = append(c.programmeYears, programmeYearRow{releaseID, programme.Code, year})
		}
	}
}

func newProgrammeRow(releaseID int, programme catalogue.ReleasedProgramme) programmeRow {
	row := programmeRow{
		ReleaseID:          releaseID,
		Code:               programme.Code,
		UniversityCode:     programme.UniversityCode,
		Name:               programme.Name,
		Department:         programme.Department,
		Faculty:            newNullString(programme.Faculty),
		City:               programme.City,
		ScoreType:          programme.ScoreType,
		Tuition:            newNullString(string(programme.Tuition)),
		Language:           newNullString(programme.Language),
		DurationYears:      programme.DurationYears,
		EducationType:      programme.EducationType,
		MinRankRequirement: programme.MinRankRequirement,
		Restrictions:       programme.Restrictions,
		ConditionCodes:     programme.ConditionCodes,
		PreviousCode:       newNullString(programme.PreviousCode),
		UpcomingQuota:      programme.UpcomingQuota,
	}
	if programme.Forecast != nil {
		row.ForecastCutoffRank = &programme.Forecast.CutoffRank
		row.ForecastLogisticScale = &programme.Forecast.LogisticScale
	}
	return row
}
