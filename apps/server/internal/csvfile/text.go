package csvfile

import (
	"errors"
	"fmt"
	"os"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	maxFileBytes = 64 << 20
	maxLineCount = 2_000_000
)

// whitespaceReplacer normalizes line endings and no-break spaces.
var whitespaceReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u00A0", " ")

// misdecodedLetters are ç, ğ, ı, İ, ö, ş, ü and Ü as Turkish Excel shows a UTF-8 file that was opened by double-click.
// Saved again, they are valid UTF-8.
var misdecodedLetters = []string{"Ã§", "ÄŸ", "Ä±", "Ä°", "Ã¶", "ÅŸ", "Ã¼", "Ãœ"}

func readText(path string) (string, error) {
	info, err := os.Stat(path)
	if err != nil {
		return "", err
	}
	if !info.Mode().IsRegular() {
		return "", errors.New("not a regular file")
	}
	if info.Size() > maxFileBytes {
		return "", fmt.Errorf("the file size of %d bytes exceeds the limit of %d MiB", info.Size(), maxFileBytes>>20)
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return "", err
	}
	text := whitespaceReplacer.Replace(strings.TrimPrefix(string(content), byteOrderMark))
	if err := checkLines(text); err != nil {
		return "", err
	}
	return norm.NFC.String(text), nil
}

func checkLines(text string) error {
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		if lineNumber > maxLineCount {
			return fmt.Errorf("the row count exceeds the limit of %d", maxLineCount)
		}
		if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
			return fmt.Errorf(`line %d is not UTF-8 text; save the file as "CSV UTF-8"`, lineNumber)
		}
		for _, letter := range misdecodedLetters {
			if strings.Contains(line, letter) {
				return fmt.Errorf("line %d has the misdecoded letter %q; import the original file as UTF-8", lineNumber, letter)
			}
		}
	}
	return nil
}
