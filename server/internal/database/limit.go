// Writes LIMIT as a literal, so that PostgreSQL can reuse the plan of a page's query.

package database

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// buildLimit replaces GORM's bound parameter. PostgreSQL costs an unknown limit as a tenth of all
// rows, so it rejects the prepared statement's generic plan and plans every execution again.
func buildLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, _ := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	// The builder is a strings.Builder, which never fails.
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}
