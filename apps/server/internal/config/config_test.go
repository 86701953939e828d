package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/config"
)

func TestLoadConfigDefaultsEmptyHTTPAddress(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///siram")
	t.Setenv("HTTP_ADDRESS", "")

	actual, err := config.LoadConfig()

	require.NoError(t, err)
	assert.Equal(t, config.Config{DatabaseURL: "postgres:///siram", HTTPAddress: ":8080"}, actual)
}

func TestLoadConfigRequiresDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	_, err := config.LoadConfig()

	assert.ErrorContains(t, err, "DATABASE_URL")
}
