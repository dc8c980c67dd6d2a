// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

const (
	// A running job holds two connections.
	minDatabasePoolSize = 2

	minJWTSecretLength             = 32
	minJWTSecretDistinctCharacters = 10
)

// Config holds the settings that every entry point needs.
type Config struct {
	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	ListenAddress    string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PhotoDirectory   string     `env:"PHOTO_DIRECTORY,notEmpty"`
	JWTSecret        string     `env:"JWT_SECRET,notEmpty"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	RateLimits     RateLimits
}

// RateLimits holds the request limits, which each server process counts separately.
type RateLimits struct {
	// RequestsPerMinute limits all authenticated requests of one account.
	RequestsPerMinute int `env:"REQUESTS_PER_MINUTE" envDefault:"600"`
	// SignInsPerMinute limits one client address, which a whole conference can share.
	SignInsPerMinute int `env:"SIGN_INS_PER_MINUTE" envDefault:"2000"`
	// FailedLookupsPerMinute limits one account's requests for unavailable short IDs.
	FailedLookupsPerMinute int `env:"FAILED_LOOKUPS_PER_MINUTE" envDefault:"20"`
}

// Production adds the settings of the real external systems.
type Production struct {
	Config
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS,notEmpty"`
	SMTP            SMTP     `envPrefix:"SMTP_"`
}

// SMTP holds the mail server's address and credentials, and the sender address.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Load parses and validates a Config or a Production from variables.
func Load[Settings interface{ validate() error }](variables map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
	if err != nil {
		return settings, fmt.Errorf("load configuration: %w", err)
	}
	return settings, settings.validate()
}

func (c Config) validate() error {
	distinctCharacters := map[rune]bool{}
	for _, character := range c.JWTSecret {
		distinctCharacters[character] = true
	}
	if len(c.JWTSecret) < minJWTSecretLength || len(distinctCharacters) < minJWTSecretDistinctCharacters {
		return fmt.Errorf("JWT_SECRET must have at least %d random characters; generate it with `openssl rand -base64 48`",
			minJWTSecretLength)
	}
	if c.DatabasePoolSize < minDatabasePoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE must be at least %d, but is %d", minDatabasePoolSize, c.DatabasePoolSize)
	}
	for name, value := range map[string]int{
		"REQUESTS_PER_MINUTE":       c.RateLimits.RequestsPerMinute,
		"SIGN_INS_PER_MINUTE":       c.RateLimits.SignInsPerMinute,
		"FAILED_LOOKUPS_PER_MINUTE": c.RateLimits.FailedLookupsPerMinute,
	} {
		if value < 1 {
			return fmt.Errorf("%s must be at least 1, but is %d", name, value)
		}
	}
	return nil
}
