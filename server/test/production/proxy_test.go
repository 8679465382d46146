//go:build integration

// A TCP proxy that makes one dependency unreachable.

package production

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type faultProxy struct {
	address string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startProxy(t *testing.T, targetAddress string) *faultProxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &faultProxy{address: listener.Addr().String()}
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		proxy.setDown(true)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, targetAddress)
		}
	}()
	return proxy
}

// proxyURL starts a proxy to the host of target, and returns target with the proxy as its host.
func proxyURL(t *testing.T, target string) (*faultProxy, string) {
	parsed, err := url.Parse(target)
	require.NoError(t, err)
	proxy := startProxy(t, parsed.Host)
	parsed.Host = proxy.address
	return proxy, parsed.String()
}

// setDown drops the open connections. While the proxy is down, it also drops each new one.
func (p *faultProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *faultProxy) forward(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
