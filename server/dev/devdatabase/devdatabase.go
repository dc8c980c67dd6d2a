// Package devdatabase creates and drops the databases of the development server, the tests and the
// benchmark.
package devdatabase

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://postgres@127.0.0.1:5432/octavo_dev?sslmode=disable"

// Cluster is the PostgreSQL server that DATABASE_URL names.
type Cluster struct {
	address url.URL
}

// GetCluster parses DATABASE_URL, which defaults to a local server.
func GetCluster() (Cluster, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") || len(address.Path) < 2 {
		return Cluster{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	return Cluster{address: *address}, nil
}

// GetDatabaseName returns the database name in DATABASE_URL.
func (c Cluster) GetDatabaseName() string {
	return strings.TrimPrefix(c.address.Path, "/")
}

// BuildURL returns the URL of the database with name.
func (c Cluster) BuildURL(name string) string {
	c.address.Path = "/" + name
	return c.address.String()
}

// WithConnection calls callback with a connection to the maintenance database.
func (c Cluster) WithConnection(ctx context.Context, callback func(connection *pgx.Conn) error) error {
	connection, err := pgx.Connect(ctx, c.BuildURL("postgres"))
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s; start it, or set DATABASE_URL\ncause: %w",
			c.address.Redacted(), err)
	}
	return errors.Join(callback(connection), connection.Close(ctx))
}

// HasDatabase reports whether the database with name exists.
func (c Cluster) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := c.WithConnection(ctx, func(connection *pgx.Conn) error {
		return connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	})
	return exists, err
}

// CreateIfMissing creates an empty UTF-8 database unless one with name exists.
func (c Cluster) CreateIfMissing(ctx context.Context, name string) error {
	if exists, err := c.HasDatabase(ctx, name); err != nil || exists {
		return err
	}
	return c.execStatement(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE template0 ENCODING 'UTF8'")
}

// CopyDatabase creates the database with name as a copy of templateName.
func (c Cluster) CopyDatabase(ctx context.Context, templateName, name string) error {
	return c.execStatement(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName))
}

// RenameDatabase renames a database that has no connections.
func (c Cluster) RenameDatabase(ctx context.Context, name, newName string) error {
	return c.execStatement(ctx, "ALTER DATABASE "+quoteName(name)+" RENAME TO "+quoteName(newName))
}

// DropDatabase disconnects and drops the database with name, if it exists.
func (c Cluster) DropDatabase(ctx context.Context, name string) error {
	return c.execStatement(ctx, "DROP DATABASE IF EXISTS "+quoteName(name)+" WITH (FORCE)")
}

func (c Cluster) execStatement(ctx context.Context, statement string) error {
	return c.WithConnection(ctx, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
		return nil
	})
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
