package main

import (
	"strings"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"octavo/server/internal/gazetteer/dataset"
)

// minAllScriptsPopulation is the size from which a city is also found in scripts that no locale of
// the app uses. Smaller cities omit those names to save memory.
const minAllScriptsPopulation = 100_000

// nameCorrections adds, by GeoNames ID, the current name where GeoNames does not mark an earlier
// one as historic.
var nameCorrections = map[int][]localizedName{
	1275339: {{locale: "hi", name: "मुंबई", isPreferred: true}},
}

// selectDisplayNames picks one name per locale for a city or region: a preferred name, else a short
// name, else defaultName if the locale lists it, else the locale's first name. English falls back
// to defaultName directly, since GeoNames uses the common English name there.
func selectDisplayNames(defaultName string, candidates []localizedName) dataset.Names {
	return dataset.NewNames(func(locale string) string {
		bestName, bestScore := "", -1
		if locale == dataset.Locales[0] {
			bestName, bestScore = defaultName, 1
		}
		for _, candidate := range candidates {
			if candidate.locale != locale || candidate.isColloquial || candidate.isHistoric {
				continue
			}
			if score := scoreDisplayName(candidate, defaultName); score > bestScore {
				bestName, bestScore = candidate.name, score
			}
		}
		return bestName
	})
}

func scoreDisplayName(candidate localizedName, defaultName string) int {
	switch {
	case candidate.isPreferred && candidate.isShort:
		return 4
	case candidate.isPreferred:
		return 3
	case candidate.isShort:
		return 2
	case candidate.name == defaultName:
		return 1
	}
	return 0
}

func buildCountryNames(country language.Region) dataset.Names {
	return dataset.NewNames(func(locale string) string {
		return display.Regions(language.MustParse(locale)).Name(country)
	})
}

// listCountryCodes returns the codes by which people abbreviate country.
func listCountryCodes(country language.Region) []string {
	informalCodes := map[string]string{"GB": "UK", "AE": "UAE"}
	return []string{country.String(), country.ISO3(), informalCodes[country.String()]}
}

// isSearchableAlternateName excludes GeoNames' machine transliterations, such as "ao er di nuo",
// which are the Latin names without a capital letter.
func isSearchableAlternateName(name string, population int) bool {
	if containsScript(name, unicode.Latin) {
		return name != strings.ToLower(name)
	}
	return population >= minAllScriptsPopulation || containsScript(name, unicode.Arabic, unicode.Devanagari)
}

func containsScript(name string, scripts ...*unicode.RangeTable) bool {
	return strings.ContainsFunc(name, func(character rune) bool { return unicode.In(character, scripts...) })
}

// listAirportAliases returns name from each word on, with and without its generic ending, so that
// "Heathrow" and "Heathrow Airport" both match "London Heathrow Airport" exactly.
func listAirportAliases(name string) []string {
	var aliases []string
	words := strings.Fields(dataset.BuildSearchKey(name))
	for index := range words {
		alias := strings.Join(words[index:], " ")
		aliases = append(aliases, alias, strings.TrimSuffix(strings.TrimSuffix(alias, " airport"), " international"))
	}
	return aliases
}
