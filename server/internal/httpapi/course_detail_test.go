// A course's page and its rating.

package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media/mediatest"
)

func rateCourse(user apitest.User, rated apitest.Course, stars int) apitest.Response {
	return user.Put(rated.GetPath()+"/rating", contract.RatingRequest{Stars: stars})
}

func TestCourseDetailHasItsOutlineTotalsAndOnePreview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	published := server.PublishCourse(author, func(draft *contract.CourseDraft) {
		lessons := []contract.LessonDraft{server.CreateLesson(author, "Selling")}
		draft.Modules = append(draft.Modules, contract.ModuleDraft{ID: uuid.New(), Title: "Market", Lessons: lessons})
	})

	actual := getCourseDetail(server.NewAnonymousClient(), published)

	assert.Equal(t, 3, actual.LessonCount)
	assert.Equal(t, 3*mediatest.VideoDurationSec, actual.DurationSec)
	assert.EqualValues(t, 3*mediatest.VideoSizeBytes, actual.SizeBytes)
	require.Len(t, actual.Modules, 2)
	first, second := actual.Modules[0].Lessons, actual.Modules[1].Lessons
	assert.Equal(t, []bool{true, false, false}, []bool{first[0].IsPreview, first[1].IsPreview, second[0].IsPreview})
}

func TestCourseDetailHasTheInstructorsProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	application := apitest.NewApplicationRequest()

	actual := getCourseDetail(server.NewAnonymousClient(), published).Instructor

	assert.Equal(t, contract.InstructorProfile{
		ID: published.Author.ID, Name: apitest.InstructorName, Bio: application.Bio, Enterprises: application.Enterprises,
		YearsFarming: application.YearsFarming, District: &application.District,
	}, actual)
}

func TestOnlyABuyerOwnsACourseThatAuthorAndReviewerCanAlsoPlay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	cases := map[string]struct {
		user                apitest.User
		isOwned, canPlayAll bool
	}{
		"learner":  {server.CreateLearner(), false, false},
		"buyer":    {server.CreateBuyer(published.ID), true, true},
		"author":   {published.Author, false, true},
		"reviewer": {server.CreateReviewer(), false, true},
	}

	for name, expected := range cases {
		actual := getCourseDetail(expected.user.Client, published)

		assert.Equal(t, expected.isOwned, actual.IsOwned, name)
		assert.Equal(t, expected.canPlayAll, actual.CanPlayAll, name)
	}
}

func TestUnpublishedCourseHasNoDetail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	server.SubmitDraft(draft)

	server.CreateLearner().Get(draft.GetPath()).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestBuyerHasOneRatingAndCanChangeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)
	rateCourse(server.CreateBuyer(published.ID), published, 4).RequireStatus(http.StatusNoContent)
	rateCourse(buyer, published, 1).RequireStatus(http.StatusNoContent)

	rateCourse(buyer, published, 5).RequireStatus(http.StatusNoContent)

	actual := getCourseDetail(buyer.Client, published)
	assert.Equal(t, &contract.Rating{Average: 4.5, Count: 2}, actual.Rating)
	assert.Equal(t, new(5), actual.OwnRating)
	assert.Equal(t, actual.Rating,
		apitest.Decode[contract.CourseSummaryPage](buyer.Get("/courses"), http.StatusOK).Items[0].Rating)
}

func TestConcurrentRatingsOfOneBuyerCountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)

	var group sync.WaitGroup
	for stars := 1; stars <= 5; stars++ {
		group.Go(func() { assert.Equal(t, http.StatusNoContent, rateCourse(buyer, published, stars).Status) })
	}
	group.Wait()

	actual := getCourseDetail(buyer.Client, published)
	assert.Equal(t, &contract.Rating{Average: float64(*actual.OwnRating), Count: 1}, actual.Rating)
}

func TestOnlyABuyerCanRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	for _, user := range []apitest.User{server.CreateLearner(), published.Author} {
		rateCourse(user, published, 5).RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)
	}
	assert.Nil(t, getCourseDetail(server.NewAnonymousClient(), published).Rating)
}

func TestCourseDetailNamesAnOpenPurchaseUntilItExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, learner := server.PublishCourse(server.CreateInstructor()), server.CreateLearner()
	expected := server.StartPurchase(learner, published.ID, learner.Phone).ID
	assert.Equal(t, &expected, getCourseDetail(learner.Client, published).OpenPurchaseID)

	server.Clock.Advance(3 * time.Minute)

	assert.Nil(t, getCourseDetail(learner.Client, published).OpenPurchaseID)
}
