package database

import (
	"context"
	"sync"
	"time"
)

const (
	maxBatchSize = 256
	batchTimeout = 10 * time.Second
	// stallTimeout is how long a batch that waits for a lock or a dead connection delays the next one.
	stallTimeout = time.Second
)

// Batcher lets concurrent requests share their statements. A batch is whatever was queued while the
// previous one ran, so an idle server adds no delay, and no request receives a result that was read
// before it arrived.
type Batcher[Item any] struct {
	processItems func(ctx context.Context, items []Item) error

	mutex     sync.Mutex
	queue     []queuedItem[Item]
	isRunning bool
}

type queuedItem[Item any] struct {
	item   Item
	result chan error
}

// NewBatcher returns a Batcher for processItems, which must succeed for all of its items or none.
// To return a result per item, use a pointer as Item and set its fields in processItems.
func NewBatcher[Item any](processItems func(ctx context.Context, items []Item) error) *Batcher[Item] {
	return &Batcher[Item]{processItems: processItems}
}

// Process queues item and returns nil only after its batch has succeeded.
func (b *Batcher[Item]) Process(ctx context.Context, item Item) error {
	result := make(chan error, 1)
	b.mutex.Lock()
	b.queue = append(b.queue, queuedItem[Item]{item: item, result: result})
	if !b.isRunning {
		b.isRunning = true
		go b.drainQueue()
	}
	b.mutex.Unlock()

	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// drainQueue runs one batch at a time. When a batch stalls, a new goroutine takes over the queue.
func (b *Batcher[Item]) drainQueue() {
	for batch := b.dequeueBatch(); len(batch) > 0; batch = b.dequeueBatch() {
		stallTimer := time.AfterFunc(stallTimeout, b.drainQueue)
		b.runBatch(batch)
		if hasStalled := !stallTimer.Stop(); hasStalled {
			return
		}
	}
}

func (b *Batcher[Item]) dequeueBatch() []queuedItem[Item] {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	batch := b.queue[:min(len(b.queue), maxBatchSize)]
	b.queue = b.queue[len(batch):]
	b.isRunning = len(batch) > 0
	return batch
}

// runBatch retries the items of a rejected batch separately, so that one invalid item fails only
// its own request.
func (b *Batcher[Item]) runBatch(batch []queuedItem[Item]) {
	items := make([]Item, len(batch))
	for index, queued := range batch {
		items[index] = queued.item
	}
	// The batch serves several requests, so no single request's context may cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	err := b.processItems(ctx, items)

	shouldRetry := err != nil && len(batch) > 1 && !IsOutage(err)
	for index, queued := range batch {
		if shouldRetry {
			b.runBatch(batch[index : index+1])
		} else {
			queued.result <- err
		}
	}
}
