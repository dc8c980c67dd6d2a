package httpapi

import "context"

func (h *handler) GetLinkLibrary(ctx context.Context, _ GetLinkLibraryRequestObject) (GetLinkLibraryResponseObject, error) {
	library, err := h.Link.GetLibrary(ctx, getUserID(ctx))
	return GetLinkLibrary200JSONResponse(library), err
}

func (h *handler) CreateLink(ctx context.Context, request CreateLinkRequestObject) (CreateLinkResponseObject, error) {
	link, err := h.Link.CreateLink(ctx, getUserID(ctx), *request.Body)
	return CreateLink201JSONResponse(link), err
}

func (h *handler) CreateLinks(ctx context.Context, request CreateLinksRequestObject) (CreateLinksResponseObject, error) {
	library, err := h.Link.CreateLinks(ctx, getUserID(ctx), request.Body.Links)
	return CreateLinks201JSONResponse(library), err
}

func (h *handler) UpdateLink(ctx context.Context, request UpdateLinkRequestObject) (UpdateLinkResponseObject, error) {
	link, err := h.Link.UpdateLink(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateLink200JSONResponse(link), err
}

func (h *handler) UpdateLinks(ctx context.Context, request UpdateLinksRequestObject) (UpdateLinksResponseObject, error) {
	library, err := h.Link.UpdateLinks(ctx, getUserID(ctx), *request.Body)
	return UpdateLinks200JSONResponse(library), err
}

func (h *handler) DeleteLink(ctx context.Context, request DeleteLinkRequestObject) (DeleteLinkResponseObject, error) {
	return DeleteLink204Response{}, h.Link.DeleteLinks(ctx, getUserID(ctx), request.ID)
}

func (h *handler) DeleteLinks(ctx context.Context, request DeleteLinksRequestObject) (DeleteLinksResponseObject, error) {
	return DeleteLinks204Response{}, h.Link.DeleteLinks(ctx, getUserID(ctx), request.Body.Ids...)
}

func (h *handler) ReorderLinks(ctx context.Context, request ReorderLinksRequestObject) (ReorderLinksResponseObject, error) {
	library, err := h.Link.ReorderLinks(ctx, getUserID(ctx), *request.Body)
	return ReorderLinks200JSONResponse(library), err
}

func (h *handler) RecordLinkTap(ctx context.Context, request RecordLinkTapRequestObject) (RecordLinkTapResponseObject, error) {
	return RecordLinkTap204Response{}, h.Link.RecordTap(ctx, getUserID(ctx), request.ID)
}

func (h *handler) CreateLinkGroup(ctx context.Context, request CreateLinkGroupRequestObject) (CreateLinkGroupResponseObject, error) {
	group, err := h.Link.CreateGroup(ctx, getUserID(ctx), *request.Body)
	return CreateLinkGroup201JSONResponse(group), err
}

func (h *handler) RenameLinkGroup(ctx context.Context, request RenameLinkGroupRequestObject) (RenameLinkGroupResponseObject, error) {
	group, err := h.Link.RenameGroup(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return RenameLinkGroup200JSONResponse(group), err
}

func (h *handler) DeleteLinkGroup(ctx context.Context, request DeleteLinkGroupRequestObject) (DeleteLinkGroupResponseObject, error) {
	return DeleteLinkGroup204Response{}, h.Link.DeleteGroup(ctx, getUserID(ctx), request.ID)
}
