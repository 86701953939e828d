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

// resolveOutputDirectory returns the resolved path of outputDirectory, if writing it changes no existing file.
func resolveOutputDirectory(outputDirectory, inputDirectory string) (string, error) {
	outputPath, outputErr := resolvePath(outputDirectory)
	inputPath, inputErr := resolvePath(inputDirectory)
	if err := errors.Join(outputErr, inputErr); err != nil {
		return "", err
	}
	if relativePath, err := filepath.Rel(inputPath, outputPath); err == nil && filepath.IsLocal(relativePath) {
		return "", fmt.Errorf("output directory %q must be outside input directory %q", outputDirectory, inputDirectory)
	}
	entries, err := os.ReadDir(outputPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return "", fmt.Errorf("read output directory: %w", err)
	}
	if len(entries) > 0 {
		return "", fmt.Errorf("output directory %q is not empty; name a new directory", outputDirectory)
	}
	return outputPath, nil
}

// resolvePath returns an absolute path without symbolic links. Its last elements need not exist.
func resolvePath(path string) (string, error) {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return "", err
	}
	resolvedPath, err := filepath.EvalSymlinks(absolutePath)
	if parentPath := filepath.Dir(absolutePath); err != nil && parentPath != absolutePath {
		resolvedParent, err := resolvePath(parentPath)
		return filepath.Join(resolvedParent, filepath.Base(absolutePath)), err
	}
	return resolvedPath, err
}

// writeOutput writes to a staging directory, checks the files as publish does, and then moves them.
func writeOutput(ctx context.Context, outputDirectory string, output *catalogue.Catalogue) error {
	parentDirectory, moveOutput := filepath.Dir(outputDirectory), os.Rename
	if _, err := os.Stat(outputDirectory); err == nil {
		// An existing directory cannot be replaced: it may be a mount point or the working directory.
		parentDirectory, moveOutput = outputDirectory, moveFiles
	}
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
	return moveOutput(stagingDirectory, outputDirectory)
}

func moveFiles(sourceDirectory, targetDirectory string) error {
	entries, err := os.ReadDir(sourceDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if err := os.Rename(filepath.Join(sourceDirectory, entry.Name()), filepath.Join(targetDirectory, entry.Name())); err != nil {
			return err
		}
	}
	return nil
}
