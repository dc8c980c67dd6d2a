package gazetteer

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/gazetteer/dataset"
)

func TestDatasetHasTheRequiredCoverage(t *testing.T) {
	countByIsAirport := map[bool]int{}
	for _, record := range loadDataset().Records {
		countByIsAirport[record.IsAirport]++
	}

	assert.GreaterOrEqual(t, countByIsAirport[false], 100_000)
	assert.GreaterOrEqual(t, countByIsAirport[true], 3_000)
}

func TestDatasetKeysMatchTheCurrentFolding(t *testing.T) {
	keys := loadDataset().Keys
	for index := range keys.Len() {
		// EqualFold, because x/text switches Cherokee letters to the other case on every fold.
		if key := keys.At(index); !strings.EqualFold(dataset.BuildSearchKey(key), key) {
			require.Failf(t, "stale search key", "%q now folds to %q; regenerate the dataset", key, dataset.BuildSearchKey(key))
		}
	}
}

func TestFindLocationReturnsCoordinates(t *testing.T) {
	actual, exists := FindLocation("ourairports:2434", "en")

	require.True(t, exists)
	assert.Equal(t, Location{
		ID: "ourairports:2434", Name: "London Heathrow Airport (LHR)", Address: "London, United Kingdom",
		Lat: 51.4706, Lng: -0.46194,
	}, actual)
}

func TestFindLocationLocalizesNameAndAddress(t *testing.T) {
	for locale, expected := range map[string][2]string{
		"en": {"Munich", "Bavaria, Germany"},
		"ar": {"ميونخ", "بفاريا، ألمانيا"},
		"de": {"München", "Bayern, Deutschland"},
		"es": {"Múnich", "Baviera, Alemania"},
		"fr": {"Munich", "Bavière, Allemagne"},
		"hi": {"म्यूनिख", "Bavaria, जर्मनी"},
		"pt": {"Munique", "Baviera, Alemanha"},
	} {
		t.Run(locale, func(t *testing.T) {
			actual, _ := FindLocation("geonames:2867714", locale)

			assert.Equal(t, expected, [2]string{actual.Name, actual.Address})
		})
	}
}

func TestFindLocationRejectsUnknownID(t *testing.T) {
	for _, id := range []string{"", "2867714", "geonames:1", "geonames:02867714", "ourairports:2867714", "other:2867714"} {
		_, exists := FindLocation(id, "en")

		assert.False(t, exists, id)
	}
}

func FuzzFindLocation(f *testing.F) {
	f.Add("geonames:2867714")
	f.Add("ourairports:2434")
	f.Fuzz(func(t *testing.T, id string) {
		if location, exists := FindLocation(id, "en"); exists {
			assert.Equal(t, id, location.ID)
		}
	})
}
