// Package dataset defines the gazetteer's file format, which its generator writes and its search
// reads. The large tables hold no pointers, so the garbage collector does not scan them.
package dataset

import (
	"compress/gzip"
	"encoding/gob"
	"fmt"
	"io"
)

// CoordinateScale converts degrees to the stored integers, whose precision is about one meter.
const CoordinateScale = 1e5

// Dataset is the whole gazetteer.
type Dataset struct {
	Records []Record
	// RecordNames holds the Names of each record, at the record's index.
	RecordNames StringTable
	// Areas holds the regions, countries and airport municipalities.
	Areas []Area

	// Keys holds every search key in byte order. The two slices below share its indexes.
	Keys             StringTable
	KeyRecordIndexes []uint32
	// KeyIsAlternate marks the keys that come from a name that is never displayed.
	KeyIsAlternate []bool
}

// Record is a city or an airport.
type Record struct {
	// SourceID is the GeoNames ID of a city, or the OurAirports ID of an airport.
	SourceID uint32
	// Population ranks the record. An airport has a nominal value.
	Population                uint32
	Lat, Lng                  int32
	RegionIndex, CountryIndex uint16
	IsAirport                 bool
}

// Area is one part of an address.
type Area struct {
	Names Names
	// SearchText holds the folded words of the area's names and codes, each preceded by a space.
	SearchText string
}

// Encode writes the dataset as gzip-compressed gob.
func (d *Dataset) Encode(writer io.Writer) error {
	compressor := gzip.NewWriter(writer)
	if err := gob.NewEncoder(compressor).Encode(d); err != nil {
		return fmt.Errorf("encode gazetteer: %w", err)
	}
	return compressor.Close()
}

// Decode reads the output of Encode.
func Decode(reader io.Reader) (*Dataset, error) {
	decompressor, err := gzip.NewReader(reader)
	if err != nil {
		return nil, fmt.Errorf("decompress gazetteer: %w", err)
	}
	var decoded Dataset
	if err := gob.NewDecoder(decompressor).Decode(&decoded); err != nil {
		return nil, fmt.Errorf("decode gazetteer: %w", err)
	}
	return &decoded, nil
}
