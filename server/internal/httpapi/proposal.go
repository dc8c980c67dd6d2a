package httpapi

import "context"

func (h *handler) ListProposals(ctx context.Context, request ListProposalsRequestObject) (ListProposalsResponseObject, error) {
	page, err := h.Proposal.ListProposals(ctx, getUserID(ctx), request.Params)
	return ListProposals200JSONResponse(page), err
}

func (h *handler) CreateProposal(ctx context.Context, request CreateProposalRequestObject) (CreateProposalResponseObject, error) {
	proposal, err := h.Proposal.CreateProposal(ctx, getUserID(ctx), *request.Body)
	return CreateProposal201JSONResponse(proposal), err
}

func (h *handler) GetProposal(ctx context.Context, request GetProposalRequestObject) (GetProposalResponseObject, error) {
	proposal, err := h.Proposal.GetProposal(ctx, getUserID(ctx), request.ID)
	return GetProposal200JSONResponse(proposal), err
}

func (h *handler) UpdateProposal(ctx context.Context, request UpdateProposalRequestObject) (UpdateProposalResponseObject, error) {
	proposal, err := h.Proposal.UpdateProposal(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateProposal200JSONResponse(proposal), err
}
