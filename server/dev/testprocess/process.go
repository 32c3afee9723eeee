// Package testprocess runs real programs on loopback for the integration tests.
package testprocess

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Process is a running program whose output goes to a file.
type Process struct {
	*exec.Cmd
	t          testing.TB
	outputPath string
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(t testing.TB) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// StartProcess starts command and kills it when the test ends.
func StartProcess(t testing.TB, command *exec.Cmd) Process {
	t.Helper()
	command.Dir = t.TempDir()
	output, err := os.Create(filepath.Join(command.Dir, "output.log"))
	require.NoError(t, err)
	defer output.Close()
	command.Stdout, command.Stderr = output, output
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		// Both calls fail harmlessly if the test has already stopped the process.
		_ = command.Process.Kill()
		_ = command.Wait()
	})
	return Process{Cmd: command, t: t, outputPath: output.Name()}
}

// KillProcess sends SIGKILL and waits for the exit. It fails if the process had exited by itself.
func (p Process) KillProcess() {
	p.t.Helper()
	require.NoError(p.t, p.Process.Kill())
	exitError := p.Wait()
	output, err := os.ReadFile(p.outputPath)
	require.NoError(p.t, err)
	require.EqualError(p.t, exitError, "signal: killed", "output of %s:\n%s", p.Path, output)
}

// WaitForOutput waits until the output matches pattern, and returns the submatches.
func (p Process) WaitForOutput(pattern string) (submatches []string) {
	p.t.Helper()
	require.EventuallyWithT(p.t, func(collect *assert.CollectT) {
		output, err := os.ReadFile(p.outputPath)
		require.NoError(collect, err)
		submatches = regexp.MustCompile(pattern).FindStringSubmatch(string(output))
		assert.NotNil(collect, submatches, "output of %s does not match %q:\n%s", p.Path, pattern, output)
	}, waitTimeout, pollInterval)
	return submatches
}
