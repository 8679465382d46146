// The library and the lesson that Continue opens.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func getLatestLibraryCourse(buyer apitest.User) contract.LibraryCourse {
	return apitest.Decode[contract.LibraryCoursePage](buyer.Get("/library"), http.StatusOK).Items[0]
}

func watchLesson(server *apitest.Server, buyer apitest.User, lesson contract.LessonDraft, positionSec int) {
	server.Clock.Advance(time.Minute)
	saveLessonProgress(buyer, lesson, contract.ProgressRequest{PositionSec: positionSec}).RequireStatus(http.StatusNoContent)
}

func TestLibraryListsOwnedCoursesLatestPurchaseFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	first, second := server.PublishCourse(author), server.PublishCourse(author)
	server.PublishCourse(author)
	buyer := server.CreateBuyer(first.ID)
	server.Clock.Advance(time.Minute)
	server.GrantCourse(buyer, second.ID)
	unlistCourse(first)

	firstPage := apitest.Decode[contract.LibraryCoursePage](buyer.Get("/library?limit=1"), http.StatusOK)
	lastPage := apitest.Decode[contract.LibraryCoursePage](
		buyer.Get("/library?limit=1&cursor="+*firstPage.NextCursor),
		http.StatusOK,
	)

	assert.Equal(t, []uuid.UUID{second.ID, first.ID}, []uuid.UUID{firstPage.Items[0].ID, lastPage.Items[0].ID})
	assert.Nil(t, lastPage.NextCursor)
}

func TestContinueOpensTheFirstIncompleteLessonByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)
	assert.Equal(t, "Housing", getLatestLibraryCourse(buyer).NextLesson.Title)

	watchLesson(server, buyer, published.Lessons[0], 100)

	assert.Equal(t, &contract.LessonReference{ID: published.Lessons[1].ID, Title: "Feeding"},
		getLatestLibraryCourse(buyer).NextLesson)
}

func TestContinueOpensTheMostRecentlyWatchedIncompleteLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)

	watchLesson(server, buyer, published.Lessons[0], 10)
	watchLesson(server, buyer, published.Lessons[1], 10)

	assert.Equal(t, "Feeding", getLatestLibraryCourse(buyer).NextLesson.Title)
}

func TestContinueSkipsABlockedLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	blockLesson(server.CreateReviewer(), published.Lessons[0], "Unsafe dose.")

	assert.Equal(t, "Feeding", getLatestLibraryCourse(server.CreateBuyer(published.ID)).NextLesson.Title)
}

func TestCompletedCourseHasNoNextLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)

	for _, lesson := range published.Lessons {
		watchLesson(server, buyer, lesson, 100)
	}

	actual := getLatestLibraryCourse(buyer)
	assert.Equal(t, 2, actual.CompletedLessonCount)
	assert.Nil(t, actual.NextLesson)
}

func TestRevisionThatReordersAndAddsLessonsKeepsProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer, housing, feeding := server.CreateBuyer(published.ID), published.Lessons[0], published.Lessons[1]
	watchLesson(server, buyer, housing, 100)
	watchLesson(server, buyer, feeding, 40)
	published.Draft.Modules[0].Lessons = []contract.LessonDraft{server.CreateLesson(published.Author, "Budget"), feeding, housing}

	server.PublishDraft(server.SaveDraft(published))

	lessons := getCourseDetail(buyer.Client, published).Modules[0].Lessons
	assert.Nil(t, lessons[0].Progress)
	assert.Equal(t, 40, lessons[1].Progress.PositionSec)
	assert.True(t, lessons[2].Progress.Completed)
	actual := getLatestLibraryCourse(buyer)
	assert.Equal(t, []int{1, 3}, []int{actual.CompletedLessonCount, actual.LessonCount})
}

func TestRemovedLessonNoLongerCountsAsCompleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)
	watchLesson(server, buyer, published.Lessons[0], 100)
	published.Draft.Modules[0].Lessons = published.Lessons[1:]

	server.PublishDraft(server.SaveDraft(published))

	actual := getLatestLibraryCourse(buyer)
	assert.Equal(t, []int{0, 1}, []int{actual.CompletedLessonCount, actual.LessonCount})
}
