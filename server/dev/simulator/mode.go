// Package simulator holds what the simulators of outside systems share.
package simulator

import (
	"context"
	"sync"
	"time"
)

// Mode is how a simulator answers.
type Mode string

// The modes that the console offers.
const (
	Success Mode = "success"
	Delay   Mode = "delay"
	Refusal Mode = "refusal"
	Outage  Mode = "outage"
)

// ModeSwitch holds a simulator's mode. Its zero value is Success.
type ModeSwitch struct {
	mutex sync.Mutex
	mode  Mode
}

// SetMode changes the mode.
func (s *ModeSwitch) SetMode(mode Mode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mode = mode
}

// GetMode returns the mode.
func (s *ModeSwitch) GetMode() Mode {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.mode == "" {
		return Success
	}
	return s.mode
}

// WaitIfDelayed blocks for five seconds in Delay mode.
func (s *ModeSwitch) WaitIfDelayed(ctx context.Context) {
	if s.GetMode() == Delay {
		select {
		case <-ctx.Done():
		case <-time.After(5 * time.Second):
		}
	}
}
