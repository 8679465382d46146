// Creating a course, and the rules of an applicant's first course.

package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func newCourseRequest() contract.CourseRequest {
	return contract.CourseRequest{ID: uuid.New(), Details: apitest.NewCourseDetails()}
}

func TestCourseCreationNeedsAnApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateLearner().Post("/instructor/courses", newCourseRequest()).
		RequireError(http.StatusForbidden, contract.ErrorCodeApplicationRequired)
}

func TestRepeatedCourseCreationReturnsTheSameCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, request := server.CreateApplicant(), newCourseRequest()
	expected := apitest.Decode[contract.AuthoredCourse](applicant.Post("/instructor/courses", request), http.StatusCreated)

	actual := apitest.Decode[contract.AuthoredCourse](applicant.Post("/instructor/courses", request), http.StatusCreated)

	assert.Equal(t, expected, actual)
}

func TestCourseCreationRefusesAnotherAuthorsID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newCourseRequest()
	server.CreateInstructor().Post("/instructor/courses", request).RequireStatus(http.StatusCreated)

	server.CreateInstructor().Post("/instructor/courses", request).RequireError(http.StatusConflict, contract.ErrorCodeIDConflict)
}

func TestPendingApplicantCreatesOneCourseUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { applicant.Post("/instructor/courses", newCourseRequest()) })
	}
	group.Wait()

	courses := apitest.Decode[contract.AuthoredCourseSummaryPage](applicant.Get("/instructor/courses"), http.StatusOK).Items
	require.Len(t, courses, 1)
	assert.Equal(t, &courses[0].ID, getOwnApplication(applicant).FirstCourseID)
	applicant.Post("/instructor/courses", newCourseRequest()).
		RequireError(http.StatusConflict, contract.ErrorCodeFirstCourseExists)
}

func TestDiscardedFirstCourseCanBeReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()
	applicant.Delete(server.CreateDraft(applicant).GetAuthoringPath() + "/draft").RequireStatus(http.StatusNoContent)

	applicant.Post("/instructor/courses", newCourseRequest()).RequireStatus(http.StatusCreated)
}

func TestRejectedApplicantCannotCreateACourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()
	rejectOldestApplication(server.CreateReviewer(), "Say more.")

	applicant.Post("/instructor/courses", newCourseRequest()).
		RequireError(http.StatusConflict, contract.ErrorCodeApplicationNotApproved)
}

func TestFirstCourseStaysInReviewUntilTheApplicationIsApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reviewer, firstCourse := server.CreateReviewer(), server.CreateDraft(server.CreateApplicant())
	approval := newApproval(server.SubmitDraft(firstCourse))

	decideCourse(reviewer, firstCourse, approval).RequireError(http.StatusConflict, contract.ErrorCodeApplicationNotApproved)
	assert.Equal(t, contract.CourseStatusInReview, getAuthoredCourse(firstCourse).Status)

	pending := getOldestApplication(reviewer)
	decideApplication(reviewer, pending.ID, newApproval(pending.SubmissionID)).RequireStatus(http.StatusNoContent)
	decideCourse(reviewer, firstCourse, approval).RequireStatus(http.StatusNoContent)
	assert.Equal(t, contract.CourseStatusPublished, getAuthoredCourse(firstCourse).Status)
}

func TestRejectedApplicationReturnsItsFirstCourseToABlockedDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstCourse := server.CreateDraft(server.CreateApplicant())
	server.SubmitDraft(firstCourse)

	rejectOldestApplication(server.CreateReviewer(), "Say more.")

	actual := getAuthoredCourse(firstCourse)
	assert.Equal(t, contract.CourseStatusDraft, actual.Status)
	assert.Equal(t, []contract.SubmitBlocker{contract.SubmitBlockerApplicationRejected}, actual.SubmitBlockers)
}
