package osym

import (
	"cmp"
	"regexp"
	"slices"

	"siram/internal/catalogue"
)

// NameAttributes is what a programme's name says of it. An empty field is not stated.
type NameAttributes struct {
	Department    string
	Tuition       catalogue.Tuition
	Language      string
	EducationType catalogue.EducationType
	Restrictions  []catalogue.Restriction
}

// The keys of these maps are folded qualifiers.
var (
	tuitionsByQualifier = map[string]catalogue.Tuition{
		"UCRETLI":      catalogue.TuitionFull,
		"25 INDIRIMLI": catalogue.TuitionP25,
		"50 INDIRIMLI": catalogue.TuitionP50,
		"75 INDIRIMLI": catalogue.TuitionP75,
		"BURSLU":       catalogue.TuitionScholarship,
		"TAM BURSLU":   catalogue.TuitionScholarship,
	}
	educationTypesByQualifier = map[string]catalogue.EducationType{
		"IO":              catalogue.EducationTypeEvening,
		"IKINCI OGRETIM":  catalogue.EducationTypeEvening,
		"ACIKOGRETIM":     catalogue.EducationTypeOpen,
		"UZAKTAN OGRETIM": catalogue.EducationTypeDistance,
	}
	restrictionsByQualifier = map[string]catalogue.Restriction{
		"M T O K":                       catalogue.RestrictionMTOK,
		"KKTC UYRUKLU":                  catalogue.RestrictionTRNCNationals,
		"KIZ":                           catalogue.RestrictionWomenOnly,
		"ERKEK":                         catalogue.RestrictionMenOnly,
		"MILLI SAVUNMA BAKANLIGI ADINA": catalogue.RestrictionDefenceMinistry,
		"ICISLERI BAKANLIGI ADINA":      catalogue.RestrictionInteriorMinistry,
	}
)

// languages is a list because the suffix does not identify a language: Yığılca is a campus.
var languages = []string{
	"Almanca", "Arapça", "Boşnakça", "Bulgarca", "Çince", "Ermenice", "Farsça", "Fransızca", "Gürcüce", "İngilizce",
	"İspanyolca", "İtalyanca", "Japonca", "Korece", "Lehçe", "Portekizce", "Rusça", "Sırpça", "Türkçe", "Yunanca",
}

// feePattern matches a qualifier that implies a fee. UOLP is an international joint programme.
var feePattern = regexp.MustCompile(`\b(INDIRIMLI|BURSLU|UCRETLI|UOLP)\b`)

// ParseProgrammeName parses a name such as "Hukuk (İngilizce) (%50 İndirimli)".
func ParseProgrammeName(name string, universityKind catalogue.UniversityKind) NameAttributes {
	department, qualifiers := splitQualifiers(name)
	attributes := NameAttributes{Department: department, EducationType: catalogue.EducationTypeFormal}
	mentionsFee := false
	for _, qualifier := range qualifiers {
		key := FoldText(qualifier)
		mentionsFee = mentionsFee || feePattern.MatchString(key)
		attributes.Tuition = cmp.Or(tuitionsByQualifier[key], attributes.Tuition)
		attributes.EducationType = cmp.Or(educationTypesByQualifier[key], attributes.EducationType)
		if restriction, isRestriction := restrictionsByQualifier[key]; isRestriction {
			attributes.Restrictions = append(attributes.Restrictions, restriction)
		}
		if slices.Contains(languages, qualifier) {
			attributes.Language = qualifier
		}
	}
	// A state university names no fee: formal education is free, and the other types are paid.
	if universityKind == catalogue.UniversityKindState && !mentionsFee {
		attributes.Tuition = catalogue.TuitionFull
		if attributes.EducationType == catalogue.EducationTypeFormal {
			attributes.Tuition = catalogue.TuitionFree
		}
	}
	return attributes
}
