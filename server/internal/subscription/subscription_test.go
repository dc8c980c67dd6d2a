package subscription_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/subscription"
	"octavo/server/internal/testserver"
)

const day = 24 * time.Hour

type expiredReceiptVerifier struct{}

func (expiredReceiptVerifier) VerifyReceipt(context.Context, string) (subscription.Transaction, error) {
	return subscription.Transaction{ID: "expired", ExpiresAt: testserver.StartTime}, nil
}

func withVerifier(verifier subscription.ReceiptVerifier) testserver.Option {
	return func(setup *testserver.Setup) { setup.ReceiptVerifier = verifier }
}

func postReceipt(client testserver.Client, receipt string) testserver.Response {
	return client.Post("/subscription/receipts", api.ReceiptSubmission{Receipt: receipt})
}

func submitReceipt(client testserver.Client, receipt string) api.User {
	return testserver.Decode[api.User](postReceipt(client, receipt), http.StatusOK)
}

func getUser(user testserver.User) api.User {
	return testserver.Decode[api.User](user.Get("/me"), http.StatusOK)
}

func listUserNames(t *testing.T, server *testserver.Server, condition string) []string {
	t.Helper()
	var names []string
	require.NoError(t, server.DB.Table("users").Where(condition).Pluck("display_name", &names).Error)
	return names
}

func TestVerifiedReceiptGrantsProUntilItExpires(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	actual := submitReceipt(user.Client, "dev:1")

	assert.Equal(t, api.PlanPro, actual.Plan)
	assert.Equal(t, new(testserver.StartTime.Add(30*day)), actual.ProUntil)
}

func TestRenewedReceiptExtendsPro(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	submitReceipt(user.Client, "dev:1")
	server.Clock.Advance(29 * day)

	assert.Equal(t, new(testserver.StartTime.Add(59*day)), submitReceipt(user.Client, "dev:1").ProUntil)
}

func TestRepeatedReceiptChangesNothing(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	submitReceipt(user.Client, "dev:1")

	server.AssertUnchanged(func() { submitReceipt(user.Client, "dev:1") })
}

func TestInvalidReceiptChangesNothing(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	server.AssertUnchanged(func() { postReceipt(user.Client, "unsigned").RequireError(api.ErrorCodeInvalidReceipt) })
}

func TestUnavailableVerifierNeverGrantsPro(t *testing.T) {
	server := testserver.New(t, withVerifier(subscription.UnavailableVerifier{}))
	user := server.CreateUser("Maya")

	server.AssertUnchanged(func() { postReceipt(user.Client, "dev:1").RequireError(api.ErrorCodeBillingUnavailable) })
}

func TestExpiredReceiptDoesNotGrantPro(t *testing.T) {
	user := testserver.New(t, withVerifier(expiredReceiptVerifier{})).CreateUser("Maya")

	assert.Equal(t, api.PlanFree, submitReceipt(user.Client, "expired").Plan)
}

func TestExpiredReceiptDoesNotEndAnotherSubscription(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	submitReceipt(user.Client, "dev:1")
	replicaClient := server.StartReplica(withVerifier(expiredReceiptVerifier{})).NewClient(user.Token)

	assert.Equal(t, api.PlanPro, submitReceipt(replicaClient, "expired").Plan)
}

func TestRestoringOnAnotherAccountMovesPro(t *testing.T) {
	server := testserver.New(t)
	first, second := server.CreateUser("First"), server.CreateUser("Second")
	submitReceipt(first.Client, "dev:1")

	submitReceipt(second.Client, "dev:1")

	assert.Equal(t, []api.Plan{api.PlanFree, api.PlanPro}, []api.Plan{getUser(first).Plan, getUser(second).Plan})
}

func TestReceiptOfADeletedAccountCanBeRestored(t *testing.T) {
	server := testserver.New(t)
	deleted := server.CreateUser("Deleted")
	submitReceipt(deleted.Client, "dev:1")
	server.SoftDelete(deleted)

	submitReceipt(server.CreateUser("New").Client, "dev:1")

	assert.Equal(t, []string{"New"}, listUserNames(t, server, "plan = 'pro'"))
}

func TestConcurrentSubmissionsLeaveOneAccountPro(t *testing.T) {
	server := testserver.New(t)
	var users []testserver.User
	for range 8 {
		users = append(users, server.CreateUser("Subscriber"))
	}

	responses := testserver.RunConcurrently(24, func(index int) testserver.Response { return postReceipt(users[index%8].Client, "dev:1") })

	assert.Equal(t, map[int]int{http.StatusOK: 24}, testserver.CountStatuses(responses))
	assert.Len(t, listUserNames(t, server, "pro_until IS NOT NULL"), 1)
}

func TestSettingsCannotGrantPro(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	server.AssertUnchanged(func() {
		user.Patch("/me/settings", map[string]any{"plan": "pro", "proUntil": "2030-01-01T00:00:00Z"}).RequireError(api.ErrorCodeInvalidRequest)
	})
}

func TestExpireSubscriptionsDowngradesOnlyExpiredUsers(t *testing.T) {
	server := testserver.New(t)
	submitReceipt(server.CreateUser("Expired").Client, "dev:1")
	server.Clock.Advance(time.Second)
	submitReceipt(server.CreateUser("Active").Client, "dev:2")
	server.Clock.Set(testserver.StartTime.Add(30 * day))

	require.NoError(t, server.App.Services.Subscription.ExpireSubscriptions(t.Context()))

	assert.Equal(t, []string{"Active"}, listUserNames(t, server, "plan = 'pro'"))
}

func TestExpireSubscriptionsKeepsLinksAboveTheFreeLimit(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	submitReceipt(user.Client, "dev:1")
	for range 12 {
		server.InsertLink(user, true)
	}
	server.Clock.Advance(30 * day)

	require.NoError(t, server.App.Services.Subscription.ExpireSubscriptions(t.Context()))

	assert.Len(t, testserver.Decode[api.Profile](server.CreateUser("Viewer").Get("/p/"+user.ShortID), http.StatusOK).Links, 12)
}
