package httpapi

import "context"

func (h *handler) SignInWithGoogle(ctx context.Context, request SignInWithGoogleRequestObject) (SignInWithGoogleResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, *request.Body)
	return SignInWithGoogle200JSONResponse(session), err
}

func (h *handler) RefreshSession(ctx context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, getCaller(ctx))
	return RefreshSession200JSONResponse(session), err
}

func (h *handler) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	return DeleteSession204Response{}, h.Auth.DeleteSession(ctx, getCaller(ctx).SessionID)
}
