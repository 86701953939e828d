package catalogue

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var versionPattern = regexp.MustCompile(`^\d{1,9}(\.\d{1,9}){0,3}$`)

// Version holds the numeric segments of a catalogue version. A missing segment is 0, so "2026" equals "2026.0".
type Version [4]int

// ParseVersion parses a catalogue version such as "2026.1".
func ParseVersion(text string) (Version, error) {
	var version Version
	if !versionPattern.MatchString(text) {
		return version, fmt.Errorf("%q is not one to four numbers separated by dots, such as 2026.1", text)
	}
	for index, segment := range strings.Split(text, ".") {
		version[index], _ = strconv.Atoi(segment) // versionPattern admits only nine-digit integers.
	}
	return version, nil
}

// Compare returns -1, 0 or +1 when v is older than, equal to or newer than other.
func (v Version) Compare(other Version) int {
	return slices.Compare(v[:], other[:])
}
