// The memory and the failure switch that the fake senders share.

package fake

import (
	"slices"
	"sync"
)

type recorder[T any] struct {
	mutex   sync.Mutex
	records []T
	err     error
}

// SetError makes every send fail with err, until it is called with nil.
func (r *recorder[T]) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *recorder[T]) record(value T) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err == nil {
		r.records = append(r.records, value)
	}
	return r.err
}

// listRecords returns a copy of the records, newest first.
func (r *recorder[T]) listRecords() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	records := append([]T{}, r.records...)
	slices.Reverse(records)
	return records
}
