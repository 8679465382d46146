// Pushes to a user's sessions, and the removal of tokens that tickets or receipts report as invalid.

package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"ensigo/server/internal/database"
)

const (
	receiptScanInterval = time.Minute
	// Expo has a receipt about 15 minutes after a push, and deletes it after 24 hours.
	receiptDelay     = 15 * time.Minute
	receiptLifetime  = 24 * time.Hour
	receiptBatchSize = 1000
	// maxTokenCount bounds one push request to the user's newest sessions.
	maxTokenCount = 20
)

var errNoPushToken = errors.New("the user has no valid push token")

type pushTicket struct {
	ID        string
	SessionID uuid.UUID
	PushToken string
	CreatedAt time.Time
}

// sendPush returns nil if the push service accepted push for at least one of the user's devices.
func (s *Service) sendPush(ctx context.Context, userID uuid.UUID, push Push) error {
	var tokens []string
	err := s.DB.WithContext(ctx).Table("sessions").
		Where("user_id = ? AND push_token IS NOT NULL AND expires_at > ?", userID, database.GetTimestamp(s.Clock)).
		Order("created_at DESC").Limit(maxTokenCount).Pluck("push_token", &tokens).Error
	if err != nil {
		return fmt.Errorf("find push tokens: %w", err)
	}
	if len(tokens) == 0 {
		return errNoPushToken
	}

	results, err := s.Push.SendPush(ctx, tokens, push)
	if err != nil {
		return err
	}
	isAccepted, failure := false, errNoPushToken
	for index, result := range results {
		var storeErr error
		switch result.Status {
		case PushAccepted:
			isAccepted = true
			storeErr = s.saveTicket(ctx, result.TicketID, tokens[index])
		case PushTokenInvalid:
			storeErr = s.removeToken(ctx, tokens[index])
		case PushFailed:
			failure = fmt.Errorf("the push service returned the error %s", result.ErrorCode)
		}
		// Returning storeErr would send the push again.
		if storeErr != nil {
			slog.ErrorContext(ctx, "store push result", "error", storeErr)
		}
	}
	if isAccepted {
		return nil
	}
	return failure
}

func (s *Service) saveTicket(ctx context.Context, ticketID, token string) error {
	return s.DB.WithContext(ctx).Exec(`
		INSERT INTO push_tickets (id, session_id, push_token, created_at)
		SELECT ?, id, push_token, ? FROM sessions WHERE push_token = ?`,
		ticketID, database.GetTimestamp(s.Clock), token).Error
}

func (s *Service) removeToken(ctx context.Context, token string) error {
	return s.DB.WithContext(ctx).Exec("UPDATE sessions SET push_token = NULL WHERE push_token = ?", token).Error
}

func (s *Service) checkReceipts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), database.GetTimestamp(s.Clock)
	if err := db.Where("created_at <= ?", now.Add(-receiptLifetime)).Delete(&pushTicket{}).Error; err != nil {
		return fmt.Errorf("delete expired push tickets: %w", err)
	}
	// Newest first, so that tickets which never get a receipt cannot fill every batch.
	var tickets []pushTicket
	err := db.Where("created_at <= ?", now.Add(-receiptDelay)).
		Order("created_at DESC").Limit(receiptBatchSize).Find(&tickets).Error
	if err != nil || len(tickets) == 0 {
		return err
	}

	tokensByTicketID := make(map[string]string, len(tickets))
	for _, ticket := range tickets {
		tokensByTicketID[ticket.ID] = ticket.PushToken
	}
	receipts, err := s.Push.GetReceipts(ctx, slices.Collect(maps.Keys(tokensByTicketID)))
	if err != nil {
		return err
	}
	for ticketID, receipt := range receipts {
		if receipt.Status == PushFailed {
			slog.WarnContext(ctx, "push was not delivered", "errorCode", receipt.ErrorCode)
		}
		if receipt.Status == PushTokenInvalid {
			if err := s.removeToken(ctx, tokensByTicketID[ticketID]); err != nil {
				return fmt.Errorf("remove push token: %w", err)
			}
		}
	}
	return db.Where("id IN ?", slices.Collect(maps.Keys(receipts))).Delete(&pushTicket{}).Error
}
