// Package export collects everything that a user stored. It calls the features' own list methods,
// so an export never shows more of another user than the app does.
package export

import (
	"context"
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/bookmark"
	"octavo/server/internal/clock"
	"octavo/server/internal/link"
	"octavo/server/internal/moderation"
	"octavo/server/internal/network"
	"octavo/server/internal/opportunity"
	"octavo/server/internal/photo"
	"octavo/server/internal/place"
	"octavo/server/internal/profile"
	"octavo/server/internal/proposal"
)

// Sources holds the features that store a user's records.
type Sources struct {
	Profile     *profile.Service
	Link        *link.Service
	Place       *place.Service
	Network     *network.Service
	Bookmark    *bookmark.Service
	Proposal    *proposal.Service
	Opportunity *opportunity.Service
	Moderation  *moderation.Service
}

// Service builds account exports.
type Service struct {
	clock   clock.Clock
	sources Sources
}

// NewService returns a Service that reads from sources.
func NewService(timeSource clock.Clock, sources Sources) *Service {
	return &Service{clock: timeSource, sources: sources}
}

// ExportAccount returns the user's records, with a query count that does not depend on their number.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	export := api.AccountExport{ExportedAt: s.clock.Now()}
	for _, addSection := range []func(context.Context, uuid.UUID, *api.AccountExport) error{
		s.addProfile, s.addLibrary, s.addNetwork, s.addProposals, s.addHiring, s.addModeration,
	} {
		if err := addSection(ctx, userID, &export); err != nil {
			return api.AccountExport{}, fmt.Errorf("export user %s: %w", userID, err)
		}
	}
	return export, nil
}

// allRows is the page size that returns a whole list.
var allRows = new(math.MaxInt32)

func (s *Service) addProfile(ctx context.Context, userID uuid.UUID, export *api.AccountExport) (err error) {
	export.User, err = s.sources.Profile.GetCurrentUser(ctx, userID)
	if err != nil || export.User.PhotoURL == nil {
		return err
	}
	content, err := s.sources.Profile.GetPhoto(ctx, strings.TrimPrefix(*export.User.PhotoURL, photo.URLPrefix))
	// A photo that was replaced a moment ago, or whose file is lost, must not prevent the export.
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	export.Photo = &content
	return err
}

func (s *Service) addLibrary(ctx context.Context, userID uuid.UUID, export *api.AccountExport) error {
	library, libraryErr := s.sources.Link.GetLibrary(ctx, userID)
	places, placesErr := s.sources.Place.ListPlaces(ctx, userID, api.ListPlacesParams{Limit: allRows})
	export.LinkGroups, export.Links, export.Places = library.Groups, library.Links, places.Items
	return errors.Join(libraryErr, placesErr)
}

func (s *Service) addNetwork(ctx context.Context, userID uuid.UUID, export *api.AccountExport) error {
	contacts, contactsErr := s.sources.Network.ListContacts(ctx, userID, api.ListContactsParams{Limit: allRows})
	bookmarks, bookmarksErr := s.sources.Bookmark.ListBookmarks(ctx, userID, api.ListBookmarksParams{Limit: allRows})
	export.Contacts, export.Bookmarks = contacts.Items, bookmarks.Items
	return errors.Join(contactsErr, bookmarksErr)
}

func (s *Service) addProposals(ctx context.Context, userID uuid.UUID, export *api.AccountExport) error {
	sent, sentErr := s.sources.Proposal.ListProposals(ctx, userID,
		api.ListProposalsParams{Direction: new(api.ProposalDirectionSent), Limit: allRows})
	received, receivedErr := s.sources.Proposal.ListProposals(ctx, userID,
		api.ListProposalsParams{Direction: new(api.ProposalDirectionReceived), Limit: allRows})
	export.Proposals = sent.Items
	export.Proposals = append(export.Proposals, received.Items...)
	return errors.Join(sentErr, receivedErr)
}

func (s *Service) addHiring(ctx context.Context, userID uuid.UUID, export *api.AccountExport) error {
	hiring := s.sources.Opportunity
	opportunities, opportunitiesErr := hiring.ListOwnOpportunities(ctx, userID, api.ListOwnOpportunitiesParams{Limit: allRows})
	applications, applicationsErr := hiring.ListOwnApplications(ctx, userID, api.ListOwnApplicationsParams{Limit: allRows})
	reviewNotes, reviewNotesErr := hiring.ListReviewNotes(ctx, userID)
	// Who applied is the applicants' data, and an exported file would outlive their withdrawal.
	for index := range opportunities.Items {
		opportunities.Items[index].ApplicantSummary.RecentApplicants = []api.UserSummary{}
	}
	export.Opportunities, export.Applications, export.ReviewNotes = opportunities.Items, applications.Items, reviewNotes
	return errors.Join(opportunitiesErr, applicationsErr, reviewNotesErr)
}

func (s *Service) addModeration(ctx context.Context, userID uuid.UUID, export *api.AccountExport) error {
	blocks, blocksErr := s.sources.Moderation.ListBlocks(ctx, userID, api.ListBlocksParams{Limit: allRows})
	reports, reportsErr := s.sources.Moderation.ListOwnReports(ctx, userID)
	export.Blocks, export.Reports = blocks.Items, reports
	return errors.Join(blocksErr, reportsErr)
}
