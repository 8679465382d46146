// Package expopush implements notification.PushSender on Expo's push API.
package expopush

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"ensigo/server/internal/notification"
)

const (
	requestTimeout   = 15 * time.Second
	maxResponseBytes = 1 << 20
	// androidChannelID must match the channel that the app creates, or Android shows nothing.
	androidChannelID = "default"
)

// Sender calls the push API.
type Sender struct {
	baseURL     string
	accessToken string
	client      *http.Client
}

type message struct {
	To        string                `json:"to"`
	Title     string                `json:"title"`
	Body      string                `json:"body"`
	Data      notification.PushData `json:"data"`
	Sound     string                `json:"sound"`
	Priority  string                `json:"priority"`
	ChannelID string                `json:"channelId"`
}

// outcome is a ticket or a receipt. Its message field is not read, because it quotes the token.
type outcome struct {
	Status  string `json:"status"`
	ID      string `json:"id"`
	Details struct {
		Error string `json:"error"`
	} `json:"details"`
}

type envelope[Data any] struct {
	Data   Data `json:"data"`
	Errors []struct {
		Code string `json:"code"`
	} `json:"errors"`
}

// New returns a Sender for the service at baseURL. accessToken is empty unless push security is on.
func New(baseURL, accessToken string) *Sender {
	return &Sender{
		baseURL:     strings.TrimSuffix(baseURL, "/"),
		accessToken: accessToken,
		client:      &http.Client{Timeout: requestTimeout},
	}
}

// SendPush sends push to at most 100 tokens in one request.
func (s *Sender) SendPush(ctx context.Context, tokens []string, push notification.Push) ([]notification.PushResult, error) {
	messages := make([]message, len(tokens))
	for index, token := range tokens {
		messages[index] = message{
			To: token, Title: push.Title, Body: push.Body, Data: push.Data,
			Sound: "default", Priority: "high", ChannelID: androidChannelID,
		}
	}
	tickets, err := postJSON[[]outcome](ctx, s, "send", messages)
	if err != nil {
		return nil, fmt.Errorf("send Expo push: %w", err)
	}
	if len(tickets) != len(tokens) {
		return nil, fmt.Errorf("send Expo push: received %d tickets for %d tokens", len(tickets), len(tokens))
	}
	results := make([]notification.PushResult, len(tickets))
	for index, ticket := range tickets {
		results[index] = ticket.toResult()
	}
	return results, nil
}

// GetReceipts reads the receipts of at most 1,000 tickets.
func (s *Sender) GetReceipts(ctx context.Context, ticketIDs []string) (map[string]notification.PushResult, error) {
	receipts, err := postJSON[map[string]outcome](ctx, s, "getReceipts", map[string][]string{"ids": ticketIDs})
	if err != nil {
		return nil, fmt.Errorf("get Expo push receipts: %w", err)
	}
	results := make(map[string]notification.PushResult, len(receipts))
	for ticketID, receipt := range receipts {
		results[ticketID] = receipt.toResult()
	}
	return results, nil
}

func (o outcome) toResult() notification.PushResult {
	switch {
	case o.Status == "ok":
		return notification.PushResult{Status: notification.PushAccepted, TicketID: o.ID}
	case o.Details.Error == "DeviceNotRegistered":
		return notification.PushResult{Status: notification.PushTokenInvalid}
	}
	return notification.PushResult{Status: notification.PushFailed, ErrorCode: o.Details.Error}
}

func postJSON[Data any](ctx context.Context, sender *Sender, operation string, payload any) (Data, error) {
	var result envelope[Data]
	body, err := json.Marshal(payload)
	if err != nil {
		return result.Data, err
	}
	url := sender.baseURL + "/--/api/v2/push/" + operation
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(body))
	if err != nil {
		return result.Data, err
	}
	request.Header.Set("Content-Type", "application/json")
	if sender.accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+sender.accessToken)
	}
	response, err := sender.client.Do(request)
	if err != nil {
		return result.Data, err
	}
	defer response.Body.Close()

	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)
	if response.StatusCode != http.StatusOK || len(result.Errors) > 0 {
		return result.Data, fmt.Errorf("HTTP status %d with error codes %v", response.StatusCode, result.Errors)
	}
	return result.Data, err
}
