// The daily email that lists overdue threads for the review team.

package question

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
)

const (
	reportScanInterval = 5 * time.Minute
	// reportHourUTC is 08:00 in Kampala, which has no daylight saving time.
	reportHourUTC      = 5
	maxReportLineCount = 200
)

// sendOverdueReport sends at most one email a day. A failed send rolls back, so the next scan retries.
func (s *Service) sendOverdueReport(ctx context.Context) error {
	now := s.Clock.Now().UTC()
	if now.Hour() < reportHourUTC {
		return nil
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec("INSERT INTO overdue_reports (report_date) VALUES (?) ON CONFLICT DO NOTHING", now.Format(time.DateOnly))
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		threadCount, err := CountOverdue(tx)
		if err != nil || threadCount == 0 {
			return err
		}
		var views []ThreadView
		err = selectViews(tx).Scopes(filterOverdue).Order("t.due_at, t.id").Limit(maxReportLineCount).Find(&views).Error
		if err != nil {
			return fmt.Errorf("find overdue threads: %w", err)
		}
		return s.Notifications.SendStaffMail(ctx, fmt.Sprintf("Ensigo overdue questions: %d", threadCount),
			formatReport(views, threadCount, now))
	})
}

// formatReport leaves out the learners and their words, which stay in the app.
func formatReport(views []ThreadView, threadCount int64, now time.Time) string {
	lines := []string{"These questions have had no answer for over 48 hours. Please call their instructors.", ""}
	for _, view := range views {
		lines = append(lines, fmt.Sprintf(`- %s, %s: "%s", waiting for %d hours`,
			view.InstructorName, view.InstructorPhone, view.CourseTitle, int(now.Sub(view.AskedAt).Hours())))
	}
	if omittedCount := threadCount - int64(len(views)); omittedCount > 0 {
		lines = append(lines, fmt.Sprintf("- and %d more", omittedCount))
	}
	return strings.Join(append(lines, "", "The full list is in the app, under Review."), "\n")
}
