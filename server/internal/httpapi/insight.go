package httpapi

import "context"

func (h *handler) GetInsights(ctx context.Context, request GetInsightsRequestObject) (GetInsightsResponseObject, error) {
	insights, err := h.Insight.GetInsights(ctx, getUserID(ctx), request.Params)
	return GetInsights200JSONResponse(insights), err
}
