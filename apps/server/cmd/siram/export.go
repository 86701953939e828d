package main

import (
	"github.com/spf13/cobra"

	"siram/internal/document"
	"siram/internal/publishing"
)

func newExportCommand() *cobra.Command {
	var inputDirectory string
	command := &cobra.Command{
		Use:   "export --input-directory DIR",
		Short: "Validate a catalogue directory and print its JSON document",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			release, err := publishing.ReadRelease(inputDirectory)
			if err != nil {
				return err
			}
			body, err := document.Encode(release)
			if err != nil {
				return err
			}
			_, err = command.OutOrStdout().Write(body)
			return err
		},
	}
	addInputDirectoryFlag(command, &inputDirectory)
	return command
}
