// A buyer's position and completion. Each lesson is 100 seconds long.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

type progressFixture struct {
	server    *apitest.Server
	published apitest.Course
	buyer     apitest.User
}

func newProgressFixture(t *testing.T) progressFixture {
	t.Helper()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	return progressFixture{server, published, server.CreateBuyer(published.ID)}
}

// saveProgress saves progress in the first lesson, and returns what the course then shows for it.
func (f progressFixture) saveProgress(progress contract.ProgressRequest) contract.LessonProgress {
	saveLessonProgress(f.buyer, f.published.Lessons[0], progress).RequireStatus(http.StatusNoContent)
	return *getCourseDetail(f.buyer.Client, f.published).Modules[0].Lessons[0].Progress
}

func TestLessonCompletesAtNinetyPercent(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)

	assert.False(t, fixture.saveProgress(contract.ProgressRequest{PositionSec: 89}).Completed)
	assert.True(t, fixture.saveProgress(contract.ProgressRequest{PositionSec: 90}).Completed)
}

func TestLessonCompletionIsPermanent(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)
	fixture.saveProgress(contract.ProgressRequest{PositionSec: 95})

	actual := fixture.saveProgress(contract.ProgressRequest{PositionSec: 0, Completed: new(false)})

	assert.Equal(t, contract.LessonProgress{PositionSec: 0, Completed: true, WatchedAt: apitest.StartTime}, actual)
}

func TestStaleProgressKeepsTheNewerPosition(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)
	expected := fixture.saveProgress(contract.ProgressRequest{PositionSec: 20})

	actual := fixture.saveProgress(contract.ProgressRequest{PositionSec: 70, WatchedAt: new(apitest.StartTime.Add(-time.Second))})

	assert.Equal(t, expected, actual)
}

func TestStaleProgressStillCompletesTheLesson(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)
	fixture.saveProgress(contract.ProgressRequest{PositionSec: 20})

	actual := fixture.saveProgress(
		contract.ProgressRequest{PositionSec: 5, Completed: new(true), WatchedAt: new(apitest.StartTime.Add(-time.Hour))},
	)

	assert.Equal(t, contract.LessonProgress{PositionSec: 20, Completed: true, WatchedAt: apitest.StartTime}, actual)
}

func TestProgressFromAClockThatIsAheadDoesNotBlockLaterProgress(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)
	fixture.saveProgress(contract.ProgressRequest{PositionSec: 20, WatchedAt: new(apitest.StartTime.AddDate(1, 0, 0))})
	fixture.server.Clock.Advance(time.Second)

	assert.Equal(t, 35, fixture.saveProgress(contract.ProgressRequest{PositionSec: 35}).PositionSec)
}

func TestProgressIsPrivateToItsBuyer(t *testing.T) {
	t.Parallel()
	fixture := newProgressFixture(t)
	fixture.saveProgress(contract.ProgressRequest{PositionSec: 20})

	actual := getCourseDetail(fixture.server.CreateBuyer(fixture.published.ID).Client, fixture.published)

	assert.Nil(t, actual.Modules[0].Lessons[0].Progress)
}

func TestOnlyABuyerCanSaveProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	for _, user := range []apitest.User{server.CreateLearner(), published.Author} {
		saveLessonProgress(user, published.Lessons[0], contract.ProgressRequest{PositionSec: 5}).
			RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)
	}
}
