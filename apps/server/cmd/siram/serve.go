package main

import (
	"log/slog"

	"github.com/spf13/cobra"

	"siram/internal/config"
	"siram/internal/httpapi"
	"siram/internal/postgres"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the newest version in DATABASE_URL on HTTP_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			slog.SetDefault(slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)))
			return runWithRepository(func(repository *postgres.Repository) error {
				return httpapi.Serve(command.Context(), config.GetHTTPAddress(), repository)
			})
		},
	}
}
