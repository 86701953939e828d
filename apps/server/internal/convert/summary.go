package convert

import (
	"fmt"
	"reflect"
	"strings"

	"siram/internal/catalogue"
)

// Summary describes how the output of a conversion differs from its input.
type Summary struct {
	OfferYear          int
	ProgrammeCount     int
	AddedCount         int
	RemovedCount       int
	ChangedCount       int
	EstimatedRankCount int
	InputDataYear      int
	DataYear           int
	NewUniversities    []catalogue.University
	NewDepartments     []catalogue.Department
	PendingUpdates     []string // What a maintainer must still edit or check.
}

func buildSummary(input, output *catalogue.Catalogue, offered []*entry) *Summary {
	summary := &Summary{
		OfferYear:       findOfferYear(output.Programmes),
		ProgrammeCount:  len(output.Programmes),
		InputDataYear:   input.ExamConfig.DataYear,
		DataYear:        output.ExamConfig.DataYear,
		NewUniversities: output.Universities[len(input.Universities):],
		NewDepartments:  output.Departments[len(input.Departments):],
		PendingUpdates:  listPendingUpdates(input, output, offered),
	}
	inputProgrammes := indexBy(input.Programmes, func(programme catalogue.Programme) string { return programme.Code })
	for _, programme := range output.Programmes {
		if inputProgramme, isKnown := inputProgrammes[programme.Code]; !isKnown {
			summary.AddedCount++
		} else if !reflect.DeepEqual(inputProgramme, programme) {
			summary.ChangedCount++
		}
		for _, row := range programme.History {
			if row.IsRankEstimated {
				summary.EstimatedRankCount++
			}
		}
	}
	summary.RemovedCount = len(input.Programmes) + summary.AddedCount - len(output.Programmes)
	return summary
}

// String formats the summary for a terminal.
func (s *Summary) String() string {
	var text strings.Builder
	for _, university := range s.NewUniversities {
		fmt.Fprintf(&text, "New university: %s %s (%s, %s)\n", university.Code, university.Name, university.Kind, university.City)
	}
	for _, department := range s.NewDepartments {
		fmt.Fprintf(&text, "New department: %s\n", department.Name)
	}
	fmt.Fprintf(&text, "Programmes offered in %d: %d (%d added, %d removed, %d changed)\n",
		s.OfferYear, s.ProgrammeCount, s.AddedCount, s.RemovedCount, s.ChangedCount)
	fmt.Fprintf(&text, "Estimated ranks: %d\n", s.EstimatedRankCount)
	if s.DataYear != s.InputDataYear {
		fmt.Fprintf(&text, "Changed data_year from %d to %d, the newest year with results\n", s.InputDataYear, s.DataYear)
	}
	text.WriteString("Still to update:\n")
	for _, update := range s.PendingUpdates {
		fmt.Fprintf(&text, "  - %s\n", update)
	}
	return text.String()
}
