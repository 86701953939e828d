package forecast

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestBuildFeaturesSplitsChangeIntoGroupMedianAndExcess(t *testing.T) {
	programmes := []catalogue.Programme{
		buildProgramme("0", 1000, 1650), buildProgramme("1", 1000, 1100), buildProgramme("2", 1000, 900),
	}

	actual := buildFeatures(programmes, 2027)[0]

	assert.InDelta(t, 0.0953, actual.groupChange, 1e-4)  // ln 1.1
	assert.InDelta(t, 0.4055, actual.excessChange, 1e-4) // ln 1.5
}

func TestGroupPeersSplitsByDepartmentScoreTypeAndFeeInInputOrder(t *testing.T) {
	programmes := buildCatalogue(5).Programmes
	programmes[1].Department = "Kimya"
	programmes[2].ScoreType = catalogue.ScoreTypeEA
	programmes[3].Tuition = catalogue.TuitionP75
	programmes[4].Tuition = catalogue.TuitionScholarship

	actual := groupPeers(programmes)

	expected := [][]*catalogue.Programme{
		{&programmes[0], &programmes[4]}, {&programmes[1]}, {&programmes[2]}, {&programmes[3]},
	}
	assert.Equal(t, expected, actual)
}

func TestCalculateQuotaChangeCountsNewProgramme(t *testing.T) {
	existing, opened := buildProgramme("0", 1000), buildProgramme("1")
	addUpcomingQuota(&existing, 40)
	addUpcomingQuota(&opened, 40)

	actual := calculateQuotaChange(2027, &existing, &opened)

	assert.InDelta(t, 0.6931, actual, 1e-4) // ln 2
}

func TestCalculateQuotaChangeSkipsUnknownQuotas(t *testing.T) {
	known, noUpcoming, noPrevious := buildProgramme("0", 1000), buildProgramme("1", 1000), buildProgramme("2", 1000)
	addUpcomingQuota(&known, 60)
	addUpcomingQuota(&noPrevious, 500)
	noPrevious.History[0].Quota = nil

	actual := calculateQuotaChange(2027, &known, &noUpcoming, &noPrevious)

	assert.InDelta(t, 0.4055, actual, 1e-4) // ln 1.5
}
