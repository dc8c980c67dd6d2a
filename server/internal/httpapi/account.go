package httpapi

import "context"

func (h *handler) ExportAccount(ctx context.Context, _ ExportAccountRequestObject) (ExportAccountResponseObject, error) {
	export, err := h.Export.ExportAccount(ctx, getUserID(ctx))
	return ExportAccount200JSONResponse(export), err
}

func (h *handler) GetDeletionPreview(ctx context.Context, _ GetDeletionPreviewRequestObject) (GetDeletionPreviewResponseObject, error) {
	preview, err := h.Account.GetDeletionPreview(ctx, getUserID(ctx))
	return GetDeletionPreview200JSONResponse(preview), err
}

func (h *handler) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	result, err := h.Account.DeleteAccount(ctx, getUserID(ctx), *request.Body)
	return DeleteAccount200JSONResponse(result), err
}
