// Package errorlist collects the errors of an input, so that one run reports them all.
package errorlist

import (
	"errors"
	"fmt"
)

const maxReportedCount = 50

// List keeps the first errors added to it and counts the rest. The zero value is an empty list.
type List struct {
	reported []error
	count    int
}

// Addf adds the error that fmt.Errorf builds from its arguments.
func (l *List) Addf(format string, arguments ...any) {
	l.count++
	if l.count <= maxReportedCount {
		l.reported = append(l.reported, fmt.Errorf(format, arguments...))
	}
}

// Err returns the errors, one a line, or nil when the list is empty.
func (l *List) Err() error {
	err := errors.Join(l.reported...)
	if omittedCount := l.count - len(l.reported); omittedCount > 0 {
		return fmt.Errorf("%w\nand %d more errors", err, omittedCount)
	}
	return err
}
