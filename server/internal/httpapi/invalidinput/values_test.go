package invalidinput_test

import (
	"encoding/base64"
	"encoding/json"
	"math/rand/v2"
	"strings"

	"github.com/google/uuid"
)

var (
	// textFragments holds text with a special meaning in SQL, URLs, JSON, templates or Unicode.
	textFragments = []string{
		"a", "Z", "7", " ", "\r\n", "\t", "'", `"`, `\`, "%", "_", "?", "$1", "@id", "--", "/", ":", ".", ",", "{{.}}", "%00", "dev:", "https://",
		"\x01", "\x7f", "\u0301", "\u200d", "\u202e", "\u2028", "\ufeff", "\uffff", "İ", "ß", "ﷺ", "नमूना", "🎬", "\U0010ffff",
	}
	// cursorValues holds JSON values at the limits of the types that a cursor can contain.
	cursorValues = []string{
		`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59.999999999Z"`, `"ffffffff-ffff-ffff-ffff-ffffffffffff"`,
		`"\u0000"`, `"\ud800"`, "9223372036854775807", "-1", "true", "null",
	}
)

// listInvalidValues returns values that violate the schema of field.
func listInvalidValues(field field) []any {
	schema := field.schema
	values := []any{"a\x00b"}
	if field.location == "body" {
		values = append(values, listWrongJSONValues(field)...)
	} else {
		values = append(values, "a\xffb")
	}
	// A missing boolean or UUID decodes to its zero value, which is valid.
	if field.isRequired && field.location != "path" && !schema.Type.Is("boolean") && schema.Format != "uuid" {
		values = append(values, omitted{})
	}
	if schema.MinLength > 0 {
		values = append(values, "", " \u202e\n")
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.MinItems > 0 {
		values = append(values, []any{})
	}
	if schema.MaxItems != nil && schema.Items.Value.Format == "uuid" {
		values = append(values, make([]uuid.UUID, *schema.MaxItems+1))
	}
	if schema.Type.Is("integer") {
		values = append(values, 0, -1, 101, 1.5, "9223372036854775808")
	}
	if len(schema.Enum) > 0 || schema.Format == "uuid" || isCursor(field) {
		values = append(values, "malformed", uuid.NewString()[1:], encodeCursor("[]"), encodeCursor("{}"))
	}
	return values
}

func listWrongJSONValues(field field) []any {
	values := []any{1.5, json.RawMessage("\"a\xffb\""), map[string]any{"unknownField": 1}, [][]any{{}}}
	if !field.schema.Type.Is("boolean") {
		values = append(values, true)
	}
	if field.schema.Type.Is("string") {
		values = append(values, strings.Repeat("a", 100_000))
	} else {
		values = append(values, "text")
	}
	if isBody := len(field.keys) == 1; isBody {
		values = append(values, []byte(`{"truncated":`), []byte("{} {}"), []byte(strings.Repeat("[", 20_000)))
	}
	return values
}

// generateUnusualValues returns values that the server may accept or refuse.
func generateUnusualValues(field field, random *rand.Rand) []any {
	var values []any
	if field.location == "body" {
		values = append(values, nil)
	}
	switch schema := field.schema; {
	case schema.Format == "uuid":
		values = append(values, uuid.Nil)
	case isCursor(field):
		for range 60 {
			values = append(values, encodeCursor("["+strings.Join(pickRandom(random, cursorValues, 1+random.IntN(3)), ",")+"]"))
		}
	case schema.Type.Is("string") && len(schema.Enum) == 0:
		for range 4 {
			values = append(values, strings.Join(pickRandom(random, textFragments, 2+random.IntN(8)), ""))
		}
		if schema.MaxLength != nil {
			// U+FDFA has the longest compatibility decomposition, which search folding applies.
			values = append(values, strings.Repeat("ﷺ", int(*schema.MaxLength)))
		}
	}
	return values
}

func pickRandom(random *rand.Rand, candidates []string, count int) []string {
	values := make([]string, count)
	for index := range values {
		values[index] = candidates[random.IntN(len(candidates))]
	}
	return values
}

func isCursor(field field) bool {
	return strings.HasSuffix(strings.ToLower(field.keys[len(field.keys)-1]), "cursor")
}

func encodeCursor(content string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(content))
}
