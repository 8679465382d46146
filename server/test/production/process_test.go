//go:build integration

// Child processes that a test can stop, kill and start again.

package production

import (
	"errors"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 3 * time.Minute
	pollInterval = 100 * time.Millisecond
)

type process struct {
	t           *testing.T
	arguments   []string
	environment []string
	// address accepts connections once the process is ready.
	address string
	logPath string
	command *exec.Cmd
}

// startProcess runs arguments until the test ends, and shows the output if the test fails.
func startProcess(t *testing.T, address string, environment []string, arguments ...string) *process {
	p := &process{
		t:           t,
		arguments:   arguments,
		environment: environment,
		address:     address,
		logPath:     filepath.Join(t.TempDir(), "log"),
	}
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			log := p.readLog()
			t.Logf("end of the output of %v:\n%s", arguments, log[max(0, len(log)-4000):])
		}
	})
	p.start()
	return p
}

func (p *process) start() {
	p.t.Helper()
	log, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	defer log.Close()
	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	command.Env, command.Stdout, command.Stderr, command.Dir = p.environment, log, log, filepath.Dir(p.logPath)
	require.NoError(p.t, command.Start())
	p.command = command

	waitUntil(p.t, "the process listens", func() bool {
		connection, err := net.Dial("tcp", p.address)
		return err == nil && connection.Close() == nil
	})
}

// stop sends signal, and returns the result of the process.
func (p *process) stop(signal syscall.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	return errors.Join(command.Process.Signal(signal), command.Wait())
}

func (p *process) kill() {
	_ = p.stop(syscall.SIGKILL)
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// waitUntil polls on the test's goroutine, so that condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}
