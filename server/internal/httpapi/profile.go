package httpapi

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v3"

	"octavo/server/internal/photo"
)

func (h *handler) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Profile.GetCurrentUser(ctx, getUserID(ctx))
	return GetCurrentUser200JSONResponse(user), err
}

func (h *handler) GetSummary(ctx context.Context, _ GetSummaryRequestObject) (GetSummaryResponseObject, error) {
	summary, err := h.Profile.GetSummary(ctx, getUserID(ctx))
	return GetSummary200JSONResponse(summary), err
}

func (h *handler) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	user, err := h.Profile.UpdateProfile(ctx, getUserID(ctx), *request.Body)
	return UpdateProfile200JSONResponse(user), err
}

func (h *handler) UpdateSettings(ctx context.Context, request UpdateSettingsRequestObject) (UpdateSettingsResponseObject, error) {
	user, err := h.Profile.UpdateSettings(ctx, getUserID(ctx), *request.Body)
	return UpdateSettings200JSONResponse(user), err
}

func (h *handler) GetProfile(ctx context.Context, request GetProfileRequestObject) (GetProfileResponseObject, error) {
	profile, err := h.Profile.GetProfile(ctx, getUserID(ctx), request.ShortID)
	return encodedProfileResponse(profile), err
}

// encodedProfileResponse is a GetProfile200JSONResponse that is already JSON.
type encodedProfileResponse []byte

func (response encodedProfileResponse) VisitGetProfileResponse(c fiber.Ctx) error {
	return c.Type("json").Send(response)
}

func (h *handler) DeletePhoto(ctx context.Context, _ DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	user, err := h.Profile.DeletePhoto(ctx, getUserID(ctx))
	return DeletePhoto200JSONResponse(user), err
}

func (h *handler) uploadPhoto(c fiber.Ctx) error {
	header, err := c.FormFile("photo")
	if err != nil {
		return photo.ErrInvalid
	}
	upload, err := header.Open()
	if err != nil {
		return fmt.Errorf("open uploaded photo: %w", err)
	}
	defer upload.Close()
	user, err := h.Profile.ReplacePhoto(c.Context(), getUserID(c.Context()), upload)
	if err != nil {
		return err
	}
	return c.JSON(user)
}

func (h *handler) getPhoto(c fiber.Ctx) error {
	content, err := h.Profile.GetPhoto(c.Context(), c.Params("fileName"))
	if err != nil {
		return err
	}
	// "private" stops a shared cache from serving a photo after it is replaced or deleted.
	c.Set(fiber.HeaderCacheControl, "private, max-age=86400, immutable")
	return c.Type("jpg").Send(content)
}
