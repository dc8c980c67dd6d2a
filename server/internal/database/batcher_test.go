package database_test

import (
	"context"
	"errors"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/database"
)

// processDuringBatch processes item 0, and items 1 to 3 while that batch is blocked. It returns the
// batches, the result of each item, and how many calls returned before any batch finished.
func processDuringBatch(t *testing.T, checkItems func(items []int) error) (batches [][]int, results []error, earlyCount int) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		batcher := database.NewBatcher(func(_ context.Context, items []int) error {
			<-release
			batches = append(batches, items)
			return checkItems(items)
		})
		results = make([]error, 4)
		returned := make(chan struct{}, len(results))
		for item := range results {
			go func() {
				results[item] = batcher.Process(t.Context(), item)
				returned <- struct{}{}
			}()
			synctest.Wait()
		}
		earlyCount = len(returned)
		close(release)
		synctest.Wait()
	})
	return batches, results, earlyCount
}

func TestBatcherProcessesQueuedItemsInTheNextBatch(t *testing.T) {
	batches, _, _ := processDuringBatch(t, func([]int) error { return nil })

	assert.Equal(t, [][]int{{0}, {1, 2, 3}}, batches)
}

func TestBatcherAcknowledgesNothingBeforeTheBatchFinishes(t *testing.T) {
	_, _, earlyCount := processDuringBatch(t, func([]int) error { return nil })

	assert.Zero(t, earlyCount)
}

func TestBatcherFailsOnlyTheInvalidItem(t *testing.T) {
	errInvalidItem := errors.New("foreign key violation")

	_, results, _ := processDuringBatch(t, func(items []int) error {
		if slices.Contains(items, 2) {
			return errInvalidItem
		}
		return nil
	})

	assert.Equal(t, []error{nil, nil, errInvalidItem, nil}, results)
}

func TestBatcherDoesNotRepeatAWriteThatMayHaveCommitted(t *testing.T) {
	batches, _, _ := processDuringBatch(t, func([]int) error { return pgconn.ErrConnClosed })

	assert.Equal(t, [][]int{{0}, {1, 2, 3}}, batches)
}

func TestStalledBatchDelaysTheNextOneByOneSecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		defer close(release)
		batcher := database.NewBatcher(func(_ context.Context, items []string) error {
			if items[0] == "stalled" {
				<-release
			}
			return nil
		})
		go func() { assert.NoError(t, batcher.Process(context.Background(), "stalled")) }()
		synctest.Wait()
		startTime := time.Now()

		require.NoError(t, batcher.Process(t.Context(), "next"))

		assert.Equal(t, time.Second, time.Since(startTime), "synctest's clock is simulated")
	})
}
