package httpapi

import "context"

func (h *handler) ListBookmarks(ctx context.Context, request ListBookmarksRequestObject) (ListBookmarksResponseObject, error) {
	page, err := h.Bookmark.ListBookmarks(ctx, getUserID(ctx), request.Params)
	return ListBookmarks200JSONResponse(page), err
}

func (h *handler) CreateBookmark(ctx context.Context, request CreateBookmarkRequestObject) (CreateBookmarkResponseObject, error) {
	bookmark, err := h.Bookmark.CreateBookmark(ctx, getUserID(ctx), *request.Body)
	return CreateBookmark201JSONResponse(bookmark), err
}

func (h *handler) DeleteBookmark(ctx context.Context, request DeleteBookmarkRequestObject) (DeleteBookmarkResponseObject, error) {
	return DeleteBookmark204Response{}, h.Bookmark.DeleteBookmark(ctx, getUserID(ctx), request.ID)
}
