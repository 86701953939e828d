package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/config"
)

func TestGetHTTPAddressDefaultsEmptyVariable(t *testing.T) {
	t.Setenv("HTTP_ADDRESS", "")

	assert.Equal(t, ":8080", config.GetHTTPAddress())
}

func TestRequireDatabaseURLRejectsEmptyVariable(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	_, err := config.RequireDatabaseURL()

	assert.ErrorContains(t, err, "DATABASE_URL")
}
