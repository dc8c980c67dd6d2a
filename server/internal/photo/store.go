// Package photo converts uploaded profile photos and stores them in a directory.
package photo

import (
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
)

// URLPrefix is the path under which the API serves photos.
const URLPrefix = "/photos/"

// Store keeps photo files in one directory, which several servers may share. Its methods take
// file names from users.photo_file_name, never from a request.
type Store struct {
	directory string
}

// OpenStore creates directory if it is missing, and checks that it is writable.
func OpenStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	store := &Store{directory: directory}
	fileName, err := store.SaveForOwner(uuid.Nil, nil)
	if err != nil {
		return nil, fmt.Errorf("PHOTO_DIRECTORY is not writable: %w", err)
	}
	return store, store.Remove(fileName)
}

// BuildURL returns the photoUrl for fileName, or nil for a user without a photo.
func BuildURL(fileName *string) *string {
	if fileName == nil {
		return nil
	}
	return new(URLPrefix + *fileName)
}

// SaveForOwner writes content to disk under a new unguessable file name, and returns that name.
func (s *Store) SaveForOwner(ownerID uuid.UUID, content []byte) (string, error) {
	fileName := buildOwnerPrefix(ownerID) + rand.Text() + ".jpg"
	file, err := os.OpenFile(filepath.Join(s.directory, fileName), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return "", fmt.Errorf("create photo: %w", err)
	}
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return "", errors.Join(fmt.Errorf("write photo: %w", err), s.Remove(fileName))
	}
	return fileName, nil
}

// Read returns the content of the file.
func (s *Store) Read(fileName string) ([]byte, error) {
	content, err := os.ReadFile(filepath.Join(s.directory, fileName))
	if err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}
	return content, nil
}

// Remove deletes the file. A missing file is not an error, so the call can be repeated.
func (s *Store) Remove(fileName string) error {
	if err := os.Remove(filepath.Join(s.directory, fileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove photo: %w", err)
	}
	return nil
}

// RemoveAllOfOwner deletes every file of ownerID, including one that an interrupted upload left
// without a reference in the database.
func (s *Store) RemoveAllOfOwner(ownerID uuid.UUID) error {
	entries, err := os.ReadDir(s.directory)
	prefix := buildOwnerPrefix(ownerID)
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), prefix) {
			err = errors.Join(err, s.Remove(entry.Name()))
		}
	}
	return err
}

// buildOwnerPrefix hashes ownerID, because other users see the file name.
func buildOwnerPrefix(ownerID uuid.UUID) string {
	return fmt.Sprintf("%.12x-", sha256.Sum256(ownerID[:]))
}
