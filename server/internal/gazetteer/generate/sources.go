package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strconv"
	"strings"
)

const minCityPopulation = 1000

type sources struct {
	cities   []city
	airports []airport
	// regions is keyed by country and region code, such as "US.ME".
	regions map[string]region
	// localizedNames is keyed by GeoNames ID.
	localizedNames map[int][]localizedName
}

type city struct {
	id                      int
	name, asciiName         string
	alternateNames          []string
	lat, lng                float64
	countryCode, regionCode string
	population              int
}

type airport struct {
	ID               int     `json:"id,string"`
	Type             string  `json:"type"`
	Name             string  `json:"name"`
	Lat              float64 `json:"latitude_deg,string"`
	Lng              float64 `json:"longitude_deg,string"`
	CountryCode      string  `json:"iso_country"`
	Municipality     string  `json:"municipality"`
	ScheduledService string  `json:"scheduled_service"`
	IATACode         string  `json:"iata_code"`
}

type region struct {
	id   int
	name string
}

type localizedName struct {
	locale, name                                   string
	isPreferred, isShort, isColloquial, isHistoric bool
}

func readSources(directory fs.FS) (*sources, error) {
	result := &sources{regions: map[string]region{}, localizedNames: map[int][]localizedName{}}
	return result, errors.Join(
		readTable(directory, "cities500.txt", 19, result.parseCity),
		readTable(directory, "admin1CodesASCII.txt", 4, result.parseRegion),
		readTable(directory, "localized_names.tsv", 7, result.parseLocalizedName),
		result.readAirports(directory),
	)
}

// readTable passes each row of a tab-separated file to parseRow. GeoNames does not quote fields.
func readTable(directory fs.FS, fileName string, columnCount int, parseRow func(columns []string) error) error {
	content, err := fs.ReadFile(directory, fileName)
	if err != nil {
		return err
	}
	for line := range strings.Lines(string(content)) {
		columns := strings.Split(strings.TrimRight(line, "\r\n"), "\t")
		if len(columns) != columnCount {
			return fmt.Errorf("parse %s row %q: expected %d columns", fileName, line, columnCount)
		}
		if err := parseRow(columns); err != nil {
			return fmt.Errorf("parse %s row %q: %w", fileName, line, err)
		}
	}
	return nil
}

func (s *sources) parseCity(columns []string) error {
	id, idErr := strconv.Atoi(columns[0])
	lat, latErr := strconv.ParseFloat(columns[4], 64)
	lng, lngErr := strconv.ParseFloat(columns[5], 64)
	population, populationErr := strconv.Atoi(columns[14])
	if population >= minCityPopulation {
		s.cities = append(s.cities, city{
			id: id, name: columns[1], asciiName: columns[2], alternateNames: strings.Split(columns[3], ","),
			lat: lat, lng: lng, countryCode: columns[8], regionCode: columns[10], population: population,
		})
	}
	return errors.Join(idErr, latErr, lngErr, populationErr)
}

func (s *sources) parseRegion(columns []string) error {
	id, err := strconv.Atoi(columns[3])
	s.regions[columns[0]] = region{id: id, name: columns[1]}
	return err
}

func (s *sources) parseLocalizedName(columns []string) error {
	id, err := strconv.Atoi(columns[0])
	s.localizedNames[id] = append(s.localizedNames[id], localizedName{
		locale: columns[1], name: columns[2],
		isPreferred: columns[3] == "1", isShort: columns[4] == "1",
		isColloquial: columns[5] == "1", isHistoric: columns[6] == "1",
	})
	return err
}

func (s *sources) readAirports(directory fs.FS) error {
	content, err := fs.ReadFile(directory, "airports.json")
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, &s.airports); err != nil {
		return fmt.Errorf("parse airports.json: %w", err)
	}
	s.airports = slices.DeleteFunc(s.airports, func(airport airport) bool {
		return airport.ScheduledService != "yes" || airport.IATACode == ""
	})
	return nil
}
