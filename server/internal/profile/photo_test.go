package profile_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func uploadPhoto(t *testing.T, user testserver.User) (photoURL string) {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 16))))
	return *decodeUser(user.UploadPhoto(content.Bytes())).PhotoURL
}

func TestUploadedPhotoIsServedAsJPEGWithoutToken(t *testing.T) {
	server := testserver.New(t)
	photoURL := uploadPhoto(t, server.CreateUser("Maya"))

	response := server.NewClient("").Get(photoURL).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestReplacedPhotoIsRemoved(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	previousURL := uploadPhoto(t, user)

	currentURL := uploadPhoto(t, user)

	user.Get(previousURL).RequireError(api.ErrorCodeNotFound)
	assert.Equal(t, []string{path.Base(currentURL)}, server.ListPhotoFiles())
}

func TestConcurrentUploadsLeaveOnlyTheCurrentFile(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	testserver.RunConcurrently(6, func(int) string { return uploadPhoto(t, user) })

	assert.Equal(t, []string{path.Base(*decodeUser(user.Get("/me")).PhotoURL)}, server.ListPhotoFiles())
}

func TestDeletePhotoRemovesTheFile(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	uploadPhoto(t, user)

	assert.Nil(t, decodeUser(user.Delete("/me/photo")).PhotoURL)
	assert.Empty(t, server.ListPhotoFiles())
}

func TestPhotoOfSuspendedUserIsNotServed(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	photoURL := uploadPhoto(t, user)

	server.Suspend(user)

	server.NewClient("").Get(photoURL).RequireError(api.ErrorCodeNotFound)
}

func TestRefusedUploadKeepsThePreviousPhoto(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	uploadPhoto(t, user)

	server.AssertUnchanged(func() {
		user.UploadPhoto([]byte("not an image")).RequireError(api.ErrorCodePhotoInvalid)
		user.Put("/me/photo", map[string]string{"photo": "text"}).RequireError(api.ErrorCodePhotoInvalid)
		user.UploadPhoto(make([]byte, 8<<20+1)).RequireError(api.ErrorCodePhotoTooLarge)
	})
}
