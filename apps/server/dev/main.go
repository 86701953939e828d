// Command dev runs the server for development: it creates and migrates the database, publishes CATALOGUE_DIRECTORY or
// the sample, and serves. Run it in the module's directory.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"siram/dev/sample"
	"siram/internal/catalogue"
	"siram/internal/config"
	"siram/internal/csvfile"
	"siram/internal/httpapi"
	"siram/internal/postgres"
	"siram/internal/postgres/admin"
	"siram/internal/publishing"
)

const referenceDirectory = "data"

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first")
	programmeCount := flag.Int("programme-count", 5000, "number of programmes in the sample")
	outputDirectory := flag.String("output-directory", "", "write the sample to this catalogue directory and exit")
	flag.Parse()

	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stopSignalHandling)
	var err error
	if *outputDirectory != "" {
		err = writeSample(*outputDirectory, *programmeCount)
	} else {
		err = runServer(ctx, *shouldReset, *programmeCount)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

// writeSample overwrites an earlier sample, but no other content.
func writeSample(outputDirectory string, programmeCount int) error {
	if entries, _ := os.ReadDir(outputDirectory); len(entries) > 0 {
		if existing, err := csvfile.ReadReference(outputDirectory); err != nil || !existing.ExamConfig.IsSample {
			return fmt.Errorf("output directory %s is not empty and does not hold a sample", outputDirectory)
		}
	}
	generated, err := sample.GenerateCatalogue(referenceDirectory, programmeCount)
	if err != nil {
		return err
	}
	return csvfile.WriteCatalogue(outputDirectory, generated)
}

func runServer(ctx context.Context, shouldReset bool, programmeCount int) error {
	release, err := buildSeedRelease(programmeCount)
	if err != nil {
		return err
	}
	databaseURL, err := prepareDatabase(ctx, shouldReset)
	if err != nil {
		return err
	}
	repository, err := postgres.Open(databaseURL)
	if err != nil {
		return err
	}
	defer repository.Close()
	if err := seedDatabase(ctx, repository, release, os.Stdout); err != nil {
		return err
	}
	return httpapi.Serve(ctx, config.GetHTTPAddress(), repository)
}

func buildSeedRelease(programmeCount int) (*catalogue.Release, error) {
	if catalogueDirectory := os.Getenv("CATALOGUE_DIRECTORY"); catalogueDirectory != "" {
		return publishing.ReadRelease(catalogueDirectory)
	}
	generated, err := sample.GenerateCatalogue(referenceDirectory, programmeCount)
	if err != nil {
		return nil, err
	}
	return publishing.BuildRelease(generated)
}

// prepareDatabase creates the development database, and returns its URL.
func prepareDatabase(ctx context.Context, shouldReset bool) (string, error) {
	database, err := admin.ResolveDatabase("DATABASE_URL", "siram_dev")
	if err != nil {
		return "", err
	}
	if shouldReset {
		if err := database.Drop(ctx); err != nil {
			return "", err
		}
	}
	return database.URL(), database.CreateIfMissing(ctx)
}

func seedDatabase(ctx context.Context, repository *postgres.Repository, release *catalogue.Release, output io.Writer) error {
	if _, err := repository.Migrate(ctx); err != nil {
		return err
	}
	err := repository.Publish(ctx, release)
	if notNewer, ok := errors.AsType[*postgres.VersionNotNewerError](err); ok {
		fmt.Fprintf(output, "Skipped publishing: %v. To drop the database and publish again: npm run dev -- --reset\n", notNewer)
		return nil
	}
	return err
}
