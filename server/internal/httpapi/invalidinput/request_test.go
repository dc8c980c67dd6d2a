package invalidinput_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

// omitted is the value of a field that a request leaves out.
type omitted struct{}

// request holds the parameters by name, and the JSON body under "body".
type request = map[string]any

type operation struct {
	*openapi3.Operation
	method, path string
}

// field is a parameter, the body, or a value nested in the body.
type field struct {
	// keys addresses the field in a request. Any key addresses the only element of an array.
	keys []string
	// location is "path", "query" or "body".
	location   string
	schema     *openapi3.Schema
	isRequired bool
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{definition, method, path})
		}
	}
	require.NotEmpty(t, operations)
	slices.SortFunc(operations, func(first, second operation) int { return cmp.Compare(first.OperationID, second.OperationID) })
	return operations
}

func (o operation) listTopLevelFields() []field {
	var fields []field
	for _, reference := range o.Parameters {
		parameter := reference.Value
		fields = append(fields, field{[]string{parameter.Name}, parameter.In, parameter.Schema.Value, parameter.Required})
	}
	if o.RequestBody != nil {
		for _, mediaType := range o.RequestBody.Value.Content {
			fields = append(fields, field{[]string{"body"}, "body", mediaType.Schema.Value, true})
		}
	}
	return fields
}

func (o operation) listFields() []field {
	fields := o.listTopLevelFields()
	for index := 0; index < len(fields); index++ {
		keys, schema := fields[index].keys, fields[index].schema
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			fields = append(fields, field{append(slices.Clone(keys), name), "body", schema.Properties[name].Value, slices.Contains(schema.Required, name)})
		}
		if schema.Items != nil {
			fields = append(fields, field{append(slices.Clone(keys), "0"), "body", schema.Items.Value, false})
		}
	}
	return fields
}

func (o operation) buildValidRequest(f fixture) request {
	validRequest := request{}
	for _, field := range o.listTopLevelFields() {
		if field.location == "path" {
			setValue(validRequest, field.keys, f.findValidPathValue(o, field.keys[0]))
		} else {
			setValue(validRequest, field.keys, buildValidValue(f, field.keys[0], field.schema))
		}
	}
	return validRequest
}

func buildValidValue(f fixture, name string, schema *openapi3.Schema) any {
	if schema.Type.Is("array") {
		return []any{buildValidValue(f, name, schema.Items.Value)}
	}
	switch knownValue := f.findValidValue(name); {
	case knownValue != nil:
		return knownValue
	case schema.Type.Is("object"):
		object := map[string]any{}
		for propertyName, property := range schema.Properties {
			setValue(object, []string{propertyName}, buildValidValue(f, propertyName, property.Value))
		}
		return object
	case len(schema.Enum) > 0:
		// The first value of a status is the initial one, which a request cannot always set.
		return schema.Enum[1]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Type.Is("integer"):
		return 1
	case schema.Type.Is("boolean"):
		return true
	}
	return "text"
}

func setValue(container any, keys []string, value any) {
	array, isArray := container.([]any)
	object, _ := container.(map[string]any)
	switch {
	case isArray && len(keys) > 1:
		setValue(array[0], keys[1:], value)
	case isArray:
		array[0] = value
	case len(keys) > 1:
		setValue(object[keys[0]], keys[1:], value)
	case value == omitted{}:
		delete(object, keys[0])
	default:
		object[keys[0]] = value
	}
}

// sendWithValue sends a request that is valid but for the value of one field.
func (o operation) sendWithValue(f fixture, field field, value any) testserver.Response {
	values := o.buildValidRequest(f)
	setValue(values, field.keys, value)
	return o.sendRequest(f, values)
}

func (o operation) sendRequest(f fixture, values request) testserver.Response {
	path, query := o.path, url.Values{}
	for _, parameter := range o.Parameters {
		name := parameter.Value.Name
		if value, exists := values[name]; parameter.Value.In == "path" {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if exists {
			query.Set(name, fmt.Sprint(value))
		}
	}
	path += "?" + query.Encode()
	if rawBody, isRaw := values["body"].([]byte); isRaw {
		return f.caller.SendBytes(o.method, path, "application/json", rawBody)
	}
	return f.caller.Send(o.method, path, values["body"])
}
