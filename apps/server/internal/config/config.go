// Package config reads the environment variables that docs/deployment.md describes.
package config

import (
	"cmp"
	"errors"
	"os"
)

// RequireDatabaseURL returns DATABASE_URL, which has no default.
func RequireDatabaseURL() (string, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New(`environment variable "DATABASE_URL" should not be empty; ` +
			"set it to postgres://USER:PASSWORD@HOST:5432/DATABASE")
	}
	return databaseURL, nil
}

// GetHTTPAddress returns HTTP_ADDRESS or its default.
func GetHTTPAddress() string {
	return cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080")
}
