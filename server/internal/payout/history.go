// An instructor's sales per course and payout history.

package payout

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ensigo/server/internal/account"
	"ensigo/server/internal/pagination"
)

// CourseSales is the total of one course's sales.
type CourseSales struct {
	CourseID    uuid.UUID
	CourseTitle string
	SaleCount   int
	GrossUgx    int64
	ShareUgx    int64
}

type courseSalesKey struct {
	GrossUgx int64     `json:"g"`
	CourseID uuid.UUID `json:"i"`
}

// ListCourseSales returns the caller's courses that have a sale, highest gross first.
func (s *Service) ListCourseSales(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[CourseSales], error) {
	key, hasCursor, err := pagination.DecodeCursor[courseSalesKey](request)
	if err != nil {
		return pagination.Page[CourseSales]{}, err
	}
	query := s.DB.WithContext(ctx).Table("course_sales AS totals").
		Where("totals.instructor_id = ?", actor.UserID).
		Select("totals.*, course_revisions.title AS course_title").
		Joins("JOIN courses ON courses.id = totals.course_id").
		Joins("JOIN course_revisions ON course_revisions.id = courses.live_revision_id")
	if hasCursor {
		query = query.Where("(totals.gross_ugx, totals.course_id) < (?, ?)", key.GrossUgx, key.CourseID)
	}

	var rows []CourseSales
	err = query.Order("totals.gross_ugx DESC, totals.course_id DESC").Limit(request.GetQueryLimit()).Scan(&rows).Error
	if err != nil {
		return pagination.Page[CourseSales]{}, fmt.Errorf("list course sales: %w", err)
	}
	return pagination.NewPage(rows, request, func(row CourseSales) courseSalesKey {
		return courseSalesKey{GrossUgx: row.GrossUgx, CourseID: row.CourseID}
	})
}

// ListPayouts returns the caller's payouts, newest first. Refunds are not included.
func (s *Service) ListPayouts(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[Transfer], error) {
	query := s.DB.WithContext(ctx).Model(&Transfer{}).Where("user_id = ? AND kind = ?", actor.UserID, KindPayout)
	order := pagination.TimeOrder{TimeColumn: "created_at", IDColumn: "id", Descending: true}
	return pagination.FindByTime(query, request, order, func(payout Transfer) pagination.TimeKey {
		return pagination.TimeKey{Time: payout.CreatedAt, ID: payout.ID}
	})
}
