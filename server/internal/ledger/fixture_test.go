// A buyer, and an instructor with a course of UGX 20,000.

package ledger_test

import (
	"testing"

	"ensigo/server/internal/ledger/ledgertest"
)

type fixture struct {
	*ledgertest.Fixture
	instructor, buyer ledgertest.User
	course            ledgertest.Course
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	f := fixture{Fixture: ledgertest.New(t)}
	f.buyer, f.instructor = f.CreateLearner(), f.CreateInstructor()
	f.course = f.CreateCourse(f.instructor, 20_000)
	return f
}
