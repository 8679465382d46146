// Package kanneltest runs Debian's Kannel (packages kannel and kannel-extras) on loopback,
// with fakesmsc in place of an operator.
package kanneltest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/kannel"
	"ensigo/server/internal/porttest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

const configTemplate = `group = core
admin-port = %s
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = %s
smsbox-interface = 127.0.0.1
box-allow-ip = 127.0.0.1

group = smsc
smsc = fake
smsc-id = fake
port = %s
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = %s
sendsms-interface = 127.0.0.1

group = sendsms-user
username = ensigo
password = test
max-messages = 4
concatenation = true

group = sms-service
keyword = default
text = none
max-messages = 0
`

// Gateway is a running Kannel.
type Gateway struct {
	// Config reaches its sendsms interface.
	Config  kannel.Config
	smscLog string
}

// Start runs Kannel until the test ends.
func Start(t testing.TB) *Gateway {
	t.Helper()
	directory := t.TempDir()
	ports := porttest.FindFreePorts(t, 4)
	adminPort, smsboxPort, smscPort, sendsmsPort := ports[0], ports[1], ports[2], ports[3]
	configPath := filepath.Join(directory, "kannel.conf")
	require.NoError(t,
		os.WriteFile(configPath, fmt.Appendf(nil, configTemplate, adminPort, smsboxPort, smscPort, sendsmsPort), 0o600))

	startProcess(t, directory, "Start-up done", "/usr/sbin/bearerbox", configPath)
	startProcess(t, directory, "Connected to bearerbox", "/usr/sbin/smsbox", configPath)
	smscLog := startProcess(t, directory, "Entering interactive mode", "/usr/lib/kannel/test/fakesmsc", "-H", "127.0.0.1", "-r",
		smscPort)
	return &Gateway{
		Config: kannel.Config{
			URL:      "http://127.0.0.1:" + sendsmsPort + "/cgi-bin/sendsms",
			Username: "ensigo",
			Password: "test",
			From:     "Ensigo",
		},
		smscLog: smscLog,
	}
}

// WaitForMessages waits until phone has received count segments, and returns them oldest first.
// A GSM segment is "text BODY"; a UCS-2 one is "ucs-2 " and its percent-encoded bytes.
func (g *Gateway) WaitForMessages(t testing.TB, phone string, count int) []string {
	t.Helper()
	var messages []string
	require.Eventually(t, func() bool {
		messages = nil
		for line := range strings.Lines(readLog(t, g.smscLog)) {
			if _, message, found := strings.Cut(line, " "+phone+" "); found && strings.HasSuffix(line, ">\n") {
				messages = append(messages, strings.TrimSuffix(message, ">\n"))
			}
		}
		return len(messages) >= count
	}, waitTimeout, pollInterval, "fakesmsc did not receive %d messages", count)
	return messages
}

// startProcess returns the path of the process's log, once that contains readyText.
func startProcess(t testing.TB, directory, readyText, program string, arguments ...string) string {
	log, err := os.CreateTemp(directory, "*.log")
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Stdout, command.Stderr = log, log
	// An open standard input keeps fakesmsc waiting for messages.
	_, err = command.StdinPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		assert.ErrorContains(t, command.Wait(), "killed", readLog(t, log.Name()))
		assert.NoError(t, log.Close())
	})
	require.Eventually(t, func() bool { return strings.Contains(readLog(t, log.Name()), readyText) },
		waitTimeout, pollInterval, "%s did not log %q", program, readyText)
	return log.Name()
}

func readLog(t testing.TB, path string) string {
	content, err := os.ReadFile(filepath.Clean(path))
	assert.NoError(t, err)
	return string(content)
}
