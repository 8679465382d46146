// Applying to teach.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/notification"
)

func TestSubmittedApplicationIsPendingWithCleanValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateLearner()
	first := mediatest.CreatePhoto(t, server.DB, applicant.ID, media.PurposeFarm)
	second := mediatest.CreatePhoto(t, server.DB, applicant.ID, media.PurposeFarm)
	request := apitest.NewApplicationRequest()
	request.Bio, request.MomoNumber, request.PhotoIds = "  Nnunda enkoko 🐔\r\n", "0772 000-111", []uuid.UUID{second.ID, first.ID}

	actual := apitest.Decode[contract.Application](applicant.Put("/instructor/application", request), http.StatusOK)

	assert.Equal(t, contract.ApplicationStatusPending, actual.Status)
	assert.Equal(t, "Nnunda enkoko 🐔", actual.Bio)
	assert.Equal(t, "+256772000111", actual.MomoNumber)
	require.Len(t, actual.Photos, 2)
	assert.Equal(t, second.ID, actual.Photos[0].ID)
	assert.Equal(t, first.ID, actual.Photos[1].ID)
}

func TestApplicationIsNotFoundBeforeApplying(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateLearner().Get("/instructor/application").RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestRepeatedApplicationKeepsItsSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, reviewer := server.CreateApplicant(), server.CreateReviewer()
	expected := getOldestApplication(reviewer)
	server.Clock.Advance(time.Minute)

	applicant.Put("/instructor/application", apitest.NewApplicationRequest()).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getOldestApplication(reviewer))
}

func TestPendingOrApprovedApplicationCannotBeChanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.NewApplicationRequest()
	request.MomoNumber = "0701 999 888"

	for _, user := range []apitest.User{server.CreateApplicant(), server.CreateInstructor()} {
		user.Put("/instructor/application", request).RequireError(http.StatusConflict, contract.ErrorCodeApplicationNotEditable)
	}
}

func TestRejectedApplicantSeesTheReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()

	rejectOldestApplication(server.CreateReviewer(), "Add a photo of your farm.")

	actual := getOwnApplication(applicant)
	assert.Equal(t, contract.ApplicationStatusRejected, actual.Status)
	assert.Equal(t, new("Add a photo of your farm."), actual.Reason)
	assert.Equal(t, []notification.Kind{notification.KindApplicationRejected}, listScheduledKinds(server, applicant))
}

func TestResubmittedApplicationIsPendingAndKeepsItsFirstCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()
	firstCourse := server.CreateDraft(applicant)
	rejectOldestApplication(server.CreateReviewer(), "Say more.")

	actual := apitest.Decode[contract.Application](
		applicant.Put("/instructor/application", apitest.NewApplicationRequest()),
		http.StatusOK,
	)

	assert.Equal(t, contract.ApplicationStatusPending, actual.Status)
	assert.Nil(t, actual.Reason)
	assert.Equal(t, &firstCourse.ID, actual.FirstCourseID)
}

func TestReviewerCannotApplyToTeach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateReviewer().Put("/instructor/application", apitest.NewApplicationRequest()).
		RequireError(http.StatusForbidden, contract.ErrorCodeReviewerCannotTeach)
}

func TestApplicationNeedsACompleteProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(server.GeneratePhone())

	user.Put("/instructor/application", apitest.NewApplicationRequest()).
		RequireError(http.StatusConflict, contract.ErrorCodeProfileIncomplete)
}

func TestApplicationRefusesAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.NewApplicationRequest()
	request.PhotoIds = []uuid.UUID{mediatest.CreatePhoto(t, server.DB, server.CreateLearner().ID, media.PurposeFarm).ID}

	server.CreateLearner().Put("/instructor/application", request).RequireFieldError("photoIds", contract.FieldErrorCodeInvalid)
}

func TestApplicationRefusesABlankBio(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.NewApplicationRequest()
	request.Bio = " \u200b\n"

	server.CreateLearner().Put("/instructor/application", request).RequireFieldError("bio", contract.FieldErrorCodeRequired)
}
