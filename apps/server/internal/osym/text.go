package osym

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	diacriticReplacer = strings.NewReplacer(
		"Ç", "C", "Ğ", "G", "İ", "I", "Ö", "O", "Ş", "S", "Ü", "U", "Â", "A", "Î", "I", "Û", "U", "\u0307", "",
	)
	wordPattern = regexp.MustCompile(`\pL+`)

	abbreviations  = []string{"ASBÜ", "HAVELSAN", "İTÜ", "KKTC", "ODTÜ", "OSB", "TOBB"}
	lowerCaseWords = []string{"VE", "İLE", "İ"} // "İ" is the suffix in "Ahmed-i Hani".
)

// FoldText reduces text to upper-case words without Turkish diacritics, for comparison.
func FoldText(text string) string {
	words := strings.FieldsFunc(diacriticReplacer.Replace(strings.ToUpper(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(words, " ")
}

// splitQualifiers splits "Hukuk (İngilizce) (Burslu)" into "Hukuk" and the texts in parentheses.
// It does not pair the parentheses, because ÖSYM's are not always balanced.
func splitQualifiers(name string) (base string, qualifiers []string) {
	base, rest, _ := strings.Cut(name, "(")
	for qualifier := range strings.FieldsFuncSeq(rest, func(character rune) bool { return character == '(' || character == ')' }) {
		if qualifier = strings.Trim(qualifier, " *"); qualifier != "" {
			qualifiers = append(qualifiers, qualifier)
		}
	}
	return strings.Trim(base, " *"), qualifiers
}

// convertToTitleCase converts a name that ÖSYM printed in capitals, and returns any other unchanged.
func convertToTitleCase(name string) string {
	if base, _ := splitQualifiers(name); strings.ContainsFunc(base, unicode.IsLower) {
		return name
	}
	return wordPattern.ReplaceAllStringFunc(name, func(word string) string {
		if slices.Contains(abbreviations, word) {
			return word
		}
		if slices.Contains(lowerCaseWords, word) {
			return strings.ToLowerSpecial(unicode.TurkishCase, word)
		}
		_, initialSize := utf8.DecodeRuneInString(word)
		return word[:initialSize] + strings.ToLowerSpecial(unicode.TurkishCase, word[initialSize:])
	})
}
