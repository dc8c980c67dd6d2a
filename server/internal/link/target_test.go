package link_test

import (
	"encoding/json"
	"net/url"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/link"
)

func TestCatalogHasThirtyUsablePlatforms(t *testing.T) {
	var platforms []struct {
		ID    string
		Hosts []string
	}
	require.NoError(t, json.Unmarshal(api.PlatformCatalog, &platforms))

	assert.Len(t, platforms, 30)
	for _, platform := range platforms {
		assert.NotPanics(t, func() { _, _ = link.BuildTarget(platform.ID, new("sample"), nil) }, "%s has a template but no pattern", platform.ID)
		for _, host := range platform.Hosts {
			_, err := link.BuildTarget(platform.ID, nil, new("https://"+host+"/sample"))
			assert.NoError(t, err, host)
		}
	}
}

func TestBuildTargetFillsTheTemplateWithAHandle(t *testing.T) {
	for _, testCase := range []struct{ platform, input, expectedHandle, expectedURL string }{
		{"instagram", "@sample.maker", "sample.maker", "https://instagram.com/sample.maker"},
		{"tiktok", " @ sample\u00a0maker\n", "samplemaker", "https://tiktok.com/@samplemaker"},
		{"x", "Sample_Maker", "Sample_Maker", "https://x.com/Sample_Maker"},
		{"youtube", "@नमूना", "नमूना", "https://youtube.com/@%E0%A4%A8%E0%A4%AE%E0%A5%82%E0%A4%A8%E0%A4%BE"},
		{"linkedin", "sample-mäker", "sample-mäker", "https://linkedin.com/in/sample-m%C3%A4ker"},
		{"whatsapp", "12025550123", "12025550123", "https://wa.me/12025550123"},
		{"patreon", "a%2Fb", "a%2Fb", "https://patreon.com/a%252Fb"},
	} {
		t.Run(testCase.platform, func(t *testing.T) {
			actual, err := link.BuildTarget(testCase.platform, &testCase.input, nil)

			require.NoError(t, err)
			assert.Equal(t, link.Target{Handle: &testCase.expectedHandle, URL: testCase.expectedURL}, actual)
		})
	}
}

func TestBuildTargetRejectsHandle(t *testing.T) {
	for _, testCase := range []struct {
		name, platform, input string
		expectedCode          api.ErrorCode
	}{
		{"outside the pattern", "x", "sample.maker", api.ErrorCodeInvalidHandle},
		{"only an @", "instagram", " @ ", api.ErrorCodeInvalidHandle},
		{"with a slash", "patreon", "a/b", api.ErrorCodeInvalidHandle},
		{"parent path segment", "instagram", "..", api.ErrorCodeInvalidHandle},
		{"video ID", "vimeo", "123456", api.ErrorCodeInvalidHandle},
		{"platform without a template", "discord", "samplemaker", api.ErrorCodeURLRequired},
		{"unknown platform", "myspace", "samplemaker", api.ErrorCodeInvalidRequest},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := link.BuildTarget(testCase.platform, &testCase.input, nil)

			assert.True(t, apperror.HasCode(err, testCase.expectedCode), "actual error: %v", err)
		})
	}
}

func TestBuildTargetNormalizesURL(t *testing.T) {
	longestURL := "https://example.com/" + strings.Repeat("é", 2028)
	for _, testCase := range []struct{ name, platform, input, expectedURL string }{
		{"http", "website", "http://example.com/a?b=1#c", "https://example.com/a?b=1#c"},
		{"missing scheme", "website", "example.com/shop", "https://example.com/shop"},
		{"missing scheme with a port", "custom", "example.com:8443/a", "https://example.com:8443/a"},
		{"uppercase scheme and host", "custom", "HTTP://Example.COM/Path", "https://example.com/Path"},
		{"internationalized host", "website", "bücher.example/ä", "https://xn--bcher-kva.example/ä"},
		{"underscore in the host", "website", "my_studio.example.com", "https://my_studio.example.com"},
		{"label that ends in a hyphen", "website", "name-.example.com", "https://name-.example.com"},
		{"double hyphen in the host", "website", "v2--site.example.com", "https://v2--site.example.com"},
		{"space", "custom", "example.com/rate card.pdf", "https://example.com/rate%20card.pdf"},
		{"percent signs", "custom", "example.com/100%?a=%20", "https://example.com/100%?a=%20"},
		{"maximum length", "custom", longestURL, longestURL},
		{"subdomain of a platform host", "tiktok", "https://vm.tiktok.com/ZMabc123/", "https://vm.tiktok.com/ZMabc123/"},
		{"fragment", "signal", "https://signal.me/#p/+12025550123", "https://signal.me/#p/+12025550123"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := link.BuildTarget(testCase.platform, nil, &testCase.input)

			require.NoError(t, err)
			assert.Equal(t, link.Target{URL: testCase.expectedURL}, actual)
		})
	}
}

