package httpapi

import "context"

func (h *handler) SearchPlaces(ctx context.Context, request SearchPlacesRequestObject) (SearchPlacesResponseObject, error) {
	results, err := h.Place.SearchPlaces(ctx, getUserID(ctx), request.Params.Q)
	return SearchPlaces200JSONResponse(results), err
}

func (h *handler) ListPlaces(ctx context.Context, request ListPlacesRequestObject) (ListPlacesResponseObject, error) {
	page, err := h.Place.ListPlaces(ctx, getUserID(ctx), request.Params)
	return ListPlaces200JSONResponse(page), err
}

func (h *handler) CreatePlace(ctx context.Context, request CreatePlaceRequestObject) (CreatePlaceResponseObject, error) {
	place, err := h.Place.CreatePlace(ctx, getUserID(ctx), *request.Body)
	return CreatePlace201JSONResponse(place), err
}

func (h *handler) RenamePlace(ctx context.Context, request RenamePlaceRequestObject) (RenamePlaceResponseObject, error) {
	place, err := h.Place.RenamePlace(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return RenamePlace200JSONResponse(place), err
}

func (h *handler) DeletePlace(ctx context.Context, request DeletePlaceRequestObject) (DeletePlaceResponseObject, error) {
	return DeletePlace204Response{}, h.Place.DeletePlace(ctx, getUserID(ctx), request.ID)
}
