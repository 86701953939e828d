package convert

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"siram/internal/catalogue"
	"siram/internal/csvfile"
)

// resolveOutputDirectory returns the absolute path of outputDirectory, if writing it changes no existing file.
func resolveOutputDirectory(outputDirectory, inputDirectory string) (string, error) {
	outputPath, outputErr := filepath.Abs(outputDirectory)
	inputPath, inputErr := filepath.Abs(inputDirectory)
	if err := errors.Join(outputErr, inputErr); err != nil {
		return "", err
	}
	if relativePath, err := filepath.Rel(inputPath, outputPath); err == nil && filepath.IsLocal(relativePath) {
		return "", fmt.Errorf("output directory %s must be outside input directory %s", outputDirectory, inputDirectory)
	}
	entries, err := os.ReadDir(outputPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return "", fmt.Errorf("read output directory: %w", err)
	}
	if len(entries) > 0 {
		return "", fmt.Errorf("output directory %s is not empty; name a new directory", outputDirectory)
	}
	return outputPath, nil
}

// writeOutput writes beside outputDirectory, checks the files as publish does, and then renames them.
func writeOutput(ctx context.Context, outputDirectory string, output *catalogue.Catalogue) error {
	parentDirectory := filepath.Dir(outputDirectory)
	if err := os.MkdirAll(parentDirectory, 0o755); err != nil {
		return err
	}
	temporaryDirectory, err := os.MkdirTemp(parentDirectory, ".siram-convert-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(temporaryDirectory)

	stagingDirectory := filepath.Join(temporaryDirectory, "catalogue") // MkdirTemp's own mode is 0700.
	if err := csvfile.WriteCatalogue(stagingDirectory, output); err != nil {
		return err
	}
	if _, err := csvfile.ReadCatalogue(stagingDirectory); err != nil {
		return fmt.Errorf("the converted catalogue is invalid: %w", err)
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	if err := os.Remove(outputDirectory); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return os.Rename(stagingDirectory, outputDirectory)
}
