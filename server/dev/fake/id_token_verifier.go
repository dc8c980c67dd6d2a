// Package fake holds the external systems that the development server and the tests use.
package fake

import (
	"context"
	"regexp"

	"octavo/server/internal/auth"
)

var idTokenPattern = regexp.MustCompile(`^dev:(\S{1,255})$`)

// IDTokenVerifier accepts the ID token "dev:<subject>".
type IDTokenVerifier struct{}

// VerifyIDToken returns the subject with the verified address <subject>@example.com.
func (IDTokenVerifier) VerifyIDToken(_ context.Context, idToken string) (auth.Identity, error) {
	match := idTokenPattern.FindStringSubmatch(idToken)
	if match == nil {
		return auth.Identity{}, auth.ErrInvalidIDToken
	}
	return auth.Identity{Subject: match[1], Email: new(match[1] + "@example.com")}, nil
}
