// Command siram maintains and serves the YKS catalogue.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stopSignalHandling) // A second signal terminates the process at once.
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:               "siram",
		Short:             "Maintain and serve the YKS catalogue",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(newMigrateCommand(), newPublishCommand(), newExportCommand(), newConvertCommand(), newServeCommand())
	return command
}

func addInputDirectoryFlag(command *cobra.Command, inputDirectory *string) {
	command.Flags().StringVar(inputDirectory, "input-directory", "", "catalogue directory to read")
	cobra.CheckErr(command.MarkFlagRequired("input-directory"))
}
