package environment

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock until it is set. Tests and the seed move it.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now()
}

// SetTime stops the clock at instant.
func (c *Clock) SetTime(instant time.Time) {
	c.fixedTime.Store(&instant)
}

// AdvanceTime stops the clock duration later.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.SetTime(c.Now().Add(duration))
}

// UseSystemTime undoes SetTime.
func (c *Clock) UseSystemTime() {
	c.fixedTime.Store(nil)
}
