package httpapi_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func allowTwoFailedLookups(setup *testserver.Setup) { setup.RateLimits.FailedLookupsPerMinute = 2 }

func allowOneRequest(setup *testserver.Setup) { setup.RateLimits.RequestsPerMinute = 1 }

func allowOneSignIn(setup *testserver.Setup) { setup.RateLimits.SignInsPerMinute = 1 }

func trustLoopbackProxy(setup *testserver.Setup) { setup.TrustedProxies = []string{"127.0.0.1"} }

func signInForwarded(server *testserver.Server, forwardedFor string) testserver.Response {
	client := server.NewClient("")
	client.Header = http.Header{"X-Forwarded-For": {forwardedFor}}
	return client.Post("/auth/google", api.GoogleSignIn{IDToken: "dev:maya"})
}

func TestRequestPastRateLimitReturns429WithRetryAfter(t *testing.T) {
	user := testserver.New(t, allowOneRequest).CreateUser("Maya")
	user.Get("/me").RequireStatus(http.StatusOK)

	response := user.Get("/me").RequireStatus(http.StatusTooManyRequests)

	response.RequireError(api.ErrorCodeRateLimited)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestRateLimitResetsEachMinute(t *testing.T) {
	server := testserver.New(t, allowOneRequest)
	user := server.CreateUser("Maya")
	user.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Minute)

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestRateLimitIsPerAccount(t *testing.T) {
	server := testserver.New(t, allowOneRequest)
	server.CreateUser("Maya").Get("/me").RequireStatus(http.StatusOK)

	server.CreateUser("Jonas").Get("/me").RequireStatus(http.StatusOK)
}

func TestFailedLookupsThrottleEveryRouteThatRevealsAnID(t *testing.T) {
	server := testserver.New(t, allowTwoFailedLookups)
	user, target := server.CreateUser("Jonas"), server.CreateUser("Maya")
	user.Get("/p/ZZZZZZZZ").RequireError(api.ErrorCodeProfileUnavailable)
	user.Put("/contacts/YYYYYYYY", api.ContactCreate{Source: api.ContactSourceID}).RequireError(api.ErrorCodeProfileUnavailable)

	user.Get("/p/" + target.ShortID).RequireError(api.ErrorCodeRateLimited)
	user.Put("/contacts/"+target.ShortID, api.ContactCreate{Source: api.ContactSourceID}).RequireError(api.ErrorCodeRateLimited)
	user.Post("/proposals", api.ProposalCreate{RecipientShortID: target.ShortID, Title: "Title", Body: "Body"}).
		RequireError(api.ErrorCodeRateLimited)
}

func TestSuccessfulLookupsAreNotThrottled(t *testing.T) {
	server := testserver.New(t, allowTwoFailedLookups)
	user, target := server.CreateUser("Jonas"), server.CreateUser("Maya")

	for range 5 {
		user.Get("/p/" + target.ShortID).RequireStatus(http.StatusOK)
	}
}

func TestBlocksAreThrottled(t *testing.T) {
	user := testserver.New(t, allowTwoFailedLookups).CreateUser("Jonas")
	user.Put("/blocks/XXXXXXXX", nil).RequireStatus(http.StatusNoContent)
	user.Put("/blocks/YYYYYYYY", nil).RequireStatus(http.StatusNoContent)

	user.Put("/blocks/ZZZZZZZZ", nil).RequireError(api.ErrorCodeRateLimited)
}

func Test500UsersCanSignInFromOneAddress(t *testing.T) {
	server := testserver.New(t)

	for index := range 500 {
		server.SignIn("attendee-" + strconv.Itoa(index))
	}

	assert.Equal(t, 500, server.CountRows("sessions"))
}

func TestSignInsAreLimitedPerAddress(t *testing.T) {
	server := testserver.New(t, allowOneSignIn)
	server.SignIn("maya")

	server.NewClient("").Post("/auth/google", api.GoogleSignIn{IDToken: "dev:jonas"}).RequireError(api.ErrorCodeRateLimited)
}

func TestClientsOfATrustedProxyHaveSeparateSignInLimits(t *testing.T) {
	server := testserver.New(t, allowOneSignIn, trustLoopbackProxy)
	signInForwarded(server, "192.0.2.1").RequireStatus(http.StatusOK)

	signInForwarded(server, "192.0.2.2").RequireStatus(http.StatusOK)
}

func TestAddressThatAClientSentToATrustedProxyIsIgnored(t *testing.T) {
	server := testserver.New(t, allowOneSignIn, trustLoopbackProxy)
	signInForwarded(server, "192.0.2.1").RequireStatus(http.StatusOK)

	signInForwarded(server, "192.0.2.2, 192.0.2.1").RequireError(api.ErrorCodeRateLimited)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := testserver.New(t, allowOneSignIn)
	signInForwarded(server, "192.0.2.1").RequireStatus(http.StatusOK)

	signInForwarded(server, "192.0.2.2").RequireError(api.ErrorCodeRateLimited)
}

func TestBodyOver16MBReturns413BeforeItIsSent(t *testing.T) {
	connection, err := net.Dial("tcp", testserver.New(t).Address)
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection, "PUT /me/photo HTTP/1.1\r\nHost: octavo\r\nContent-Length: %d\r\n\r\n", 16<<20+1)
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestJSONBodyOver1MBReturns413(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	user.Put("/me/profile", api.ProfileUpdate{DisplayName: strings.Repeat("a", 1<<20)}).
		RequireStatus(http.StatusRequestEntityTooLarge).RequireError(api.ErrorCodePayloadTooLarge)
}

func TestFormBodyIsRejected(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	user.SendBytes(http.MethodPatch, "/me/settings", "application/x-www-form-urlencoded", []byte("Discoverable=true")).
		RequireError(api.ErrorCodeInvalidRequest)
}
