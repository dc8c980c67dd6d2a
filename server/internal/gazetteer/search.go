package gazetteer

import (
	"slices"
	"sort"
	"strings"

	"octavo/server/internal/gazetteer/dataset"
)

const (
	maxResultCount = 20
	// exactMatchScore exceeds every population, so exact matches rank above prefix matches.
	exactMatchScore = 1 << 32
	// alternateNameDivisor lowers a match on an alternate name: "Venice" is also a name of the
	// larger Dayton, Ohio.
	alternateNameDivisor = 20
)

type match struct {
	recordIndex int
	score       int64
}

// SearchLocations returns the 20 best locations with a name that starts with query: exact matches
// first, then by population. A region or country after the name narrows the search, as in
// "Portland, Maine" or "paris tx".
func SearchLocations(query, locale string) []Location {
	data := loadDataset()
	words, qualifiers := parseQuery(query)

	// Without a comma, the name is the longest run of leading words that matches.
	var matches []match
	for nameLength := len(words); nameLength > 0 && len(matches) == 0; nameLength-- {
		matches = findMatches(data, strings.Join(words[:nameLength], " "), slices.Concat(words[nameLength:], qualifiers))
	}

	locations := make([]Location, len(matches))
	for index, match := range matches {
		locations[index] = buildLocation(data, match.recordIndex, locale)
	}
	return locations
}

// parseQuery returns the folded words before and after the first comma.
func parseQuery(query string) (words, qualifiers []string) {
	name, remainder, _ := strings.Cut(strings.ReplaceAll(query, "،", ","), ",")
	return strings.Fields(dataset.BuildSearchKey(name)), strings.Fields(dataset.BuildSearchKey(remainder))
}

func findMatches(data *dataset.Dataset, prefix string, qualifiers []string) []match {
	var matches []match
	keyCount := data.Keys.Len()
	keyIndex := sort.Search(keyCount, func(index int) bool { return data.Keys.At(index) >= prefix })
	for ; keyIndex < keyCount && strings.HasPrefix(data.Keys.At(keyIndex), prefix); keyIndex++ {
		recordIndex := int(data.KeyRecordIndexes[keyIndex])
		record := data.Records[recordIndex]

		score := int64(record.Population)
		if data.KeyIsAlternate[keyIndex] {
			score /= alternateNameDivisor
		}
		if data.Keys.At(keyIndex) == prefix {
			score += exactMatchScore
		}

		isOutranked := len(matches) == maxResultCount && score <= matches[maxResultCount-1].score
		if !isOutranked && matchesQualifiers(data, record, qualifiers) {
			matches = insertMatch(matches, match{recordIndex, score})
		}
	}
	return matches
}

// matchesQualifiers reports whether each qualifier starts a word of the record's region or country.
func matchesQualifiers(data *dataset.Dataset, record dataset.Record, qualifiers []string) bool {
	for _, qualifier := range qualifiers {
		wordPrefix := " " + qualifier
		if !strings.Contains(data.Areas[record.RegionIndex].SearchText, wordPrefix) &&
			!strings.Contains(data.Areas[record.CountryIndex].SearchText, wordPrefix) {
			return false
		}
	}
	return true
}

// insertMatch keeps matches in descending score order, with only the best match of each record.
func insertMatch(matches []match, candidate match) []match {
	sameRecordIndex := slices.IndexFunc(matches, func(other match) bool { return other.recordIndex == candidate.recordIndex })
	if sameRecordIndex >= 0 {
		if matches[sameRecordIndex].score >= candidate.score {
			return matches
		}
		matches = slices.Delete(matches, sameRecordIndex, sameRecordIndex+1)
	}
	insertionIndex := sort.Search(len(matches), func(index int) bool { return matches[index].score < candidate.score })
	matches = slices.Insert(matches, insertionIndex, candidate)
	return matches[:min(len(matches), maxResultCount)]
}
