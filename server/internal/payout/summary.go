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

// totalsQuery reads no row of earnings. The ledger audit checks that it agrees with them.
const totalsQuery = `
	SELECT *, share_ugx - paid_ugx - queued_ugx AS pending_ugx
	FROM (
		SELECT coalesce(sum(gross_ugx), 0) AS gross_ugx, coalesce(sum(share_ugx), 0) AS share_ugx
		FROM course_sales WHERE instructor_id = ?
	) sales, (
		SELECT coalesce(sum(amount_ugx) FILTER (WHERE status = 'sent'), 0) AS paid_ugx,
		       coalesce(sum(amount_ugx) FILTER (WHERE status = 'queued'), 0) AS queued_ugx
		FROM transfers WHERE user_id = ? AND kind = 'payout'
	) payouts`

// GetSummary returns the caller's own earnings, which are zero for someone with no sale.
func (s *Service) GetSummary(ctx context.Context, actor account.Actor) (Summary, error) {
	now := s.Clock.Now()
	summary := Summary{NextBatchAt: GetNextBatchTime(now)}
	err := s.DB.WithContext(ctx).Raw(totalsQuery, actor.UserID, actor.UserID).Scan(&summary.Totals).Error
	if err != nil {
		return Summary{}, fmt.Errorf("sum earnings: %w", err)
	}
	summary.Weeks, err = s.listWeeklyEarnings(ctx, actor, now)
	return summary, err
}

func (s *Service) listWeeklyEarnings(ctx context.Context, actor account.Actor, now time.Time) ([]WeeklyEarning, error) {
	firstWeekStart := getWeekStart(now).Add(-(summaryWeekCount - 1) * week)
	var rows []WeeklyEarning
	err := s.DB.WithContext(ctx).Select("start_date", "share_ugx").
		Where("instructor_id = ? AND start_date BETWEEN ? AND ?", actor.UserID, firstWeekStart, getWeekStart(now)).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find weekly earnings: %w", err)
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
