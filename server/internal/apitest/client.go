// An HTTP client for tests.

package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ensigo/server/api"
)

// A spare keep-alive connection would delay the server's shutdown by seconds.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests as one caller. It is safe for concurrent use.
//
// A path is relative to /v1, unless it is a full URL. A []byte body is sent as
// application/octet-stream, a RawJSON body as it is, and any other body as JSON.
type Client struct {
	T       testing.TB
	BaseURL string
	Token   string
	Header  http.Header
}

// RawJSON is a JSON request body that need not be valid.
type RawJSON string

// Object is a JSON object, for a body that the contract's types cannot express.
type Object = map[string]any

// NewAnonymousClient returns a client that sends no token.
func (s *Server) NewAnonymousClient() Client {
	return Client{T: s.T, BaseURL: s.URL}
}

// WithHeader returns a copy of c that also sends the header name.
func (c Client) WithHeader(name, value string) Client {
	header := http.Header{}
	if c.Header != nil {
		header = c.Header.Clone()
	}
	header.Set(name, value)
	c.Header = header
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request, and fails the test if the response violates the contract.
func (c Client) Send(method, path string, body any) Response {
	c.T.Helper()
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.T, err, "%s %s", method, path)
	response.t = c.T
	return response
}

// TrySend is Send for a request whose connection may break.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	url := path
	if strings.HasPrefix(path, "/") {
		url = c.BaseURL + api.BasePath + path
	}
	content, contentType, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(c.T.Context(), method, url, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name := range c.Header {
		request.Header.Set(name, c.Header.Get(name))
	}

	raw, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer raw.Body.Close()
	response := Response{Status: raw.StatusCode, Header: raw.Header}
	if response.Body, err = io.ReadAll(raw.Body); err != nil {
		return response, err
	}
	return response, validateResponse(request, response)
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch body := body.(type) {
	case nil:
		return nil, "", nil
	case []byte:
		return body, "application/octet-stream", nil
	case RawJSON:
		return []byte(body), "application/json", nil
	}
	content, err = json.Marshal(body)
	return content, "application/json", err
}
