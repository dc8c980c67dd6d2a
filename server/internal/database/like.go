package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike makes every character of value literal in a LIKE pattern.
func EscapeLike(value string) string {
	return likeEscaper.Replace(value)
}
