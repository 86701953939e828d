package sample

import (
	"fmt"
	"math"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"siram/internal/catalogue"
)

// variantInterval is the number of programmes for each one that is a variant.
const variantInterval = 9

type tuitionLevel struct {
	tuition    catalogue.Tuition
	qualifier  string
	rankFactor float64 // A higher fee means a worse cut-off.
}

var (
	freeTuition        = tuitionLevel{catalogue.TuitionFree, "", 1}
	scholarshipTuition = tuitionLevel{catalogue.TuitionScholarship, "Burslu", 0.8}
	paidTuitions       = []tuitionLevel{
		{catalogue.TuitionP75, "%75 İndirimli", 1.8},
		{catalogue.TuitionP50, "%50 İndirimli", 2.4},
		{catalogue.TuitionP25, "%25 İndirimli", 2.8},
		{catalogue.TuitionFull, "Ücretli", 3.2},
	}
)

// offering is one department of a faculty at one tuition level.
type offering struct {
	faculty         faculty
	departmentIndex int
	tuitionLevel    tuitionLevel
	sortKey         float64
}

// estimateDemandRank returns the rank at which the quota would fill if every candidate could list the programme.
func (o offering) estimateDemandRank(universityPercentile float64) float64 {
	facultyRank := o.faculty.bestRank * math.Pow(o.faculty.worstRank/o.faculty.bestRank, universityPercentile)
	return facultyRank * (1 + 0.12*float64(o.departmentIndex)) * o.tuitionLevel.rankFactor
}

// variant is one of the uncommon cases of the real catalogue.
type variant struct {
	qualifier     string
	conditionCode string
	restriction   catalogue.Restriction // One that no condition code imposes.
	modify        func(*catalogue.Programme)
}

var englishVariant = variant{
	qualifier: "İngilizce", conditionCode: "22", modify: func(p *catalogue.Programme) { p.Language = "İngilizce" },
}

var variants = []variant{
	{qualifier: "KKTC Uyruklu", conditionCode: "5"},
	{qualifier: "Kız", conditionCode: "31"},
	{qualifier: "Erkek", conditionCode: "33"},
	{qualifier: "Milli Savunma Bakanlığı Adına", conditionCode: "58"},
	{qualifier: "İçişleri Bakanlığı Adına", conditionCode: "59"},
	{conditionCode: "132"},
	{qualifier: "Almanca", conditionCode: "245", modify: func(p *catalogue.Programme) { p.Language = "Almanca" }},
	{qualifier: "M.T.O.K.", restriction: catalogue.RestrictionMTOK},
	{qualifier: "İÖ", modify: func(p *catalogue.Programme) { p.EducationType = catalogue.EducationTypeEvening }},
	{qualifier: "Açıköğretim", modify: func(p *catalogue.Programme) { p.EducationType = catalogue.EducationTypeOpen }},
	{qualifier: "Uzaktan Öğretim", modify: func(p *catalogue.Programme) { p.EducationType = catalogue.EducationTypeDistance }},
	{qualifier: "Ankara", modify: func(p *catalogue.Programme) { p.City = "Ankara" }},
	{modify: func(p *catalogue.Programme) { p.Tuition, p.Language = "", "" }},
	{modify: func(p *catalogue.Programme) { p.PreviousCode = p.UniversityCode + "4" + p.Code[len(p.Code)-4:] }},
}

// buildProgramme returns the programme without its history.
func (g *generator) buildProgramme(code string, university catalogue.University, o offering) catalogue.Programme {
	department := o.faculty.departments[o.departmentIndex]
	programme := catalogue.Programme{
		Code:           code,
		UniversityCode: university.Code,
		Name:           department,
		Department:     department,
		Faculty:        o.faculty.name,
		City:           university.City,
		ScoreType:      o.faculty.scoreType,
		Tuition:        o.tuitionLevel.tuition,
		Language:       "Türkçe",
		DurationYears:  new(o.faculty.durationYears),
		EducationType:  catalogue.EducationTypeFormal,
	}
	drawnVariant := g.drawVariant(o.faculty)
	drawnVariant.applyTo(&programme)
	variant{qualifier: o.tuitionLevel.qualifier, conditionCode: o.faculty.conditionCode}.applyTo(&programme)
	programme.SetConditions(programme.ConditionCodes, g.catalogue.ConditionRules)
	programme.AddRestriction(drawnVariant.restriction)
	return programme
}

// drawVariant returns the next programme's variant. For most it is the zero value, which changes nothing.
func (g *generator) drawVariant(faculty faculty) variant {
	// Regulated professions take no uncommon variant: there is no open-education medicine.
	if index := len(g.catalogue.Programmes); index%variantInterval == 0 && faculty.conditionCode == "" {
		return variants[index/variantInterval%len(variants)]
	}
	if faculty.scoreType != catalogue.ScoreTypeTYT && g.drawBoolean(0.2) {
		return englishVariant
	}
	return variant{}
}

func (v variant) applyTo(programme *catalogue.Programme) {
	if v.qualifier != "" {
		programme.Name += fmt.Sprintf(" (%s)", v.qualifier)
	}
	if v.conditionCode != "" {
		programme.ConditionCodes = append(programme.ConditionCodes, v.conditionCode)
	}
	if v.modify != nil {
		v.modify(programme)
	}
}

// describeConditions writes texts for the rank requirements only, so the sample also has codes without a text.
func describeConditions(rules []catalogue.ConditionRule) []catalogue.Condition {
	printer := message.NewPrinter(language.Turkish)
	var conditions []catalogue.Condition
	for _, rule := range rules {
		if rule.MinRankRequirement != nil {
			text := printer.Sprintf("Örnek koşul: Bu programı, kendi puan türünde ilk %d aday arasına girenler tercih edebilir.",
				*rule.MinRankRequirement)
			conditions = append(conditions, catalogue.Condition{Code: rule.Code, Text: text})
		}
	}
	return conditions
}
