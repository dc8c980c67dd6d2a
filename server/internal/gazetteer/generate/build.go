package main

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"golang.org/x/text/language"

	"octavo/server/internal/gazetteer/dataset"
)

// airportPopulations ranks an airport among cities, by its OurAirports type.
var airportPopulations = map[string]uint32{"large_airport": 200_000, "medium_airport": 20_000}

type searchKey struct {
	text        string
	recordIndex uint32
	isAlternate bool
}

// cityKey identifies the city that an airport names as its municipality.
type cityKey struct{ countryCode, searchKey string }

type builder struct {
	*sources
	data        dataset.Dataset
	recordNames []string
	keys        []searchKey
	areaIndexes map[dataset.Area]uint16
	cityNames   map[cityKey]dataset.Names
	iataCodes   map[string]bool
}

func buildDataset(sources *sources) *dataset.Dataset {
	b := builder{
		sources:     sources,
		areaIndexes: map[dataset.Area]uint16{},
		cityNames:   map[cityKey]dataset.Names{},
		iataCodes:   map[string]bool{},
	}
	for _, airport := range b.airports {
		b.iataCodes[airport.IATACode] = true
	}
	// Ascending population leaves the largest of several cities with one name in cityNames.
	slices.SortStableFunc(b.cities, func(first, second city) int { return cmp.Compare(first.population, second.population) })
	for _, city := range b.cities {
		b.addCity(city)
	}
	for _, airport := range b.airports {
		b.addAirport(airport)
	}

	slices.SortStableFunc(b.keys, func(first, second searchKey) int { return cmp.Compare(first.text, second.text) })
	var keyTexts []string
	for _, key := range b.keys {
		keyTexts = append(keyTexts, key.text)
		b.data.KeyRecordIndexes = append(b.data.KeyRecordIndexes, key.recordIndex)
		b.data.KeyIsAlternate = append(b.data.KeyIsAlternate, key.isAlternate)
	}
	b.data.Keys = dataset.NewStringTable(keyTexts)
	b.data.RecordNames = dataset.NewStringTable(b.recordNames)
	return &b.data
}

func (b *builder) addCity(city city) {
	names := selectDisplayNames(city.name, slices.Concat(nameCorrections[city.id], b.localizedNames[city.id]))
	primaryNames := append(names.List(), city.name, city.asciiName)
	for _, name := range primaryNames {
		b.cityNames[cityKey{city.countryCode, dataset.BuildSearchKey(name)}] = names
	}

	// GeoNames lists an airport's code as a name of its city, which would outrank the airport.
	alternateNames := slices.DeleteFunc(city.alternateNames, func(name string) bool {
		return b.iataCodes[name] || !isSearchableAlternateName(name, city.population)
	})
	for _, localized := range b.localizedNames[city.id] {
		alternateNames = append(alternateNames, localized.name)
	}

	region := b.regions[city.countryCode+"."+city.regionCode]
	b.addRecord(dataset.Record{
		SourceID:     uint32(city.id),
		Population:   uint32(city.population),
		Lat:          scaleCoordinate(city.lat),
		Lng:          scaleCoordinate(city.lng),
		RegionIndex:  b.addArea(selectDisplayNames(region.name, b.localizedNames[region.id]), region.name, city.regionCode),
		CountryIndex: b.addCountry(city.countryCode),
	}, names, primaryNames, alternateNames)
}

func (b *builder) addAirport(airport airport) {
	municipality := cmp.Or(
		b.cityNames[cityKey{airport.CountryCode, dataset.BuildSearchKey(airport.Municipality)}],
		dataset.Names(airport.Municipality),
	)
	record := dataset.Record{
		SourceID:     uint32(airport.ID),
		Population:   airportPopulations[airport.Type],
		Lat:          scaleCoordinate(airport.Lat),
		Lng:          scaleCoordinate(airport.Lng),
		RegionIndex:  b.addArea(municipality),
		CountryIndex: b.addCountry(airport.CountryCode),
		IsAirport:    true,
	}
	names := dataset.Names(fmt.Sprintf("%s (%s)", airport.Name, airport.IATACode))
	alternateNames := slices.Concat(listAirportAliases(airport.Name), municipality.List(), []string{airport.Municipality + " Airport"})
	b.addRecord(record, names, []string{airport.Name, airport.IATACode}, alternateNames)
}

func (b *builder) addRecord(record dataset.Record, names dataset.Names, primaryNames, alternateNames []string) {
	recordIndex := uint32(len(b.data.Records))
	b.data.Records = append(b.data.Records, record)
	b.recordNames = append(b.recordNames, string(names))

	isIndexed := map[string]bool{"": true}
	for index, name := range slices.Concat(primaryNames, alternateNames) {
		if key := dataset.BuildSearchKey(name); !isIndexed[key] {
			isIndexed[key] = true
			b.keys = append(b.keys, searchKey{text: key, recordIndex: recordIndex, isAlternate: index >= len(primaryNames)})
		}
	}
}

func (b *builder) addCountry(countryCode string) uint16 {
	country := language.MustParseRegion(countryCode)
	return b.addArea(buildCountryNames(country), listCountryCodes(country)...)
}

// addArea returns the index of the area, which names and aliases find, and stores it once.
func (b *builder) addArea(names dataset.Names, aliases ...string) uint16 {
	words := strings.Fields(dataset.BuildSearchKey(strings.Join(append(names.List(), aliases...), " ")))
	slices.Sort(words)
	area := dataset.Area{Names: names, SearchText: " " + strings.Join(slices.Compact(words), " ")}

	areaIndex, exists := b.areaIndexes[area]
	if !exists {
		areaIndex = uint16(len(b.data.Areas))
		b.areaIndexes[area] = areaIndex
		b.data.Areas = append(b.data.Areas, area)
	}
	return areaIndex
}

func scaleCoordinate(degrees float64) int32 {
	return int32(math.Round(degrees * dataset.CoordinateScale))
}
