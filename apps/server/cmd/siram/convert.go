package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"siram/internal/convert"
)

func newConvertCommand() *cobra.Command {
	var options convert.Options
	command := &cobra.Command{
		Use:   "convert --input-directory DIR --output-directory DIR WORKBOOK...",
		Short: "Add ÖSYM's workbooks to a catalogue directory",
		Long: `Add ÖSYM's workbooks to a catalogue directory.

The input directory holds the reference files or an earlier catalogue, and is not changed.
Each WORKBOOK is Table 3 or Table 4 of the placement results or of the quota guide, as
.xls or .xlsx. Pass both tables of each, in any order. A new year needs its quota guide.`,
		RunE: func(command *cobra.Command, workbookPaths []string) error {
			if len(workbookPaths) == 0 {
				return errors.New(`expected at least 1 WORKBOOK argument; see "siram convert --help"`)
			}
			options.WorkbookPaths = workbookPaths
			summary, err := convert.Run(command.Context(), options)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Wrote %s\n%s", options.OutputDirectory, summary)
			return err
		},
	}
	addInputDirectoryFlag(command, &options.InputDirectory)
	command.Flags().StringVar(&options.OutputDirectory, "output-directory", "", "new or empty directory to write")
	cobra.CheckErr(command.MarkFlagRequired("output-directory"))
	return command
}
