// Delivery of outbox rows, at least once, with exponential backoff.

package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ensigo/server/internal/database"
	"ensigo/server/internal/task"
)

// The background tasks of this package.
const (
	TaskDeliver       task.Type = "notification:deliver"
	TaskCheckReceipts task.Type = "notification:check-receipts"
)

const (
	deliveryScanInterval = 2 * time.Second
	deliveryScanLimit    = 500
	deliveryTimeout      = 45 * time.Second
	// firstRetryDelay exceeds deliveryTimeout, so it is also the lease of an attempt.
	firstRetryDelay = time.Minute
	// maxAttemptCount spans about 8.5 hours.
	maxAttemptCount = 10
	// maxPushAttemptCount is how many pushes may fail before a pushOrSms notification goes by SMS.
	maxPushAttemptCount = 3
)

type recipient struct {
	// Phone is nil for a deleted user.
	Phone    *string
	Language string
}

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{
			Type:         TaskDeliver,
			Run:          s.deliverNotification,
			ListDueIDs:   s.listDueIDs,
			ScanInterval: deliveryScanInterval,
			Timeout:      deliveryTimeout,
		},
		task.NewSweep(TaskCheckReceipts, receiptScanInterval, s.checkReceipts),
	}
}

func (s *Service) listDueIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Notification{}).
		Where("next_attempt_at <= ?", database.GetTimestamp(s.Clock)).
		Order("next_attempt_at").Limit(deliveryScanLimit).Pluck("id", &ids).Error
	return ids, err
}

func (s *Service) deliverNotification(ctx context.Context, id uuid.UUID) error {
	notification, isClaimed, err := s.claimAttempt(ctx, id)
	if err != nil || !isClaimed {
		return err
	}
	if err := s.sendNotification(ctx, notification); err != nil {
		if notification.AttemptCount < maxAttemptCount {
			return fmt.Errorf("send %s notification, attempt %d: %w", notification.Kind, notification.AttemptCount, err)
		}
		slog.ErrorContext(ctx, "notification dropped after its last attempt", "kind", notification.Kind, "error", err)
	}
	return s.DB.WithContext(ctx).Delete(&notification).Error
}

// claimAttempt schedules the next attempt before this one starts, so that only one worker sends a due row.
func (s *Service) claimAttempt(ctx context.Context, id uuid.UUID) (notification Notification, isClaimed bool, err error) {
	now := database.GetTimestamp(s.Clock)
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE notifications
		SET attempt_count = attempt_count + 1,
		    next_attempt_at = ?::timestamptz + make_interval(secs => ? * 2 ^ attempt_count)
		WHERE id = ? AND next_attempt_at <= ?
		RETURNING *`, now, firstRetryDelay.Seconds(), id, now).Find(&notification)
	return notification, result.RowsAffected == 1, result.Error
}

func (s *Service) sendNotification(ctx context.Context, notification Notification) error {
	var user recipient
	err := s.DB.WithContext(ctx).Table("users").Select("phone, language").Take(&user, "id = ?", notification.UserID).Error
	if err != nil {
		return fmt.Errorf("find recipient: %w", err)
	}
	if user.Phone == nil {
		return nil
	}

	channel := templates[notification.Kind].channel
	if channel != smsOnly {
		err := s.sendPush(ctx, notification.UserID, renderPush(notification.Content, user.Language))
		hasNoToken := errors.Is(err, errNoPushToken)
		switch {
		case err == nil, hasNoToken && channel == pushOnly:
			return nil
		case !hasNoToken && (channel == pushOnly || notification.AttemptCount < maxPushAttemptCount):
			return err
		}
	}
	return s.Sms.SendSms(ctx, *user.Phone, renderSms(notification.Content, user.Language))
}
