package database

import (
	"context"
	"sync"
	"time"
)

const (
	maxBatchSize = 256
	batchTimeout = 10 * time.Second
)

// GroupCommitter writes the rows of concurrent requests in one statement. A batch is whatever was
// queued during the previous write, so an idle server adds no delay.
type GroupCommitter[Row any] struct {
	writeRows func(ctx context.Context, rows []Row) error

	mutex     sync.Mutex
	queue     []queuedRow[Row]
	isWriting bool
}

type queuedRow[Row any] struct {
	row    Row
	result chan error
}

// NewGroupCommitter returns a committer for writeRows, which must store all of its rows or none.
// To return a result per row, use a pointer as Row and set its fields in writeRows.
func NewGroupCommitter[Row any](writeRows func(ctx context.Context, rows []Row) error) *GroupCommitter[Row] {
	return &GroupCommitter[Row]{writeRows: writeRows}
}

// Commit queues row and returns nil only after it is stored.
func (c *GroupCommitter[Row]) Commit(ctx context.Context, row Row) error {
	result := make(chan error, 1)
	c.mutex.Lock()
	c.queue = append(c.queue, queuedRow[Row]{row: row, result: result})
	if !c.isWriting {
		c.isWriting = true
		go c.drainQueue()
	}
	c.mutex.Unlock()

	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (c *GroupCommitter[Row]) drainQueue() {
	for batch := c.dequeueBatch(); len(batch) > 0; batch = c.dequeueBatch() {
		c.writeBatch(batch)
	}
}

func (c *GroupCommitter[Row]) dequeueBatch() []queuedRow[Row] {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	batch := c.queue[:min(len(c.queue), maxBatchSize)]
	c.queue = c.queue[len(batch):]
	c.isWriting = len(batch) > 0
	return batch
}

// writeBatch retries the rows of a rejected batch separately, so that one invalid row fails only
// its own request.
func (c *GroupCommitter[Row]) writeBatch(batch []queuedRow[Row]) {
	rows := make([]Row, len(batch))
	for index, queued := range batch {
		rows[index] = queued.row
	}
	// The batch serves several requests, so no single request's context may cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	err := c.writeRows(ctx, rows)

	shouldRetry := err != nil && len(batch) > 1 && !IsOutage(err)
	for index, queued := range batch {
		if shouldRetry {
			c.writeBatch(batch[index : index+1])
		} else {
			queued.result <- err
		}
	}
}
