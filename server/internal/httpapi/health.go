package httpapi

import "context"

func (h *handler) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness200JSONResponse{Status: "ok"}, nil
}

func (h *handler) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	return CheckReadiness200JSONResponse{Status: "ok"}, h.PingDatabase(ctx)
}
