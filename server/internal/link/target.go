package link

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/idna"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

const maxURLLength = 2048

var (
	errInvalidHandle = apperror.New(api.ErrorCodeInvalidHandle, "handle does not match the platform's pattern")
	errURLRequired   = apperror.New(api.ErrorCodeURLRequired, "the platform takes url, not handle")
	errInvalidURL    = apperror.New(api.ErrorCodeInvalidURL, "url must be http or https, with a dotted host and no credentials")
	errURLTooLong    = apperror.New(api.ErrorCodeURLTooLong, "url exceeds %d characters", maxURLLength)
	errHostMismatch  = apperror.New(api.ErrorCodeHostMismatch, "the host of url does not belong to the platform")
)

// urlPattern captures the host, the port and the remainder. url.Parse would reject or rewrite
// remainders that browsers accept, such as "/100%".
var urlPattern = regexp.MustCompile(`^(?i:https?://)?([^/?#:]+)(:\d{1,5})?([/?#]\P{Cc}*)?$`)

// hostProfile converts a host as browsers do. idna.Lookup rejects "_" and some positions of "-".
var hostProfile = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.StrictDomainName(false), idna.CheckHyphens(false))

// asciiHostPattern checks the output of hostProfile, which can hold "@", "\" or "/". Each of those
// would make a browser read another host.
var asciiHostPattern = regexp.MustCompile(`^[a-z0-9_-]+(\.[a-z0-9_-]+)+$`)

// Target is the validated destination of a link. Handle is nil for a link that was given as a URL.
type Target struct {
	Handle *string
	URL    string
}

// BuildTarget validates exactly one of handle and rawURL against the platform with platformID.
func BuildTarget(platformID string, handle, rawURL *string) (Target, error) {
	platform, exists := loadPlatformsByID()[platformID]
	switch {
	case !exists:
		return Target{}, apperror.NewInvalidField("platform", "enum")
	case handle != nil && rawURL != nil:
		return Target{}, apperror.NewInvalidField("url", "excluded_with=handle")
	case rawURL != nil:
		return buildTargetFromURL(platform, *rawURL)
	case platform.URLTemplate == "":
		return Target{}, errURLRequired
	case handle == nil:
		return Target{}, apperror.NewInvalidField("handle", "required_without=url")
	}
	return buildTargetFromHandle(platform, *handle)
}

func buildTargetFromHandle(platform platform, input string) (Target, error) {
	handle := strings.TrimPrefix(strings.Join(strings.Fields(input), ""), "@")
	// A browser would resolve the path segments "." and ".." to a different page.
	if !platform.HandlePattern.MatchString(handle) || handle == "." || handle == ".." {
		return Target{}, errInvalidHandle
	}
	return Target{Handle: &handle, URL: strings.Replace(platform.URLTemplate, "{handle}", url.QueryEscape(handle), 1)}, nil
}

func buildTargetFromURL(platform platform, input string) (Target, error) {
	if utf8.RuneCountInString(input) > maxURLLength {
		return Target{}, errURLTooLong
	}
	match := urlPattern.FindStringSubmatch(input)
	if match == nil {
		return Target{}, errInvalidURL
	}
	host, err := hostProfile.ToASCII(strings.TrimSuffix(match[1], "."))
	if err != nil || !asciiHostPattern.MatchString(host) {
		return Target{}, errInvalidURL
	}
	if !platform.acceptsHost(host) {
		return Target{}, errHostMismatch
	}
	normalizedURL := "https://" + host + match[2] + escapeWhitespace(match[3])
	if utf8.RuneCountInString(normalizedURL) > maxURLLength {
		return Target{}, errURLTooLong
	}
	return Target{URL: normalizedURL}, nil
}

func escapeWhitespace(value string) string {
	var escaped strings.Builder
	for _, character := range value {
		if unicode.IsSpace(character) {
			escaped.WriteString(url.PathEscape(string(character)))
		} else {
			escaped.WriteRune(character)
		}
	}
	return escaped.String()
}
