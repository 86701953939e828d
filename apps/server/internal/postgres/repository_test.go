package postgres_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/catalogue/cataloguetest"
	"siram/internal/document"
	"siram/internal/postgres"
	"siram/internal/postgres/postgrestest"
)

func createRepository(t *testing.T, publishedVersions ...string) *postgres.Repository {
	t.Helper()
	repository := postgrestest.OpenRepository(t, postgrestest.CreateDatabase(t))
	for _, version := range publishedVersions {
		require.NoError(t, repository.Publish(t.Context(), cataloguetest.BuildRelease(version)))
	}
	return repository
}

func assertLatestVersion(t *testing.T, repository *postgres.Repository, expected string) {
	t.Helper()
	actual, err := repository.FindLatestVersion(t.Context())
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

// assertStoredRelease compares documents, because they ignore record order and time zones.
func assertStoredRelease(t *testing.T, repository *postgres.Repository, expected *catalogue.Release) {
	t.Helper()
	actual, err := repository.LoadRelease(t.Context(), expected.ExamConfig.CatalogueVersion)
	require.NoError(t, err)
	expectedBody, err := document.Encode(expected)
	require.NoError(t, err)
	actualBody, err := document.Encode(actual)
	require.NoError(t, err)
	assert.Equal(t, string(expectedBody), string(actualBody))
}

func TestMigrateIsIdempotent(t *testing.T) {
	t.Parallel()
	repository := createRepository(t, "2026.1")

	appliedCount, err := repository.Migrate(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
	assertLatestVersion(t, repository, "2026.1")
}

func TestFindLatestVersionIsEmptyBeforeFirstPublish(t *testing.T) {
	t.Parallel()

	assertLatestVersion(t, createRepository(t), "")
}

func TestFindLatestVersionComparesNumericSegments(t *testing.T) {
	t.Parallel()

	assertLatestVersion(t, createRepository(t, "2026.9", "2026.10"), "2026.10")
}

func TestPublishRoundTrips(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(*catalogue.Release){
		"every field": func(*catalogue.Release) {},
		"absent optional values": func(release *catalogue.Release) {
			release.ExamConfig.ExamEndDate = nil
			release.Conditions = nil
			release.Programmes[0].History = []catalogue.ProgrammeYear{{Year: 2026}}
		},
		"zero values": func(release *catalogue.Release) {
			release.ExamConfig.MinBasicRawScore = 0
			release.Programmes[0].UpcomingQuota = new(0)
			release.Programmes[0].History = []catalogue.ProgrammeYear{{Year: 2026, Quota: new(0), Filled: new(0)}}
		},
		"text with SQL and array syntax": func(release *catalogue.Release) {
			release.Programmes[0].Name = `'); DROP TABLE programmes; -- $1 ? @name`
			release.Universities[0].Aliases = []string{`a,b`, `{"c"}`, `d\`, `NULL`}
		},
		"more rows than one batch": func(release *catalogue.Release) {
			for index := range 1100 {
				programme := release.Programmes[1]
				programme.Code = fmt.Sprintf("20012%04d", index)
				release.Programmes = append(release.Programmes, programme)
			}
		},
	}
	for name, modifyRelease := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			repository := createRepository(t)
			release := cataloguetest.BuildRelease("2026.1")
			modifyRelease(release)

			require.NoError(t, repository.Publish(t.Context(), release))

			assertStoredRelease(t, repository, release)
		})
	}
}

func TestPublishKeepsVersionsIndependent(t *testing.T) {
	t.Parallel()
	repository := createRepository(t, "2026.1")
	corrected := cataloguetest.BuildRelease("2026.2")
	corrected.Programmes[0].Name = "Hukuk"

	require.NoError(t, repository.Publish(t.Context(), corrected))

	assertStoredRelease(t, repository, cataloguetest.BuildRelease("2026.1"))
	assertStoredRelease(t, repository, corrected)
}

func TestPublishRejectsVersionThatIsNotNewer(t *testing.T) {
	t.Parallel()
	repository := createRepository(t, "2026.10")
	for _, version := range []string{"2026.10", "2026.10.0", "2026.9"} {
		err := repository.Publish(t.Context(), cataloguetest.BuildRelease(version))

		assert.EqualError(t, err, "publish: catalogue_version "+version+" is not newer than the published version 2026.10")
	}
}

func TestPublishStoresNothingWhenConstraintFails(t *testing.T) {
	t.Parallel()
	repository := createRepository(t, "2026.1")
	release := cataloguetest.BuildRelease("2026.2")
	release.Programmes[1].UniversityCode = "9999"

	err := repository.Publish(t.Context(), release)

	assert.ErrorContains(t, err, "programmes_release_id_university_code_fkey")
	assertLatestVersion(t, repository, "2026.1")
}

func TestPublishNamesMigrateCommandWithoutSchema(t *testing.T) {
	t.Parallel()
	repository, err := postgres.Open(postgrestest.CreateDatabase(t))
	require.NoError(t, err)
	defer repository.Close()

	err = repository.Publish(t.Context(), cataloguetest.BuildRelease("2026.1"))

	assert.ErrorContains(t, err, `run "siram migrate" first`)
}

func TestConcurrentPublishIsComparedWithUncommittedVersion(t *testing.T) {
	t.Parallel()
	for _, secondVersion := range []string{"2026.2", "2026.1"} {
		t.Run(secondVersion, func(t *testing.T) {
			t.Parallel()
			databaseURL := postgrestest.CreateDatabase(t)
			repository := postgrestest.OpenRepository(t, databaseURL)
			barrier := postgrestest.NewPublishBarrier(t, databaseURL)
			results := make(chan error, 2)

			for index, version := range []string{"2026.2", secondVersion} {
				go func() { results <- repository.Publish(t.Context(), cataloguetest.BuildRelease(version)) }()
				barrier.WaitUntilBlocked(t, index+1)
			}
			barrier.Release(t)

			assert.EqualError(t, errors.Join(<-results, <-results),
				"publish: catalogue_version "+secondVersion+" is not newer than the published version 2026.2")
			assertLatestVersion(t, repository, "2026.2")
		})
	}
}

func TestUnfinishedPublishIsInvisibleToReaders(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	repository := postgrestest.OpenRepository(t, databaseURL)
	barrier := postgrestest.NewPublishBarrier(t, databaseURL)
	result := make(chan error, 1)

	go func() { result <- repository.Publish(t.Context(), cataloguetest.BuildRelease("2026.1")) }()
	barrier.WaitUntilBlocked(t, 1)

	assertLatestVersion(t, repository, "")
	barrier.Release(t)
	require.NoError(t, <-result)
}

func TestLoadReleaseSucceedsAfterColumnIsAdded(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	repository := postgrestest.OpenRepository(t, databaseURL)
	release := cataloguetest.BuildRelease("2026.1")
	require.NoError(t, repository.Publish(t.Context(), release))
	assertStoredRelease(t, repository, release)

	_, err := postgrestest.OpenConnection(t, databaseURL).Exec(t.Context(), "ALTER TABLE programmes ADD COLUMN campus text")

	require.NoError(t, err)
	assertStoredRelease(t, repository, release)
}
