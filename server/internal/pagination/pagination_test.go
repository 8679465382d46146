package pagination_test

import (
	"encoding/base64"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/pagination"
)

type entry struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

func listAllPages(t *testing.T, db *gorm.DB, isDescending bool) []entry {
	t.Helper()
	var entries []entry
	order := pagination.TimeOrder{TimeColumn: "created_at", IDColumn: "id", Descending: isDescending}
	for request := (pagination.Request{Limit: 3}); ; {
		page, err := pagination.FindByTime(db, request, order, func(row entry) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
		require.NoError(t, err)
		require.NotEmpty(t, page.Items)
		entries = append(entries, page.Items...)
		if page.NextCursor == nil {
			return entries
		}
		request.Cursor = *page.NextCursor
	}
}

func TestPagesListEachRowOnceAlsoWithEqualTimestamps(t *testing.T) {
	db := databasetest.Connect(t, databasetest.CreateDatabase(t), clockwork.NewRealClock())
	require.NoError(t, db.Exec(`CREATE TABLE entries AS
		SELECT gen_random_uuid() AS id, now() + index / 4 * interval '1 microsecond' AS created_at
		FROM generate_series(1, 9) AS index`).Error)
	var expected []entry
	require.NoError(t, db.Order("created_at, id").Find(&expected).Error)

	assert.Equal(t, expected, listAllPages(t, db, false))
	slices.Reverse(expected)
	assert.Equal(t, expected, listAllPages(t, db, true))
}

func TestPageSizeHasADefaultAndIsClamped(t *testing.T) {
	assert.Equal(t, 20, pagination.NewRequest(nil, nil).GetPageSize())
	assert.Equal(t, 50, pagination.NewRequest(nil, new(5000)).GetPageSize())
}

func TestCursorThatNoListIssuedIsRefused(t *testing.T) {
	for _, content := range []string{`[1]`, `{"Title":1}`, `{"Other":"a"}`, `{"Title":"\u0000"}`, `{`} {
		request := pagination.Request{Cursor: base64.RawURLEncoding.EncodeToString([]byte(content))}

		_, _, err := pagination.DecodeCursor[struct{ Title string }](request)

		assert.ErrorIs(t, err, pagination.ErrInvalidCursor, content)
	}
}

func FuzzDecodeCursorReturnsAKeyOrErrInvalidCursor(f *testing.F) {
	f.Add([]byte(`{"t":"2026-03-02T06:00:00Z","i":"0b0e0c9e-6c1d-4a8e-9f55-3d2f1a7b8c90"}`))
	f.Add([]byte("\xff"))
	f.Fuzz(func(t *testing.T, content []byte) {
		request := pagination.Request{Cursor: base64.RawURLEncoding.EncodeToString(content)}
		if _, _, err := pagination.DecodeCursor[pagination.TimeKey](request); err != nil {
			require.ErrorIs(t, err, pagination.ErrInvalidCursor)
		}
	})
}
