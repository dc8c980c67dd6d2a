// Package httpapi is the HTTP layer: middleware, and one file of handlers per feature. It is the
// only package that imports Fiber, and it runs no query.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
