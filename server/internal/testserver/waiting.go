package testserver

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout is reached only by a failing test.
	WaitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// WaitUntil polls condition and stops the test unless it becomes true within WaitTimeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, WaitTimeout, pollInterval, "timed out waiting until %s", description)
}

// RaceInOrder makes requests contend for the rows of table with ids, in a fixed order. It locks the
// rows, starts each request once the previous one waits for a lock, and then releases the rows.
// Every request has therefore passed authentication before the first one commits.
func (s *Server) RaceInOrder(table string, ids []uuid.UUID, requests ...func() Response) []Response {
	s.t.Helper()
	responses := make([]Response, len(requests))
	var goroutines sync.WaitGroup
	defer goroutines.Wait()
	tx := s.DB.Begin()
	defer tx.Rollback()
	require.NoError(s.t, tx.Exec("SELECT FROM "+table+" WHERE id IN ? FOR NO KEY UPDATE", ids).Error)

	for index, sendRequest := range requests {
		goroutines.Go(func() { responses[index] = sendRequest() })
		WaitUntil(s.t, "the request waits for a lock", func() bool { return s.countLockWaiters() == index+1 })
	}
	return responses
}

func (s *Server) countLockWaiters() int {
	var waiterCount int64
	err := s.DB.Table("pg_stat_activity").
		Where("datname = current_database() AND wait_event IN ('transactionid', 'tuple')").Count(&waiterCount).Error
	require.NoError(s.t, err)
	return int(waiterCount)
}

// receiveValue receives from channel, and stops the test after WaitTimeout.
func receiveValue[Value any](t testing.TB, channel <-chan Value) (value Value, isOpen bool) {
	t.Helper()
	select {
	case value, isOpen = <-channel:
	case <-time.After(WaitTimeout):
		t.Fatalf("received nothing within %s", WaitTimeout)
	}
	return value, isOpen
}
