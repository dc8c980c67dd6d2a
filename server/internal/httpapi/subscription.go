package httpapi

import "context"

func (h *handler) SubmitReceipt(ctx context.Context, request SubmitReceiptRequestObject) (SubmitReceiptResponseObject, error) {
	user, err := h.Subscription.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return SubmitReceipt200JSONResponse(user), err
}
