// Package demo loads the dev server's demo data through the real services and media pipeline.
//
// The data is a list of steps. Each commits in one transaction with a row in demo_steps, so an
// interrupted load resumes at its next step, and the catalog fills while the server is in use.
package demo

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/app"
)

// step is one unit of demo data. Its videos are ready before apply runs.
type step struct {
	name   string
	videos []videoSource
	apply  func(context.Context, *history) error
}

// Load applies the steps that the database of live lacks.
func Load(ctx context.Context, live *app.App) error {
	data, err := readContent()
	if err != nil {
		return err
	}
	db := live.DB.WithContext(ctx)
	if err := db.Exec("CREATE TABLE IF NOT EXISTS demo_steps (name text PRIMARY KEY)").Error; err != nil {
		return err
	}
	for _, step := range listSteps(data) {
		if err := runStep(ctx, live, data, step); err != nil {
			return fmt.Errorf("load demo step %q: %w", step.name, err)
		}
	}
	slog.InfoContext(ctx, "demo data is loaded")
	return nil
}

func listSteps(data content) []step {
	steps := []step{{name: "people", apply: createPeople}}
	firstBuyerIndex := 0
	for index, course := range data.Courses {
		steps = append(steps, newCourseStep(course, index, firstBuyerIndex))
		firstBuyerIndex += len(course.Stars)
	}
	return append(steps, newShortsStep(data.Shorts), step{name: "payouts", apply: sendPayouts})
}

func runStep(ctx context.Context, live *app.App, data content, step step) error {
	db := live.DB.WithContext(ctx)
	var rowCount int64
	if err := db.Table("demo_steps").Where("name = ?", step.name).Count(&rowCount).Error; err != nil || rowCount > 0 {
		return err
	}
	slog.InfoContext(ctx, "loading demo data", "step", step.name)
	if err := createVideos(ctx, live, data, step.videos); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		history := newHistory(live, tx, data)
		if err := step.apply(ctx, history); err != nil {
			return err
		}
		if err := history.discardNotifications(); err != nil {
			return err
		}
		return tx.Exec("INSERT INTO demo_steps VALUES (?)", step.name).Error
	})
}

// deriveID gives a demo record the same ID in every run and database.
func deriveID(kind, title string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(kind+":"+title))
}
