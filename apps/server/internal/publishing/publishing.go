// Package publishing turns a catalogue into the release that is exported or stored.
package publishing

import (
	"siram/internal/catalogue"
	"siram/internal/csvfile"
	"siram/internal/forecast"
)

// ReadRelease reads a catalogue directory and builds its release.
func ReadRelease(inputDirectory string) (*catalogue.Release, error) {
	source, err := csvfile.ReadCatalogue(inputDirectory)
	if err != nil {
		return nil, err
	}
	return BuildRelease(source)
}

// BuildRelease validates source, then derives its rank tables and forecasts.
func BuildRelease(source *catalogue.Catalogue) (*catalogue.Release, error) {
	if err := source.Validate(); err != nil {
		return nil, err
	}
	return catalogue.NewRelease(source, forecast.PredictCutoffs(source)), nil
}
