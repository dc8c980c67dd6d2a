package photo_test

import (
	"io/fs"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/photo"
)

func TestRemoveAllOfOwnerKeepsOnlyOtherOwnersFiles(t *testing.T) {
	directory := t.TempDir()
	store, err := photo.OpenStore(directory)
	require.NoError(t, err)
	savePhoto := func(ownerID uuid.UUID) string {
		fileName, err := store.SaveForOwner(ownerID, []byte("content"))
		require.NoError(t, err)
		return fileName
	}
	ownerID := uuid.New()
	savePhoto(ownerID)
	savePhoto(ownerID)
	expected := []string{savePhoto(uuid.New())}

	require.NoError(t, store.RemoveAllOfOwner(ownerID))

	actual, err := fs.Glob(os.DirFS(directory), "*")
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
