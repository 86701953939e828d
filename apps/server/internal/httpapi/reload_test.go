package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReloadJobRunsAgainAfterPanic(t *testing.T) {
	cache := &documentCache{source: &fakeSource{}}
	scheduler, err := startReloadJob(t.Context(), cache)
	require.NoError(t, err)
	<-scheduler.Stop().Done()
	job := scheduler.Entries()[0].WrappedJob
	cache.source = nil // The next run panics.
	job.Run()
	cache.source = &fakeSource{latestVersion: "2026.1"}

	job.Run()

	assert.NotNil(t, cache.findDocument("2026.1"))
}
