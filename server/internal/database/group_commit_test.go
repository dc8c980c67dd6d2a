package database_test

import (
	"context"
	"errors"
	"slices"
	"testing"
	"testing/synctest"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"octavo/server/internal/database"
)

// commitDuringWrite commits row 0, and rows 1 to 3 while that write is blocked. It returns the
// batches, the result of each row, and how many commits returned before any write finished.
func commitDuringWrite(t *testing.T, checkRows func(rows []int) error) (batches [][]int, results []error, earlyCount int) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		committer := database.NewGroupCommitter(func(_ context.Context, rows []int) error {
			<-release
			batches = append(batches, rows)
			return checkRows(rows)
		})
		results = make([]error, 4)
		returned := make(chan struct{}, len(results))
		for row := range results {
			go func() {
				results[row] = committer.Commit(t.Context(), row)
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

func TestGroupCommitWritesQueuedRowsInOneBatch(t *testing.T) {
	batches, _, _ := commitDuringWrite(t, func([]int) error { return nil })

	assert.Equal(t, [][]int{{0}, {1, 2, 3}}, batches)
}

func TestGroupCommitAcknowledgesNothingBeforeTheWrite(t *testing.T) {
	_, _, earlyCount := commitDuringWrite(t, func([]int) error { return nil })

	assert.Zero(t, earlyCount)
}

func TestGroupCommitFailsOnlyTheInvalidRow(t *testing.T) {
	errInvalidRow := errors.New("foreign key violation")

	_, results, _ := commitDuringWrite(t, func(rows []int) error {
		if slices.Contains(rows, 2) {
			return errInvalidRow
		}
		return nil
	})

	assert.Equal(t, []error{nil, nil, errInvalidRow, nil}, results)
}

func TestGroupCommitDoesNotRepeatAWriteThatMayHaveCommitted(t *testing.T) {
	batches, _, _ := commitDuringWrite(t, func([]int) error { return pgconn.ErrConnClosed })

	assert.Equal(t, [][]int{{0}, {1, 2, 3}}, batches)
}
