// A notification.PushSender that logs and keeps each push.

package fake

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"ensigo/server/internal/notification"
)

type sentPush struct {
	tokens []string
	push   notification.Push
}

// PushSender sends nothing. Its zero value is ready to use.
type PushSender struct {
	recorder[sentPush]
	invalidTokens sync.Map
}

// InvalidateToken makes later tickets and receipts report token as invalid, as uninstalling the app does.
func (s *PushSender) InvalidateToken(token string) {
	s.invalidTokens.Store(token, true)
}

// SendPush logs push.
func (s *PushSender) SendPush(ctx context.Context, tokens []string, push notification.Push) ([]notification.PushResult, error) {
	if err := s.record(sentPush{tokens: tokens, push: push}); err != nil {
		return nil, err
	}
	slog.InfoContext(ctx, "fake push", "title", push.Title, "body", push.Body)
	results := make([]notification.PushResult, len(tokens))
	for index, token := range tokens {
		results[index] = s.getResult(token)
	}
	return results, nil
}

// GetReceipts has a receipt for every ticket.
func (s *PushSender) GetReceipts(_ context.Context, ticketIDs []string) (map[string]notification.PushResult, error) {
	receipts := make(map[string]notification.PushResult, len(ticketIDs))
	for _, ticketID := range ticketIDs {
		_, token, _ := strings.Cut(ticketID, " ")
		receipts[ticketID] = s.getResult(token)
	}
	return receipts, nil
}

// ListPushes returns the pushes to token, newest first.
func (s *PushSender) ListPushes(token string) []notification.Push {
	var pushes []notification.Push
	for _, sent := range s.listRecords() {
		if slices.Contains(sent.tokens, token) {
			pushes = append(pushes, sent.push)
		}
	}
	return pushes
}

func (s *PushSender) getResult(token string) notification.PushResult {
	if _, isInvalid := s.invalidTokens.Load(token); isInvalid {
		return notification.PushResult{Status: notification.PushTokenInvalid}
	}
	return notification.PushResult{Status: notification.PushAccepted, TicketID: uuid.NewString() + " " + token}
}
