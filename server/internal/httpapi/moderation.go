package httpapi

import "context"

func (h *handler) ListBlocks(ctx context.Context, request ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	page, err := h.Moderation.ListBlocks(ctx, getUserID(ctx), request.Params)
	return ListBlocks200JSONResponse(page), err
}

func (h *handler) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Moderation.BlockUser(ctx, getUserID(ctx), request.ShortID)
}

func (h *handler) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getUserID(ctx), request.ShortID)
}

func (h *handler) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	return CreateReport204Response{}, h.Moderation.CreateReport(ctx, getUserID(ctx), *request.Body)
}
