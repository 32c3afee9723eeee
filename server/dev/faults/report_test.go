//go:build faults

package faults_test

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

const maxPrintedViolationCount = 5

// counter counts events by name.
type counter struct {
	mutex  sync.Mutex
	counts map[string]int
}

func newCounter() *counter {
	return &counter{counts: map[string]int{}}
}

func (c *counter) incrementCount(name string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts[name]++
}

func (c *counter) printCounts(title string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	fmt.Printf("\n%s: %d\n", title, lo.Sum(lo.Values(c.counts)))
	for _, name := range slices.Sorted(maps.Keys(c.counts)) {
		fmt.Printf("%8d  %s\n", c.counts[name], name)
	}
}

// invariant is the result of checking one rule on many records.
type invariant struct {
	name       string
	checkCount int
	violations []string
}

func (i *invariant) recordCheck(isSatisfied bool, format string, args ...any) {
	i.checkCount++
	if !isSatisfied {
		i.violations = append(i.violations, fmt.Sprintf(format, args...))
	}
}

// reportInvariants fails the test for a violation, and for an invariant that no record exercised.
func reportInvariants(t *testing.T, results []invariant) {
	fmt.Printf("\n%8s  %10s\n", "Checked", "Violations")
	for _, result := range results {
		fmt.Printf("%8d  %10d  %s\n", result.checkCount, len(result.violations), result.name)
	}
	fmt.Println()
	for _, result := range results {
		assert.NotZero(t, result.checkCount, "records checked for %q", result.name)
		if len(result.violations) > 0 {
			t.Errorf("first violations of %q:\n%s", result.name, strings.Join(lo.Slice(result.violations, 0, maxPrintedViolationCount), "\n"))
		}
	}
}