func TestBuildTargetRejectsURL(t *testing.T) {
	for _, testCase := range []struct {
		name, platform, input string
		expectedCode          api.ErrorCode
	}{
		{"empty", "custom", "", api.ErrorCodeInvalidURL},
		{"script scheme", "custom", "javascript:void(0)", api.ErrorCodeInvalidURL},
		{"mail scheme", "custom", "mailto:maya@example.com", api.ErrorCodeInvalidURL},
		{"dotted app scheme", "custom", "com.example.app://open", api.ErrorCodeInvalidURL},
		{"user and password", "custom", "https://user:secret@example.com/", api.ErrorCodeInvalidURL},
		{"user", "instagram", "https://example.com@www.instagram.com/", api.ErrorCodeInvalidURL},
		{"backslash in the host", "instagram", `https://example.com\.instagram.com/`, api.ErrorCodeInvalidURL},
		{"fullwidth slash in the host", "instagram", "https://example.com／.instagram.com/", api.ErrorCodeInvalidURL},
		{"host without a dot", "website", "https://localhost./", api.ErrorCodeInvalidURL},
		{"empty label", "website", "https://example..com", api.ErrorCodeInvalidURL},
		{"line break", "website", "https://example.com/a\nb", api.ErrorCodeInvalidURL},
		{"platform host as a prefix", "instagram", "https://instagram.com.example.com/a", api.ErrorCodeHostMismatch},
		{"platform host as a partial label", "x", "https://netflix.com/a", api.ErrorCodeHostMismatch},
		{"2,049 characters", "custom", "https://example.com/" + strings.Repeat("a", 2029), api.ErrorCodeURLTooLong},
		{"2,049 characters with the scheme", "custom", "example.com/" + strings.Repeat("a", 2029), api.ErrorCodeURLTooLong},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := link.BuildTarget(testCase.platform, nil, &testCase.input)

			assert.True(t, apperror.HasCode(err, testCase.expectedCode), "actual error: %v", err)
		})
	}
}

func TestBuildTargetRequiresExactlyOneOfHandleAndURL(t *testing.T) {
	_, neitherErr := link.BuildTarget("x", nil, nil)
	_, bothErr := link.BuildTarget("x", new("sample"), new("x.com/other"))

	assert.True(t, apperror.HasCode(neitherErr, api.ErrorCodeInvalidRequest))
	assert.True(t, apperror.HasCode(bothErr, api.ErrorCodeInvalidRequest))
}

func FuzzBuildTargetKeepsURLOnThePlatformHost(f *testing.F) {
	f.Add("https://www.github.com/sample?tab=stars#top")
	f.Add("ＧitHub。com:443/a b")
	f.Fuzz(func(t *testing.T, input string) {
		if target, err := link.BuildTarget("github", nil, &input); err == nil {
			assert.Regexp(t, `^https://([a-z0-9-]+\.)*github\.com(:\d+)?([/?#]\S*)?$`, target.URL)
		}
	})
}

func FuzzBuildTargetAcceptsItsOwnURL(f *testing.F) {
	f.Add("http://bücher.example./ä b")
	f.Fuzz(func(t *testing.T, input string) {
		// Request validation rejects invalid UTF-8 before BuildTarget runs.
		if expected, err := link.BuildTarget("custom", nil, &input); err == nil && utf8.ValidString(input) {
			actual, err := link.BuildTarget("custom", nil, &expected.URL)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		}
	})
}

func FuzzBuildTargetKeepsHandleInOnePathSegment(f *testing.F) {
	f.Add("@sample%2F..")
	f.Fuzz(func(t *testing.T, input string) {
		if target, err := link.BuildTarget("patreon", &input, nil); err == nil {
			parsed, err := url.Parse(target.URL)
			require.NoError(t, err)
			assert.Equal(t, []string{"patreon.com", *target.Handle}, strings.Split(parsed.Host+parsed.Path, "/"))
		}
	})
}
