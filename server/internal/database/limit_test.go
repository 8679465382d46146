package database_test

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"ensigo/server/internal/database/databasetest"
)

func TestLimitIsALiteralWhileValuesStayBound(t *testing.T) {
	db := databasetest.Open(t, clockwork.NewRealClock()).Session(&gorm.Session{DryRun: true})

	actual := db.Table("users").Where("name = ?", "Sarah").Limit(21).Find(&[]map[string]any{}).Statement.SQL.String()

	assert.Equal(t, `SELECT * FROM "users" WHERE name = $1 LIMIT 21`, actual)
}
