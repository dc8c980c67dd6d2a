package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

var errKeysUnavailable = apperror.New(api.ErrorCodeServiceUnavailable, "Google's signing keys could not be downloaded")

// GoogleVerifier checks ID tokens against Google's published keys.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewGoogleVerifier returns a verifier that accepts tokens issued to one of clientIDs, and
// downloads the keys through transport.
func NewGoogleVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*GoogleVerifier, error) {
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(&http.Client{Transport: keyTransport{transport}}))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyIDToken implements IDTokenVerifier.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (Identity, error) {
	// idtoken also accepts the ES256 tokens of Identity-Aware Proxy, which are not sign-ins.
	unverified, _, err := jwt.NewParser().ParseUnverified(idToken, jwt.MapClaims{})
	if err != nil || unverified.Method != jwt.SigningMethodRS256 {
		return Identity{}, ErrInvalidIDToken
	}
	// Validate checks the signature and expiry. It supports one audience and ignores the issuer.
	payload, err := v.validator.Validate(ctx, idToken, "")
	if errors.Is(err, errKeysUnavailable) {
		return Identity{}, err
	}
	if err != nil || payload.Subject == "" ||
		!slices.Contains(v.clientIDs, payload.Audience) || !slices.Contains(googleIssuers, payload.Issuer) {
		return Identity{}, ErrInvalidIDToken
	}
	identity := Identity{Subject: payload.Subject}
	if email, hasEmail := payload.Claims["email"].(string); hasEmail && payload.Claims["email_verified"] == true {
		identity.Email = &email
	}
	return identity, nil
}

// keyTransport marks a failed key download, which idtoken reports like an invalid token.
type keyTransport struct {
	base http.RoundTripper
}

func (t keyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errKeysUnavailable, err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, errors.Join(fmt.Errorf("%w: status %d", errKeysUnavailable, response.StatusCode), response.Body.Close())
	}
	return response, nil
}
