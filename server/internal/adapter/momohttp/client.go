// Package momohttp is the HTTP client that the MTN and Airtel adapters share:
// JSON requests with a timeout and a cached bearer token.
package momohttp

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/payment"
)

const (
	maxResponseBytes = 64 << 10
	// MTN's firewall rejects some libraries' default User-Agent.
	userAgent = "Ensigo/1.0"
)

// Request is one call. Body, unless nil, is sent as JSON.
type Request struct {
	Method string
	Path   string
	Header http.Header
	Body   any
}

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Body       []byte
}

// Client calls one provider product.
type Client struct {
	BaseURL string
	// Header is sent with every request.
	Header http.Header
	// TokenRequest returns a JSON object with access_token and expires_in.
	TokenRequest Request
	Timeout      time.Duration
	Clock        clockwork.Clock

	mutex sync.Mutex
	token token
}

// Send makes an authenticated call, and repeats it once with a new token if the provider rejects the
// cached one. Its error wraps payment.ErrUnsent if the provider cannot have acted on the request.
func (c *Client) Send(ctx context.Context, request Request) (Response, error) {
	for range 2 {
		accessToken, err := c.getAccessToken(ctx)
		if err != nil {
			return Response{}, fmt.Errorf("%w: get access token: %w", payment.ErrUnsent, err)
		}
		response, err := c.exchange(ctx, request, http.Header{"Authorization": {"Bearer " + accessToken}})
		if networkError, ok := errors.AsType[*net.OpError](err); ok && networkError.Op == "dial" {
			return Response{}, fmt.Errorf("%w: %w", payment.ErrUnsent, err)
		}
		if err != nil {
			return Response{}, err
		}
		if response.StatusCode != http.StatusUnauthorized && response.StatusCode != http.StatusForbidden {
			return response, nil
		}
		c.discardAccessToken(accessToken)
	}
	return Response{}, fmt.Errorf("%w: HTTP 401 or 403 with a new token; check credentials and IP allowlist", payment.ErrUnsent)
}

func (c *Client) exchange(ctx context.Context, request Request, extraHeader http.Header) (Response, error) {
	var body []byte
	if request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return Response{}, fmt.Errorf("encode request body: %w", err)
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, bytes.NewReader(body))
	if err != nil {
		return Response{}, fmt.Errorf("create request: %w", err)
	}
	httpRequest.Header = http.Header{"User-Agent": {userAgent}, "Content-Type": {"application/json"}, "Accept": {"*/*"}}
	for _, header := range []http.Header{c.Header, request.Header, extraHeader} {
		maps.Copy(httpRequest.Header, header)
	}

	httpClient := http.Client{Timeout: c.Timeout, CheckRedirect: refuseRedirect}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	responseBody, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxResponseBytes))
	return Response{StatusCode: httpResponse.StatusCode, Body: responseBody}, errors.Join(err, httpResponse.Body.Close())
}

// refuseRedirect keeps an order from being sent a second time, to another URL.
func refuseRedirect(*http.Request, []*http.Request) error {
	return http.ErrUseLastResponse
}
