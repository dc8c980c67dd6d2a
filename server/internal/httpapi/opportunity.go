package httpapi

import "context"

func (h *handler) ListOpportunities(ctx context.Context, request ListOpportunitiesRequestObject) (ListOpportunitiesResponseObject, error) {
	page, err := h.Opportunity.ListOpportunities(ctx, getUserID(ctx), request.Params)
	return ListOpportunities200JSONResponse(page), err
}

func (h *handler) ListOwnOpportunities(ctx context.Context, request ListOwnOpportunitiesRequestObject) (ListOwnOpportunitiesResponseObject, error) {
	page, err := h.Opportunity.ListOwnOpportunities(ctx, getUserID(ctx), request.Params)
	return ListOwnOpportunities200JSONResponse(page), err
}

func (h *handler) CreateOpportunity(ctx context.Context, request CreateOpportunityRequestObject) (CreateOpportunityResponseObject, error) {
	opportunity, err := h.Opportunity.CreateOpportunity(ctx, getUserID(ctx), *request.Body)
	return CreateOpportunity201JSONResponse(opportunity), err
}

func (h *handler) GetOpportunity(ctx context.Context, request GetOpportunityRequestObject) (GetOpportunityResponseObject, error) {
	opportunity, err := h.Opportunity.GetOpportunity(ctx, getUserID(ctx), request.ID)
	return GetOpportunity200JSONResponse(opportunity), err
}

func (h *handler) UpdateOpportunity(ctx context.Context, request UpdateOpportunityRequestObject) (UpdateOpportunityResponseObject, error) {
	opportunity, err := h.Opportunity.UpdateOpportunity(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateOpportunity200JSONResponse(opportunity), err
}

func (h *handler) ListApplications(ctx context.Context, request ListApplicationsRequestObject) (ListApplicationsResponseObject, error) {
	page, err := h.Opportunity.ListApplications(ctx, getUserID(ctx), request.ID, request.Params)
	return ListApplications200JSONResponse(page), err
}

func (h *handler) ListOwnApplications(ctx context.Context, request ListOwnApplicationsRequestObject) (ListOwnApplicationsResponseObject, error) {
	page, err := h.Opportunity.ListOwnApplications(ctx, getUserID(ctx), request.Params)
	return ListOwnApplications200JSONResponse(page), err
}

func (h *handler) CreateApplication(ctx context.Context, request CreateApplicationRequestObject) (CreateApplicationResponseObject, error) {
	application, err := h.Opportunity.CreateApplication(ctx, getUserID(ctx), request.ID, *request.Body)
	return CreateApplication201JSONResponse(application), err
}

func (h *handler) GetApplication(ctx context.Context, request GetApplicationRequestObject) (GetApplicationResponseObject, error) {
	application, err := h.Opportunity.GetApplication(ctx, getUserID(ctx), request.ID)
	return GetApplication200JSONResponse(application), err
}

func (h *handler) UpdateApplication(ctx context.Context, request UpdateApplicationRequestObject) (UpdateApplicationResponseObject, error) {
	return UpdateApplication204Response{}, h.Opportunity.UpdateApplication(ctx, getUserID(ctx), request.ID, *request.Body)
}

func (h *handler) DeclineRemainingApplications(ctx context.Context, request DeclineRemainingApplicationsRequestObject) (DeclineRemainingApplicationsResponseObject, error) {
	result, err := h.Opportunity.DeclineRemainingApplications(ctx, getUserID(ctx), request.ID, *request.Body)
	return DeclineRemainingApplications200JSONResponse(result), err
}
