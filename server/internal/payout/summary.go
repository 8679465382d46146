// An instructor's totals and weekly earnings.

package payout

import (
	"context"
	"fmt"
	"time"

	"ensigo/server/internal/account"
)

const summaryWeekCount = 8

// Totals always satisfy ShareUgx = PaidUgx + QueuedUgx + PendingUgx.
type Totals struct {
	GrossUgx   int64
	ShareUgx   int64
	PaidUgx    int64
	QueuedUgx  int64
	PendingUgx int64
}

// WeeklyEarning is the share earned in the week from the Monday StartDate.
type WeeklyEarning struct {
	StartDate time.Time
	ShareUgx  int64
}

// Summary is the earnings screen. Its dates are in Kampala time, and Weeks is oldest first.
type Summary struct {
	Totals
	NextBatchAt time.Time
	Weeks       []WeeklyEarning
}

// GetSummary returns the caller's own earnings, which are zero for someone with no sale.
func (s *Service) GetSummary(ctx context.Context, actor account.Actor) (Summary, error) {
	now := s.Clock.Now()
	summary := Summary{NextBatchAt: GetNextBatchTime(now)}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT coalesce(sum(gross_ugx), 0) AS gross_ugx,
		       coalesce(sum(share_ugx), 0) AS share_ugx,
		       coalesce(sum(share_ugx) FILTER (WHERE transfers.status = 'sent'), 0) AS paid_ugx,
		       coalesce(sum(share_ugx) FILTER (WHERE transfers.status = 'queued'), 0) AS queued_ugx,
		       coalesce(sum(share_ugx) FILTER (WHERE payout_id IS NULL), 0) AS pending_ugx
		FROM earnings LEFT JOIN transfers ON transfers.id = payout_id AND transfers.user_id = instructor_id
		WHERE instructor_id = ?`, actor.UserID).Scan(&summary.Totals).Error
	if err != nil {
		return Summary{}, fmt.Errorf("sum earnings: %w", err)
	}
	summary.Weeks, err = s.listWeeklyEarnings(ctx, actor, now)
	return summary, err
}

func (s *Service) listWeeklyEarnings(ctx context.Context, actor account.Actor, now time.Time) ([]WeeklyEarning, error) {
	firstWeekStart := getWeekStart(now).Add(-(summaryWeekCount - 1) * week)
	var rows []WeeklyEarning
	err := s.DB.WithContext(ctx).Model(&Earning{}).
		Select("date_bin('7 days', created_at, ?) AS start_date, sum(share_ugx) AS share_ugx", firstWeekStart).
		Where("instructor_id = ?", actor.UserID).
		Where("created_at >= ? AND created_at < ?", firstWeekStart, firstWeekStart.Add(summaryWeekCount*week)).
		Group("start_date").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum weekly earnings: %w", err)
	}

	weeks := make([]WeeklyEarning, summaryWeekCount)
	for index := range weeks {
		weeks[index].StartDate = firstWeekStart.Add(time.Duration(index) * week)
	}
	for _, row := range rows {
		weeks[row.StartDate.Sub(firstWeekStart)/week].ShareUgx = row.ShareUgx
	}
	return weeks, nil
}
