package csvfile

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"siram/internal/catalogue"
	"siram/internal/errorlist"
)

// directoryReader holds what the files of one directory share while they are read.
type directoryReader struct {
	directory   string
	errors      errorlist.List
	primaryKeys map[string]keyIndex[string] // By file name.
	// isIncomplete marks the files with unreadable rows. References to them are not checked,
	// because the resulting errors would hide the cause.
	isIncomplete map[string]bool
}

// ReadCatalogue reads a complete catalogue directory. Its error has one line for each
// invalid cell, naming the file, line, column and value.
func ReadCatalogue(directory string) (*catalogue.Catalogue, error) {
	result, err := ReadReference(directory)
	if err != nil {
		return nil, err
	}
	if !hasFile(directory, programmeSchema) {
		return nil, fmt.Errorf(`%s has no %s and %s; "siram convert" creates them from ÖSYM's workbooks`,
			directory, programmeSchema.fileName, historySchema.fileName)
	}
	if err := checkDataYearResults(result); err != nil {
		return nil, fmt.Errorf("%s: %w", historySchema.fileName, err)
	}
	return result, nil
}

// ReadReference is like ReadCatalogue, but accepts a directory whose programme files are
// absent or lack the results of the data year.
func ReadReference(directory string) (*catalogue.Catalogue, error) {
	if _, err := os.ReadDir(directory); err != nil {
		return nil, fmt.Errorf("read catalogue directory: %w", err)
	}
	d := &directoryReader{
		directory:    directory,
		primaryKeys:  map[string]keyIndex[string]{},
		isIncomplete: map[string]bool{},
	}
	// A file is read after the files that it refers to.
	result := &catalogue.Catalogue{
		ExamConfig:     d.readExamConfig(),
		Subjects:       d.readSubjects(),
		Coefficients:   d.readCoefficients(),
		Distributions:  d.readDistributions(),
		Universities:   d.readUniversities(),
		Departments:    d.readDepartments(),
		ConditionRules: d.readConditionRules(),
	}
	if hasFile(directory, conditionSchema) {
		result.Conditions = d.readConditions()
	}
	if hasFile(directory, programmeSchema) || hasFile(directory, historySchema) {
		result.Programmes = d.readProgrammes()
		d.attachHistory(result.Programmes, result.ExamConfig.DataYear)
	}
	if err := d.errors.Err(); err != nil {
		return nil, err
	}
	return result, nil
}

func hasFile(directory string, fileSchema schema) bool {
	_, err := os.Stat(filepath.Join(directory, fileSchema.fileName))
	return !errors.Is(err, fs.ErrNotExist)
}

// forEachRow calls visit with each data row of a file.
func (d *directoryReader) forEachRow(fileSchema schema, visit func(*row)) {
	fileName := fileSchema.fileName
	d.primaryKeys[fileName] = keyIndex[string]{}
	fileTable, err := openTable(filepath.Join(d.directory, fileName), fileSchema)
	if err == nil {
		err = fileTable.forEachRecord(func(lineNumber int, cells []string) {
			if len(cells) != len(fileTable.header) {
				d.isIncomplete[fileName] = true
				d.errors.Addf("%s line %d: the row has %d cells and the header has %d; "+
					"look for a missing cell or an unquoted %q", fileName, lineNumber, len(cells), len(fileTable.header), fileTable.records.Comma)
				return
			}
			visit(&row{
				fileName: fileName, lineNumber: lineNumber, cells: cells,
				columnIndexes: fileTable.columnIndexes, errors: &d.errors,
			})
		})
	}
	if err != nil {
		d.isIncomplete[fileName] = true
		d.errors.Addf("%s: %w", fileName, err)
	}
}

// parseRows returns the result of parse for each data row of a file.
func parseRows[T any](d *directoryReader, fileSchema schema, parse func(*row) T) []T {
	var values []T
	d.forEachRow(fileSchema, func(r *row) { values = append(values, parse(r)) })
	return values
}
