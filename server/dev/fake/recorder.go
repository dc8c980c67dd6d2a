package fake

import (
	"slices"
	"sync"
)

// recorder stores the messages of a fake transport and simulates its outage.
type recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// SetError makes every send fail with err, until it is called with nil.
func (r *recorder[Message]) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *recorder[Message]) recordMessage(message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err == nil {
		r.messages = append(r.messages, message)
	}
	return r.err
}

func (r *recorder[Message]) listMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}
