// Package seed fills a development database with the accounts in accounts.json and the people
// around them. All of the content is fictional and model-written.
package seed

import (
	"context"
	"fmt"
	"runtime"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"octavo/server/internal/model"
	"octavo/server/internal/photo"
)

const insertBatchSize = 2000

// InsertSampleData stores the sample data, dated relative to now, unless the database has it.
func InsertSampleData(ctx context.Context, db *gorm.DB, photoStore *photo.Store, now time.Time) error {
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('seed'))").Error; err != nil {
			return err
		}
		// An issued ID outlives its account, so deleting a sample account does not seed again.
		var issuedCount int64
		if err := tx.Model(&model.IssuedShortID{}).Where("short_id = ?", mayaShortID).Count(&issuedCount).Error; err != nil || issuedCount > 0 {
			return err
		}
		data := buildSampleData(now)
		if err := data.savePhotos(photoStore); err != nil {
			return err
		}
		return data.insertRows(tx)
	})
	if err != nil {
		return fmt.Errorf("insert sample data: %w", err)
	}
	return nil
}

func buildSampleData(now time.Time) *builder {
	b := newBuilder(now)
	b.addCommunity()
	creators := b.addCreators()
	crewOpportunities := b.addCrewOpportunities(creators)
	maya := b.addMaya(creators)
	b.addMayaProposals(maya, creators)
	b.addMayaApplications(maya, creators, crewOpportunities)
	b.addMayaOpportunities(maya, creators)
	b.addArabicAccount()
	b.addLongContentAccount()
	return b
}

func (b *builder) savePhotos(photoStore *photo.Store) error {
	var group errgroup.Group
	group.SetLimit(runtime.NumCPU())
	for user, portrait := range b.portraits {
		group.Go(func() error {
			content, err := portrait.EncodeJPEG()
			if err != nil {
				return err
			}
			fileName, err := photoStore.SaveForOwner(user.ID, content)
			user.PhotoFileName = &fileName
			return err
		})
	}
	return group.Wait()
}

func (b *builder) insertRows(tx *gorm.DB) error {
	// applications.sequence_number follows insertion order.
	slices.SortStableFunc(b.applications, func(first, second *model.Application) int { return first.CreatedAt.Compare(second.CreatedAt) })
	for _, rows := range []any{
		b.issuedShortIDs, b.users, b.notificationPrefs, b.storeTransactions, b.linkGroups, b.links, b.places,
		b.contacts, b.bookmarks, b.blocks, b.proposals, b.opportunities, b.applications, b.profileViews, b.linkTaps,
	} {
		if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert %T: %w", rows, err)
		}
	}
	return nil
}
