package httpapi

import "context"

func (h *handler) RegisterDeviceToken(ctx context.Context, request RegisterDeviceTokenRequestObject) (RegisterDeviceTokenResponseObject, error) {
	return RegisterDeviceToken204Response{}, h.Notification.RegisterDeviceToken(ctx, getCaller(ctx).SessionID, request.Body.Token)
}

func (h *handler) DeleteDeviceToken(ctx context.Context, _ DeleteDeviceTokenRequestObject) (DeleteDeviceTokenResponseObject, error) {
	return DeleteDeviceToken204Response{}, h.Notification.DeleteDeviceToken(ctx, getCaller(ctx).SessionID)
}
