// The cached OAuth access token.

package momohttp

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

type token struct {
	accessToken string
	renewAt     time.Time
}

// getAccessToken renews the token after five sixths of its lifetime: 10 minutes early for MTN's
// hour, and 30 seconds early for Airtel's 3 minutes.
func (c *Client) getAccessToken(ctx context.Context) (string, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.Clock.Now().Before(c.token.renewAt) {
		return c.token.accessToken, nil
	}

	response, err := c.exchange(ctx, c.TokenRequest, nil)
	if err != nil {
		return "", err
	}
	var body struct {
		AccessToken string `json:"access_token"`
		// json.Number also accepts the quoted number that Airtel sends.
		ExpiresIn json.Number `json:"expires_in"`
	}
	if response.StatusCode != http.StatusOK || json.Unmarshal(response.Body, &body) != nil || body.AccessToken == "" {
		return "", fmt.Errorf("HTTP %d with no access_token", response.StatusCode)
	}
	lifetimeSec, err := body.ExpiresIn.Int64()
	if err != nil {
		return "", fmt.Errorf("parse expires_in: %w", err)
	}
	c.token = token{accessToken: body.AccessToken, renewAt: c.Clock.Now().Add(time.Duration(lifetimeSec) * time.Second * 5 / 6)}
	return c.token.accessToken, nil
}

// discardAccessToken keeps a token that a concurrent call has already renewed.
func (c *Client) discardAccessToken(rejectedToken string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.token.accessToken == rejectedToken {
		c.token = token{}
	}
}
