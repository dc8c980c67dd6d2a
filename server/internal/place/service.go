// Package place manages a user's saved cities and airports, which no other user can read.
package place

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/gazetteer"
	"octavo/server/internal/model"
	"octavo/server/internal/plan"
	"octavo/server/internal/text"
)

var (
	errPlaceNotFound    = apperror.New(api.ErrorCodeNotFound, "the caller has no place with this id")
	errLocationNotFound = apperror.New(api.ErrorCodeNotFound, "the gazetteer has no location with this providerPlaceId")
)

var newestFirst = database.Keyset[model.Place]{
	Columns:    []string{"created_at", "id"},
	Descending: true,
	GetValues:  func(place model.Place) []any { return []any{place.CreatedAt, place.ID} },
}

// Service implements the place operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// SearchPlaces returns the gazetteer's best matches for query, in the locale of userID.
func (s *Service) SearchPlaces(ctx context.Context, userID uuid.UUID, query string) (api.PlaceSearchResults, error) {
	results := api.PlaceSearchResults{Items: []api.PlaceSearchResult{}}
	var locale string
	if err := s.db.WithContext(ctx).Table("users").Select("locale").Where("id = ?", userID).Take(&locale).Error; err != nil {
		return results, fmt.Errorf("read locale of user %s: %w", userID, err)
	}
	for _, location := range gazetteer.SearchLocations(query, locale) {
		results.Items = append(results.Items, api.PlaceSearchResult{
			Kind:            getKind(location.ID),
			ProviderPlaceID: location.ID,
			Name:            location.Name,
			Address:         location.Address,
			Lat:             location.Lat,
			Lng:             location.Lng,
		})
	}
	return results, nil
}

// ListPlaces returns a page of the places of ownerID, newest first.
func (s *Service) ListPlaces(ctx context.Context, ownerID uuid.UUID, params api.ListPlacesParams) (api.PlacePage, error) {
	places, nextCursor, err := newestFirst.FindPage(s.db.WithContext(ctx).Where("owner_id = ?", ownerID), params.Cursor, params.Limit)
	page := api.PlacePage{Items: make([]api.Place, len(places)), NextCursor: nextCursor}
	for index, place := range places {
		page.Items[index] = toAPIPlace(place)
	}
	return page, err
}

// CreatePlace saves a gazetteer location in the owner's locale. A repeated request, or a location
// that is already saved, returns the stored place.
func (s *Service) CreatePlace(ctx context.Context, ownerID uuid.UUID, input api.PlaceCreate) (api.Place, error) {
	var place model.Place
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := plan.LockOwner(tx, ownerID)
		if err != nil {
			return err
		}
		isRepeated, err := database.IsRepeatedCreate(tx, "places", "owner_id", ownerID, input.ID)
		if err != nil {
			return err
		}
		if isRepeated {
			return tx.Where("id = ?", input.ID).Take(&place).Error
		}
		stored := tx.Where("owner_id = ? AND provider_place_id = ?", ownerID, input.ProviderPlaceID).Find(&place)
		if stored.Error != nil || stored.RowsAffected > 0 {
			return stored.Error
		}
		place, err = s.insertPlace(tx, owner, input)
		return err
	})
	if err != nil {
		return api.Place{}, fmt.Errorf("create place of user %s: %w", ownerID, err)
	}
	return toAPIPlace(place), nil
}

// RenamePlace changes the name of a place.
func (s *Service) RenamePlace(ctx context.Context, ownerID, placeID uuid.UUID, name string) (api.Place, error) {
	var place model.Place
	result := s.db.WithContext(ctx).Raw(`UPDATE places SET name = ? WHERE id = ? AND owner_id = ?
		RETURNING id, provider_place_id, name, address, lat, lng, created_at`,
		text.CollapseWhitespace(name), placeID, ownerID).Find(&place)
	if result.Error != nil {
		return api.Place{}, fmt.Errorf("rename place %s: %w", placeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Place{}, errPlaceNotFound
	}
	return toAPIPlace(place), nil
}

// DeletePlace deletes the place if ownerID owns it.
func (s *Service) DeletePlace(ctx context.Context, ownerID, placeID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Where("id = ? AND owner_id = ?", placeID, ownerID).Delete(&model.Place{}).Error; err != nil {
		return fmt.Errorf("delete place %s: %w", placeID, err)
	}
	return nil
}

func (s *Service) insertPlace(tx *gorm.DB, owner model.User, input api.PlaceCreate) (model.Place, error) {
	location, exists := gazetteer.FindLocation(input.ProviderPlaceID, string(owner.Locale))
	if !exists {
		return model.Place{}, errLocationNotFound
	}
	now := s.clock.Now()
	if err := plan.PlaceLimit.Check(tx, owner, 1, now); err != nil {
		return model.Place{}, err
	}
	place := model.Place{
		ID:              database.ResolveID(input.ID),
		OwnerID:         owner.ID,
		ProviderPlaceID: location.ID,
		Name:            location.Name,
		Address:         location.Address,
		Lat:             location.Lat,
		Lng:             location.Lng,
		CreatedAt:       now,
	}
	return place, database.InsertWithID(tx, &place)
}

func toAPIPlace(place model.Place) api.Place {
	return api.Place{
		ID:              place.ID,
		Kind:            getKind(place.ProviderPlaceID),
		ProviderPlaceID: place.ProviderPlaceID,
		Name:            place.Name,
		Address:         place.Address,
		Lat:             place.Lat,
		Lng:             place.Lng,
		CreatedAt:       place.CreatedAt,
	}
}

func getKind(providerPlaceID string) api.PlaceKind {
	if gazetteer.IsAirportID(providerPlaceID) {
		return api.PlaceKindAirport
	}
	return api.PlaceKindCity
}
