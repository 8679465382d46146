// The catalog: listed courses in tiers of relevance, each tier newest first.

package course

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/usertext"
)

// Filter narrows the catalog. An empty field matches every course.
type Filter struct {
	Category       string
	SpokenLanguage string
	InstructorID   *uuid.UUID
	Query          string
}

// Summary is a course in the catalog.
type Summary struct {
	RatingTotals
	CourseID       uuid.UUID
	Title          string
	Category       string
	SpokenLanguage string
	ThumbnailKey   string
	InstructorName string
	PriceUgx       int64
	LessonCount    int
	IsOwned        bool
	PublishedAt    time.Time
	TierIndex      int
}

type catalogKey struct {
	pagination.TimeKey
	TierIndex int `json:"r"`
}

const summaryColumns = `
	e.course_id, e.title, e.category, e.spoken_language, e.thumbnail_key, e.instructor_name, e.price_ugx,
	e.lesson_count, e.published_at, e.rating_count, e.rating_sum, ?::integer AS tier_index,
	e.course_id IN (SELECT course_id FROM entitlements WHERE user_id = ?) AS is_owned`

// ListCourses returns listed courses: by relevance to filter.Query if there is one, and otherwise
// with those in actor's enterprises first. It reads a tier only if the earlier ones leave room.
func (s *Service) ListCourses(
	ctx context.Context, actor account.Actor, filter Filter, request pagination.Request,
) (pagination.Page[Summary], error) {
	key, hasCursor, err := pagination.DecodeCursor[catalogKey](request)
	if err != nil {
		return pagination.Page[Summary]{}, err
	}
	db := s.DB.WithContext(ctx)
	tiers, err := listTiers(db, actor, filter)
	if err != nil {
		return pagination.Page[Summary]{}, err
	}

	var summaries []Summary
	for tierIndex := max(key.TierIndex, 0); tierIndex < len(tiers) && len(summaries) < request.GetQueryLimit(); tierIndex++ {
		query := filterCatalog(db, filter).Select(summaryColumns, tierIndex, actor.UserID).Where(tiers[tierIndex])
		if hasCursor && tierIndex == key.TierIndex {
			query = query.Where("(e.published_at, e.course_id) < (?, ?)", key.Time, key.ID)
		}
		var rows []Summary
		err := query.Order("e.published_at DESC, e.course_id DESC").
			Limit(request.GetQueryLimit() - len(summaries)).Find(&rows).Error
		if err != nil {
			return pagination.Page[Summary]{}, fmt.Errorf("find catalog entries: %w", err)
		}
		summaries = append(summaries, rows...)
	}
	return pagination.NewPage(summaries, request, func(summary Summary) catalogKey {
		return catalogKey{pagination.TimeKey{Time: summary.PublishedAt, ID: summary.CourseID}, summary.TierIndex}
	})
}

// listTiers returns disjoint conditions on catalog_entries e, most relevant first.
func listTiers(db *gorm.DB, actor account.Actor, filter Filter) ([]clause.Expr, error) {
	if query := usertext.CleanLine(filter.Query); query != "" {
		return listSearchTiers(db, query)
	}
	singleTier := []clause.Expr{gorm.Expr("true")}
	if actor.IsAnonymous() || filter.Category != "" {
		return singleTier, nil
	}

	user, err := account.FindUser(db, actor.UserID)
	if err != nil || len(user.Enterprises) == 0 {
		return singleTier, err
	}
	return []clause.Expr{
		gorm.Expr("e.category = ANY (?::text[])", user.Enterprises),
		gorm.Expr("e.category <> ALL (?::text[])", user.Enterprises),
	}, nil
}

func filterCatalog(db *gorm.DB, filter Filter) *gorm.DB {
	query := db.Table("catalog_entries e")
	if filter.Category != "" {
		query = query.Where("e.category = ?", filter.Category)
	}
	if filter.SpokenLanguage != "" {
		query = query.Where("e.spoken_language = ?", filter.SpokenLanguage)
	}
	if filter.InstructorID != nil {
		query = query.Where("e.instructor_id = ?", filter.InstructorID)
	}
	return query
}
