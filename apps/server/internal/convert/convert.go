// Package convert merges ÖSYM's workbooks into a catalogue directory.
package convert

import (
	"context"
	"errors"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"siram/internal/csvfile"
	"siram/internal/osym"
)

// Options names the files of one conversion.
type Options struct {
	InputDirectory  string
	OutputDirectory string // Must be absent or empty.
	WorkbookPaths   []string
}

// Run writes a catalogue directory that can be published. On failure it writes nothing.
func Run(ctx context.Context, options Options) (*Summary, error) {
	outputDirectory, err := resolveOutputDirectory(options.OutputDirectory, options.InputDirectory)
	if err != nil {
		return nil, err
	}
	input, inputErr := csvfile.ReadReference(options.InputDirectory)
	tables, workbookErr := readWorkbooks(ctx, options.WorkbookPaths)
	if err := errors.Join(inputErr, workbookErr); err != nil {
		return nil, err
	}
	output, summary, err := mergeTables(input, tables)
	if err != nil {
		return nil, err
	}
	if err := writeOutput(ctx, outputDirectory, output); err != nil {
		return nil, err
	}
	return summary, nil
}

// readWorkbooks reports the errors of every workbook, in the order of paths.
func readWorkbooks(ctx context.Context, paths []string) ([]osym.Table, error) {
	tables := make([][]osym.Table, len(paths))
	errs := make([]error, len(paths))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, path := range paths {
		group.Go(func() error {
			if ctx.Err() == nil {
				tables[index], errs[index] = osym.ReadWorkbook(path)
			}
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(tables...), errors.Join(errs...)
}
