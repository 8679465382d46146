// Package kannel implements notification.SmsSender on Kannel's sendsms interface.
package kannel

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 200
	codingGSM        = "0"
	codingUCS2       = "2"
	// gsmAlphabet is the default alphabet of GSM 03.38, followed by its extension table.
	gsmAlphabet = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
		"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà" + `^{}\[~]|€`
)

// Config locates an smsbox and one of its sendsms users.
type Config struct {
	// URL is the sendsms endpoint, such as http://127.0.0.1:13013/cgi-bin/sendsms.
	URL      string
	Username string
	Password string
	// From is the sender ID that the phone shows.
	From string
}

// Sender posts each message, which keeps the password and the text out of URLs.
type Sender struct {
	config Config
	client *http.Client
}

// New returns a Sender. It does not connect.
func New(config Config) *Sender {
	return &Sender{config: config, client: &http.Client{Timeout: requestTimeout}}
}

// SendSms returns nil once Kannel has accepted text, which it queues while its operator link is down.
func (s *Sender) SendSms(ctx context.Context, phone, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.URL, strings.NewReader(text))
	if err != nil {
		return fmt.Errorf("build Kannel request: %w", err)
	}
	request.Header.Set("Content-Type", "text/plain; charset=UTF-8")
	request.Header.Set("X-Kannel-Username", s.config.Username)
	request.Header.Set("X-Kannel-Password", s.config.Password)
	request.Header.Set("X-Kannel-From", s.config.From)
	request.Header.Set("X-Kannel-To", phone)
	request.Header.Set("X-Kannel-Coding", selectCoding(text))

	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("call Kannel: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusAccepted {
		return nil
	}
	reason, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return fmt.Errorf("read Kannel response with HTTP status %d: %w", response.StatusCode, err)
	}
	return fmt.Errorf("send SMS: Kannel returned HTTP status %d: %s", response.StatusCode, reason)
}

// selectCoding uses UCS-2 only when needed: it holds 70 characters per segment, and GSM holds 160.
func selectCoding(text string) string {
	if strings.ContainsFunc(text, func(r rune) bool { return !strings.ContainsRune(gsmAlphabet, r) }) {
		return codingUCS2
	}
	return codingGSM
}
