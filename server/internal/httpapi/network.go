package httpapi

import "context"

func (h *handler) SearchUsers(ctx context.Context, request SearchUsersRequestObject) (SearchUsersResponseObject, error) {
	page, err := h.Network.SearchUsers(ctx, getUserID(ctx), request.Params)
	return SearchUsers200JSONResponse(page), err
}

func (h *handler) ListContacts(ctx context.Context, request ListContactsRequestObject) (ListContactsResponseObject, error) {
	page, err := h.Network.ListContacts(ctx, getUserID(ctx), request.Params)
	return ListContacts200JSONResponse(page), err
}

func (h *handler) AddContact(ctx context.Context, request AddContactRequestObject) (AddContactResponseObject, error) {
	return AddContact204Response{}, h.Network.AddContact(ctx, getUserID(ctx), request.ShortID, request.Body.Source)
}

func (h *handler) RemoveContact(ctx context.Context, request RemoveContactRequestObject) (RemoveContactResponseObject, error) {
	return RemoveContact204Response{}, h.Network.RemoveContact(ctx, getUserID(ctx), request.ShortID)
}

func (h *handler) ListFeed(ctx context.Context, request ListFeedRequestObject) (ListFeedResponseObject, error) {
	page, err := h.Network.ListFeed(ctx, getUserID(ctx), request.Params)
	return ListFeed200JSONResponse(page), err
}

func (h *handler) ListAddedMe(ctx context.Context, request ListAddedMeRequestObject) (ListAddedMeResponseObject, error) {
	page, err := h.Network.ListAddedMe(ctx, getUserID(ctx), request.Params)
	return ListAddedMe200JSONResponse(page), err
}

func (h *handler) MarkAddedMeSeen(ctx context.Context, _ MarkAddedMeSeenRequestObject) (MarkAddedMeSeenResponseObject, error) {
	return MarkAddedMeSeen204Response{}, h.Network.MarkAddedMeSeen(ctx, getUserID(ctx))
}

func (h *handler) ListViewedMe(ctx context.Context, request ListViewedMeRequestObject) (ListViewedMeResponseObject, error) {
	page, err := h.Network.ListViewedMe(ctx, getUserID(ctx), request.Params)
	return ListViewedMe200JSONResponse(page), err
}
