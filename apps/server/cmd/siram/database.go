package main

import (
	"siram/internal/config"
	"siram/internal/postgres"
)

// runWithRepository calls action with the settings and the repository at their DATABASE_URL.
func runWithRepository(action func(config.Config, *postgres.Repository) error) error {
	settings, err := config.LoadConfig()
	if err != nil {
		return err
	}
	repository, err := postgres.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer repository.Close()
	return action(settings, repository)
}
