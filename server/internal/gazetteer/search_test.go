package gazetteer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/gazetteer"
)

func TestSearchLocationsRanksTheIntendedLocationFirst(t *testing.T) {
	const heathrow = "London Heathrow Airport (LHR), London, United Kingdom"
	for _, testCase := range []struct{ name, query, expected string }{
		{"local name", "München", "Munich, Bavaria, Germany"},
		{"lowercase", "munich", "Munich, Bavaria, Germany"},
		{"Arabic", "القاهرة", "Cairo, Cairo Governorate, Egypt"},
		{"Hindi", "मुंबई", "Mumbai, Maharashtra, India"},
		{"untagged alternate name", "東京", "Tokyo, Tokyo, Japan"},
		{"historic name", "Bombay", "Mumbai, Maharashtra, India"},
		{"no accents", "sao paulo", "São Paulo, São Paulo, Brazil"},
		{"punctuation", "St. Louis", "St Louis, Missouri, United States"},
		{"prefix", "barcel", "Barcelona, Catalonia, Spain"},
		{"larger population", "Portland", "Portland, Oregon, United States"},
		{"exact match above a larger prefix match", "Porto", "Porto, Porto, Portugal"},
		{"own name above a larger city's alternate name", "Venice", "Venice, Veneto, Italy"},
		{"region", "Portland, Maine", "Portland, Maine, United States"},
		{"region without a comma", "portland maine", "Portland, Maine, United States"},
		{"region code and country code", "Paris, TX, USA", "Paris, Texas, United States"},
		{"country", "London, Canada", "London, Ontario, Canada"},
		{"Arabic comma", "طرابلس، لبنان", "Tripoli, Liban-Nord, Lebanon"},
		{"IATA code", "LHR", heathrow},
		{"later word of an airport name", "heathrow", heathrow},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			locations := gazetteer.SearchLocations(testCase.query, "en")

			require.NotEmpty(t, locations)
			assert.Equal(t, testCase.expected, locations[0].Name+", "+locations[0].Address)
		})
	}
}

func TestSearchLocationsReturnsTwentyDistinctLocations(t *testing.T) {
	locations := gazetteer.SearchLocations("sa", "en")

	distinctIDs := map[string]bool{}
	for _, location := range locations {
		distinctIDs[location.ID] = true
	}
	assert.Len(t, locations, 20)
	assert.Len(t, distinctIDs, 20)
}

func TestSearchLocationsReturnsNothingWithoutAMatch(t *testing.T) {
	for _, query := range []string{"%%", "__", ", Maine", "zzzzqq", "Munich, Brazil"} {
		assert.Empty(t, gazetteer.SearchLocations(query, "en"), query)
	}
}

func FuzzSearchLocations(f *testing.F) {
	f.Add("Portland, Maine", "en")
	f.Add("القاهرة", "ar")
	f.Fuzz(func(t *testing.T, query, locale string) {
		locations := gazetteer.SearchLocations(query, locale)

		assert.LessOrEqual(t, len(locations), 20)
		for _, location := range locations {
			assert.NotEmpty(t, location.Name)
		}
	})
}

func BenchmarkSearchLocations(b *testing.B) {
	gazetteer.SearchLocations("load", "en")
	for _, query := range []string{"sa", "munich", "Portland, Maine"} {
		b.Run(query, func(b *testing.B) {
			for b.Loop() {
				gazetteer.SearchLocations(query, "en")
			}
		})
	}
}
