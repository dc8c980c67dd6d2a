package api

import _ "embed" // Required by go:embed.

// PlatformCatalog is the content of platforms.json, which the app imports too.
//
//go:embed platforms.json
var PlatformCatalog []byte
