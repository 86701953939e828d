package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"siram/internal/postgres"
	"siram/internal/publishing"
)

func newPublishCommand() *cobra.Command {
	var inputDirectory string
	command := &cobra.Command{
		Use:   "publish --input-directory DIR",
		Short: "Validate a catalogue directory and store it in DATABASE_URL as a new version",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			release, err := publishing.ReadRelease(inputDirectory)
			if err != nil {
				return err
			}
			return runWithRepository(func(repository *postgres.Repository) error {
				if err := repository.Publish(command.Context(), release); err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "Published version %s: %d universities, %d programmes\n",
					release.ExamConfig.CatalogueVersion, len(release.Universities), len(release.Programmes))
				return nil
			})
		},
	}
	addInputDirectoryFlag(command, &inputDirectory)
	return command
}
