// Package sample generates a catalogue of invented programmes on top of the real reference files.
package sample

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"siram/internal/catalogue"
	"siram/internal/csvfile"
)

const (
	randomSeed        = 2026
	maxProgrammeCount = 250_000
)

// Generated cut-offs look plausible only when the best-known universities lead them.
var (
	leadingUniversityCodes = []string{"1022", "1040", "1048", "1055", "1084", "2021", "2039", "2051"}
	metropolitanCities     = []string{"İstanbul", "Ankara", "İzmir"}
)

type generator struct {
	random    *rand.Rand
	catalogue *catalogue.Catalogue
}

// GenerateCatalogue returns the same sample for the same arguments. Its version is older than any real one of its year.
func GenerateCatalogue(referenceDirectory string, programmeCount int) (*catalogue.Catalogue, error) {
	if programmeCount < 1 || programmeCount > maxProgrammeCount {
		return nil, fmt.Errorf("programme count %d is not between 1 and %d", programmeCount, maxProgrammeCount)
	}
	sample, err := csvfile.ReadReference(referenceDirectory)
	if err != nil {
		return nil, err
	}
	sample.ExamConfig.CatalogueVersion = fmt.Sprintf("%d.0", sample.ExamConfig.DataYear)
	sample.ExamConfig.IsSample = true
	sample.Conditions = describeConditions(sample.ConditionRules)
	sample.Programmes = make([]catalogue.Programme, 0, programmeCount)

	g := generator{random: rand.New(rand.NewPCG(randomSeed, 0)), catalogue: sample}
	for index, university := range sample.Universities {
		remainingUniversityCount := len(sample.Universities) - index
		g.addProgrammes(university, (programmeCount-len(sample.Programmes))/remainingUniversityCount)
	}
	return sample, nil
}

func (g *generator) addProgrammes(university catalogue.University, programmeCount int) {
	universityPercentile := g.drawUniversityPercentile(university)
	offerings := g.drawOfferings(university)
	for index := range programmeCount {
		offering := offerings[index%len(offerings)]
		// No real code has 8 as its fifth digit, so a list made on the sample never resolves to a real programme.
		programme := g.buildProgramme(fmt.Sprintf("%s8%04d", university.Code, index+1), university, offering)
		programme.History = g.drawHistory(programme, offering.estimateDemandRank(universityPercentile))
		g.catalogue.Programmes = append(g.catalogue.Programmes, programme)
	}
}

// drawUniversityPercentile returns 0 for the most sought-after university and 1 for the least.
func (g *generator) drawUniversityPercentile(university catalogue.University) float64 {
	switch {
	case slices.Contains(leadingUniversityCodes, university.Code):
		return g.drawUniform(0, 0.25)
	case slices.Contains(metropolitanCities, university.City):
		return g.drawUniform(0.3, 0.8)
	default:
		return g.drawUniform(0.6, 1)
	}
}

// drawOfferings returns all that university could teach in a random order, common departments tending to come first.
func (g *generator) drawOfferings(university catalogue.University) []offering {
	isVocationalSchool := strings.HasSuffix(university.Name, "Meslek Yüksekokulu")
	var offerings []offering
	for _, faculty := range faculties {
		if isVocationalSchool && faculty.scoreType != catalogue.ScoreTypeTYT {
			continue
		}
		for departmentIndex := range faculty.departments {
			sortKey := g.random.Float64() * float64(departmentIndex+3)
			for _, tuition := range g.drawTuitions(university.Kind) {
				offerings = append(offerings, offering{faculty, departmentIndex, tuition, sortKey})
			}
		}
	}
	slices.SortStableFunc(offerings, func(a, b offering) int { return cmp.Compare(a.sortKey, b.sortKey) })
	return offerings
}

func (g *generator) drawTuitions(kind catalogue.UniversityKind) []tuitionLevel {
	if kind == catalogue.UniversityKindState {
		return []tuitionLevel{freeTuition}
	}
	return []tuitionLevel{scholarshipTuition, paidTuitions[g.random.IntN(len(paidTuitions))]}
}

func (g *generator) drawUniform(low, high float64) float64 {
	return low + (high-low)*g.random.Float64()
}

func (g *generator) drawBoolean(probability float64) bool {
	return g.random.Float64() < probability
}
