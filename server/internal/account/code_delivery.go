// Creates one-time codes and sends them by SMS, within the limits on SMS spending.

package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/phone"
)

// ResendInterval is the minimum time between two codes for one phone and purpose.
const ResendInterval = time.Minute

const (
	codeLimitWindow = time.Hour
	smsTimeout      = 15 * time.Second
)

// CodeLimits are the most codes that may be sent in an hour.
type CodeLimits struct {
	PerPhone int
	PerIP    int
	Total    int
}

// SendSignInCode sends a code to phoneInput, whether or not it has an account.
func (s *Service) SendSignInCode(ctx context.Context, phoneInput, language, clientIP string) error {
	phoneNumber, err := phone.Parse("phone", phoneInput)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, phoneNumber, notification.PurposeSignIn, cmp.Or(language, defaultLanguage), clientIP)
}

// SendPayoutNumberCode sends the phone of actor a code that only VerifyPayoutNumberCode accepts.
func (s *Service) SendPayoutNumberCode(ctx context.Context, actor Actor, clientIP string) error {
	user, err := FindUser(s.DB.WithContext(ctx), actor.UserID)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, user.Phone, notification.PurposePayoutNumber, user.Language, clientIP)
}

func (s *Service) sendCode(
	ctx context.Context, phoneNumber string, purpose notification.CodePurpose, language, clientIP string,
) error {
	row, code, err := s.generateCode(phoneNumber, purpose, clientIP)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// One lock for all phones keeps the IP and total limits exact.
		if err := database.LockKey(tx, "one-time codes"); err != nil {
			return err
		}
		if err := s.checkSendLimits(tx, row); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return err
	}

	// A client that disconnects must not abort the SMS, or leave a code that was never sent.
	ctx = context.WithoutCancel(ctx)
	sendContext, cancel := context.WithTimeout(ctx, smsTimeout)
	defer cancel()
	if err := s.Notifications.SendCode(sendContext, phoneNumber, language, purpose, code); err != nil {
		slog.ErrorContext(ctx, "send one-time code", "error", errors.Join(err, s.DB.WithContext(ctx).Delete(&row).Error))
		return ErrSmsUnavailable
	}
	return nil
}

func (s *Service) checkSendLimits(tx *gorm.DB, row oneTimeCode) error {
	now := row.CreatedAt
	if _, err := findUnlockedAttempt(tx, row.Phone, now); err != nil {
		return err
	}

	for _, limit := range []struct {
		codes    *gorm.DB
		maxCount int
	}{
		{tx.Where("phone = ?", row.Phone), s.CodeLimits.PerPhone},
		{tx.Where("client_ip = ?", row.ClientIP), s.CodeLimits.PerIP},
		{tx, s.CodeLimits.Total},
	} {
		retryDelay, err := findRetryDelay(limit.codes, limit.maxCount, codeLimitWindow, now)
		if err != nil {
			return err
		}
		if retryDelay > 0 {
			return ErrCodeLimitReached.WithRetryAfter(retryDelay)
		}
	}

	unusedCodes := tx.Where("phone = ? AND purpose = ? AND used_at IS NULL", row.Phone, row.Purpose)
	retryDelay, err := findRetryDelay(unusedCodes, 1, ResendInterval, now)
	if err == nil && retryDelay > 0 {
		return ErrResendTooSoon.WithRetryAfter(min(retryDelay, ResendInterval))
	}
	return err
}

// findRetryDelay returns the time until fewer than maxCount of codes are younger than window.
func findRetryDelay(codes *gorm.DB, maxCount int, window time.Duration, now time.Time) (time.Duration, error) {
	var creationTimes []time.Time
	err := codes.Model(&oneTimeCode{}).Where("created_at > ?", now.Add(-window)).
		Order("created_at DESC").Offset(maxCount-1).Limit(1).Pluck("created_at", &creationTimes).Error
	if err != nil {
		return 0, fmt.Errorf("count recent codes: %w", err)
	}
	if len(creationTimes) == 0 {
		return 0, nil
	}
	return creationTimes[0].Add(window).Sub(now), nil
}
