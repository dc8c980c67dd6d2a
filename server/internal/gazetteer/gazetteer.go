// Package gazetteer searches the cities and airports that are embedded in the server.
package gazetteer

import (
	"bytes"
	_ "embed"
	"runtime/debug"
	"slices"
	"strconv"
	"strings"
	"sync"

	"octavo/server/internal/gazetteer/dataset"
)

const (
	cityIDPrefix    = "geonames:"
	airportIDPrefix = "ourairports:"
)

//go:embed gazetteer.gob.gz
var compressedDataset []byte

// loadDataset decodes on first use, so a process that never searches pays no time or memory.
var loadDataset = sync.OnceValue(func() *dataset.Dataset {
	data, err := dataset.Decode(bytes.NewReader(compressedDataset))
	if err != nil {
		panic(err) // The file is embedded, so every test of this package fails first.
	}
	// Decoding allocates about three times the result. Without a collection here, that garbage
	// would set the next heap goal.
	debug.FreeOSMemory()
	return data
})

// Location is a city or an airport, named in one locale.
type Location struct {
	// ID names the source and its own ID, so it survives regenerating the dataset.
	ID       string
	Name     string
	Address  string
	Lat, Lng float64
}

// IsAirportID reports whether the Location.ID id identifies an airport rather than a city.
func IsAirportID(id string) bool {
	return strings.HasPrefix(id, airportIDPrefix)
}

// FindLocation returns the location whose ID is exactly id, and whether it exists.
func FindLocation(id, locale string) (Location, bool) {
	_, digits, _ := strings.Cut(id, ":")
	sourceID, err := strconv.ParseUint(digits, 10, 32)
	if err != nil {
		return Location{}, false
	}
	data := loadDataset()
	recordIndex := slices.IndexFunc(data.Records, func(record dataset.Record) bool {
		return record.SourceID == uint32(sourceID) && formatID(record) == id
	})
	if recordIndex < 0 {
		return Location{}, false
	}
	return buildLocation(data, recordIndex, locale), true
}

func buildLocation(data *dataset.Dataset, recordIndex int, locale string) Location {
	record := data.Records[recordIndex]
	return Location{
		ID:      formatID(record),
		Name:    dataset.Names(data.RecordNames.At(recordIndex)).Localize(locale),
		Address: formatAddress(data.Areas[record.RegionIndex], data.Areas[record.CountryIndex], locale),
		Lat:     float64(record.Lat) / dataset.CoordinateScale,
		Lng:     float64(record.Lng) / dataset.CoordinateScale,
	}
}

func formatID(record dataset.Record) string {
	prefix := cityIDPrefix
	if record.IsAirport {
		prefix = airportIDPrefix
	}
	return prefix + strconv.Itoa(int(record.SourceID))
}

func formatAddress(region, country dataset.Area, locale string) string {
	regionName, countryName := region.Names.Localize(locale), country.Names.Localize(locale)
	switch {
	case regionName == "" || regionName == countryName:
		return countryName
	case locale == "ar":
		return regionName + "، " + countryName
	}
	return regionName + ", " + countryName
}
