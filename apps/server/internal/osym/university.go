package osym

import (
	"cmp"
	"strings"

	"siram/internal/catalogue"
)

// University is what a workbook says of a university. Kind and City may be empty.
type University struct {
	Name string
	Kind catalogue.UniversityKind
	City string
}

// parseUniversity parses a name such as "ABDULLAH GÜL ÜNİVERSİTESİ (KAYSERİ) (Devlet Üniversitesi)".
// kindLabel is the kind column of placement results; a guide has none.
func parseUniversity(text, kindLabel string) University {
	name, qualifiers := splitQualifiers(text)
	university := University{
		Name: convertToTitleCase(name),
		Kind: cmp.Or(parseUniversityKind(kindLabel), parseUniversityKind(strings.Join(qualifiers, " "))),
	}
	if len(qualifiers) == 0 {
		return university
	}
	// The location is "KAYSERİ", "KKTC-GİRNE" or "BAKÜ-AZERBAYCAN".
	city, _, hasCountry := strings.Cut(strings.TrimLeft(strings.TrimPrefix(qualifiers[0], "KKTC"), " -"), "-")
	if parseUniversityKind(city) == "" {
		university.City = convertToTitleCase(strings.TrimSpace(city))
	}
	if hasCountry && university.Kind == "" {
		university.Kind = catalogue.UniversityKindAbroad
	}
	return university
}

// parseUniversityKind tests the location first, for labels such as "KKTC VAKIF" and "YURTDISI DEVLET".
func parseUniversityKind(label string) catalogue.UniversityKind {
	switch label = strings.ReplaceAll(FoldText(label), " ", ""); {
	case strings.Contains(label, "KKTC"):
		return catalogue.UniversityKindTRNC
	case strings.Contains(label, "YURTDISI"):
		return catalogue.UniversityKindAbroad
	case strings.Contains(label, "VAKIF"):
		return catalogue.UniversityKindFoundation
	case strings.Contains(label, "DEVLET"):
		return catalogue.UniversityKindState
	default:
		return ""
	}
}
