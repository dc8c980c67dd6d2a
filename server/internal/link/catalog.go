package link

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"

	"octavo/server/api"
)

// platform holds the fields of a platforms.json row that the server uses.
type platform struct {
	ID string `json:"id"`
	// Hosts is empty for a platform that accepts any host.
	Hosts []string `json:"hosts"`
	// URLTemplate and HandlePattern are both unset for a platform without handles.
	URLTemplate   string         `json:"urlTemplate"`
	HandlePattern *regexp.Regexp `json:"handlePattern"`
}

var loadPlatformsByID = sync.OnceValue(func() map[string]platform {
	var platforms []platform
	if err := json.Unmarshal(api.PlatformCatalog, &platforms); err != nil {
		panic(fmt.Errorf("parse platforms.json: %w", err))
	}
	platformsByID := map[string]platform{}
	for _, platform := range platforms {
		platformsByID[platform.ID] = platform
	}
	return platformsByID
})

// acceptsHost compares whole labels, so that instagram.com.example.com is not Instagram.
func (p platform) acceptsHost(host string) bool {
	return len(p.Hosts) == 0 || slices.ContainsFunc(p.Hosts, func(platformHost string) bool {
		return host == platformHost || strings.HasSuffix(host, "."+platformHost)
	})
}
