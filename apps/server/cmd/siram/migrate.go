package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"siram/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithRepository(func(repository *postgres.Repository) error {
				appliedCount, err := repository.Migrate(command.Context())
				if err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "Migrations applied: %d\n", appliedCount)
				return nil
			})
		},
	}
}
