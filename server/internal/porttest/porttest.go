// Package porttest chooses the ports of the servers that a test starts as child processes.
package porttest

import (
	"net"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// The range is below the ephemeral ports, which any outgoing connection could take before the server binds them.
const (
	firstPort = 24000
	lastPort  = 32000
)

// FindFreePorts returns portCount free loopback TCP ports, which no other test receives until t ends.
func FindFreePorts(t testing.TB, portCount int) []string {
	t.Helper()
	var ports []string
	for number := firstPort; number <= lastPort && len(ports) < portCount; number++ {
		if port := strconv.Itoa(number); reservePort(t, port) {
			ports = append(ports, port)
		}
	}
	require.Len(t, ports, portCount, "free ports between %d and %d", firstPort, lastPort)
	return ports
}

// reservePort holds the UDP port of the same number as a lock between test processes, and leaves the TCP port unbound.
func reservePort(t testing.TB, port string) bool {
	address := net.JoinHostPort("127.0.0.1", port)
	lock, err := net.ListenPacket("udp", address)
	if err != nil {
		return false
	}
	t.Cleanup(func() { _ = lock.Close() })
	listener, err := net.Listen("tcp", address)
	return err == nil && listener.Close() == nil
}
