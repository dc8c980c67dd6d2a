// Package api holds the HTTP contract and the request and response types generated from it.
package api

import _ "embed" // Required by go:embed.

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
