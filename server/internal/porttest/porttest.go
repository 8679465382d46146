// Package porttest chooses the ports of the servers that a test starts as child processes.
package porttest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// FindFreePorts returns portCount distinct loopback ports that were free a moment ago.
func FindFreePorts(t testing.TB, portCount int) []string {
	t.Helper()
	ports := make([]string, portCount)
	for index := range ports {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		defer listener.Close()
		_, ports[index], err = net.SplitHostPort(listener.Addr().String())
		require.NoError(t, err)
	}
	return ports
}
