package testserver

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/dev/devdatabase"
	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/migrations"
)

// getTemplateName returns a migrated database, which test runs share until a migration changes.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	cluster, err := devdatabase.GetCluster()
	if err != nil {
		return "", err
	}
	checksum, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "octavo_template_" + checksum
	return name, cluster.WithConnection(ctx, func(connection *pgx.Conn) error {
		// The lock serializes the test processes of different packages, and ends with the connection.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		if exists, err := cluster.HasDatabase(ctx, name); err != nil || exists {
			return err
		}
		return createTemplate(ctx, cluster, name)
	})
})

// createDatabase copies the template and returns the URL of the copy.
func createDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	if err != nil {
		t.Fatal(err)
	}
	cluster, err := devdatabase.GetCluster()
	require.NoError(t, err)
	name := "octavo_test_" + strings.ToLower(rand.Text())
	require.NoError(t, cluster.CopyDatabase(t.Context(), templateName, name))
	t.Cleanup(func() { assert.NoError(t, cluster.DropDatabase(context.Background(), name)) })
	return cluster.BuildURL(name)
}

// createTemplate renames the database last, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, cluster devdatabase.Cluster, name string) error {
	pendingName := name + "_pending"
	if err := cluster.CreateIfMissing(ctx, pendingName); err != nil {
		return err
	}
	db, err := database.Open(ctx, cluster.BuildURL(pendingName), 2, clock.System{})
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return cluster.RenameDatabase(ctx, pendingName, name)
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:6]), nil
}
