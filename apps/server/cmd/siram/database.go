package main

import (
	"siram/internal/config"
	"siram/internal/postgres"
)

// runWithRepository calls action with the repository at DATABASE_URL.
func runWithRepository(action func(*postgres.Repository) error) error {
	databaseURL, err := config.RequireDatabaseURL()
	if err != nil {
		return err
	}
	repository, err := postgres.Open(databaseURL)
	if err != nil {
		return err
	}
	defer repository.Close()
	return action(repository)
}
