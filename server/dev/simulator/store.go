package simulator

import (
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"slices"
	"sync"

	"github.com/samber/lo"
)

type storeRecord[Value any] struct {
	Key   string
	Value Value
}

// Store is a map that survives a restart. It appends each write to a JSON Lines file.
type Store[Value any] struct {
	mutex  sync.Mutex
	file   *os.File
	values map[string]Value
}

// OpenStore loads the file at path, which may not exist yet.
func OpenStore[Value any](path string) (*Store[Value], error) {
	file, err := os.OpenFile(path, os.O_CREATE|os.O_RDWR|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	store := &Store[Value]{file: file, values: map[string]Value{}}
	for decoder := json.NewDecoder(file); decoder.More(); {
		var record storeRecord[Value]
		if err := decoder.Decode(&record); err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		store.values[record.Key] = record.Value
	}
	return store, nil
}

// Get returns the value of key.
func (s *Store[Value]) Get(key string) (value Value, isFound bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	value, isFound = s.values[key]
	return value, isFound
}

// Put stores value. It panics when the file cannot be written.
func (s *Store[Value]) Put(key string, value Value) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	lo.Must0(json.NewEncoder(s.file).Encode(storeRecord[Value]{Key: key, Value: value}))
	s.values[key] = value
}

// ListValues returns every value, in no particular order.
func (s *Store[Value]) ListValues() []Value {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Values(s.values))
}
