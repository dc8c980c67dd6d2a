package profile

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/photo"
	"octavo/server/internal/text"
	"octavo/server/internal/visibility"
)

var errPhotoNotFound = apperror.New(api.ErrorCodeNotFound, "no profile has this photo")

// ReplacePhoto stores upload as the user's photo and removes the previous file.
func (s *Service) ReplacePhoto(ctx context.Context, userID uuid.UUID, upload io.Reader) (api.User, error) {
	content, err := photo.Convert(upload)
	if err != nil {
		return api.User{}, err
	}
	fileName, err := s.photos.SaveForOwner(userID, content)
	if err != nil {
		return api.User{}, err
	}
	return s.setPhotoFileName(ctx, userID, &fileName)
}

// DeletePhoto removes the user's photo, if any.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return s.setPhotoFileName(ctx, userID, nil)
}

// GetPhoto returns the JPEG with fileName while it is the current photo of an active user.
func (s *Service) GetPhoto(ctx context.Context, fileName string) ([]byte, error) {
	if !text.IsStorable(fileName) {
		return nil, errPhotoNotFound
	}
	var userCount int64
	err := s.db.WithContext(ctx).Model(&model.User{}).
		Where("photo_file_name = ?", fileName).Where(visibility.IsUserActive("users")).Count(&userCount).Error
	if err != nil {
		return nil, fmt.Errorf("find photo owner: %w", err)
	}
	if userCount == 0 {
		return nil, errPhotoNotFound
	}
	content, err := s.photos.Read(fileName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errPhotoNotFound
	}
	return content, err
}

// setPhotoFileName removes whichever file the user row no longer names: the previous one after
// success, or the new one after a failure.
func (s *Service) setPhotoFileName(ctx context.Context, userID uuid.UUID, fileName *string) (api.User, error) {
	var unusedFileName *string
	user, err := s.updateUser(ctx, userID, map[string]any{"photo_file_name": fileName},
		func(_ *gorm.DB, user model.User) error {
			unusedFileName = user.PhotoFileName
			return nil
		})
	if database.IsOutage(err) {
		// The commit may have succeeded, so either file can be the current one.
		return user, err
	}
	if err != nil {
		unusedFileName = fileName
	}
	if unusedFileName != nil {
		err = errors.Join(err, s.photos.Remove(*unusedFileName))
	}
	return user, err
}
