// Approving and rejecting applications, courses and shorts.

package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/review"
)

func listReviewRecords(server *apitest.Server) []review.Record {
	var records []review.Record
	require.NoError(server.T, server.DB.Find(&records).Error)
	return records
}

// sendConcurrently returns the status of each request.
func sendConcurrently(requests ...func() apitest.Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()
	return statuses
}

func TestApprovedApplicantBecomesAnInstructor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, reviewer := server.CreateApplicant(), server.CreateReviewer()
	pending := getOldestApplication(reviewer)

	decideApplication(reviewer, pending.ID, newApproval(pending.SubmissionID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, contract.RoleInstructor, apitest.Decode[contract.User](applicant.Get("/me"), http.StatusOK).Role)
	assert.Equal(t, []notification.Kind{notification.KindApplicationApproved}, listScheduledKinds(server, applicant))
}

func TestDecisionOnAnEarlierApplicationSubmissionIsStale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, reviewer := server.CreateApplicant(), server.CreateReviewer()
	earlier := getOldestApplication(reviewer)
	rejectOldestApplication(reviewer, "Say more.")
	applicant.Put("/instructor/application", apitest.NewApplicationRequest()).RequireStatus(http.StatusOK)

	decideApplication(reviewer, earlier.ID, newApproval(earlier.SubmissionID)).
		RequireError(http.StatusConflict, contract.ErrorCodeStaleDecision)
}

func TestOneOfTwoConcurrentApplicationDecisionsWins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, approver, rejecter := server.CreateApplicant(), server.CreateReviewer(), server.CreateReviewer()
	pending := getOldestApplication(approver)

	actual := sendConcurrently(
		func() apitest.Response {
			return decideApplication(approver, pending.ID, newApproval(pending.SubmissionID))
		},
		func() apitest.Response {
			return decideApplication(rejecter, pending.ID, newRejection(pending.SubmissionID, "No."))
		},
	)

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, actual)
	assert.Equal(t, actual[0] == http.StatusNoContent, getOwnApplication(applicant).Status == contract.ApplicationStatusApproved)
	assert.Len(t, listScheduledKinds(server, applicant), 1)
}

func TestOneOfTwoConcurrentCourseDecisionsWins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft, approver, rejecter := server.CreateDraft(server.CreateInstructor()), server.CreateReviewer(), server.CreateReviewer()
	submissionID := server.SubmitDraft(draft)

	actual := sendConcurrently(
		func() apitest.Response { return decideCourse(approver, draft, newApproval(submissionID)) },
		func() apitest.Response { return decideCourse(rejecter, draft, newRejection(submissionID, "No.")) },
	)

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, actual)
	assert.Equal(t, actual[0] == http.StatusNoContent, getAuthoredCourse(draft).Status == contract.CourseStatusPublished)
	assert.Len(t, listReviewRecords(server), 1)
}

func TestApprovalAfterAWithdrawalAndResubmissionIsStale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	approval := newApproval(server.SubmitDraft(draft))
	draft.Author.Delete(draft.GetAuthoringPath() + "/submission").RequireStatus(http.StatusOK)
	server.SubmitDraft(retitleCourse(server, draft, "Unseen by the reviewer"))

	decideCourse(server.CreateReviewer(), draft, approval).RequireError(http.StatusConflict, contract.ErrorCodeStaleDecision)

	assert.Equal(t, contract.CourseStatusInReview, getAuthoredCourse(draft).Status)
}

func TestRejectionNeedsAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft, reviewer := server.CreateDraft(server.CreateInstructor()), server.CreateReviewer()
	submissionID := server.SubmitDraft(draft)

	for _, reason := range []*string{nil, new(""), new(" \n")} {
		rejection := contract.DecisionRequest{SubmissionID: submissionID, Decision: contract.DecisionReject, Reason: reason}
		decideCourse(reviewer, draft, rejection).RequireFieldError("reason", contract.FieldErrorCodeRequired)
	}
}

func TestAuthorSeesTheRejectionReasonUntilResubmitting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	decideCourse(server.CreateReviewer(), draft, newRejection(server.SubmitDraft(draft), "The sound is too low.")).
		RequireStatus(http.StatusNoContent)
	assert.Equal(t, []notification.Kind{notification.KindCourseRejected}, listScheduledKinds(server, draft.Author))

	edited := retitleCourse(server, draft, "Louder")
	assert.Equal(t, new("The sound is too low."), getAuthoredCourse(edited).ReviewReason)

	server.SubmitDraft(edited)
	assert.Nil(t, getAuthoredCourse(edited).ReviewReason)
}

func TestRejectedRevisionLeavesTheLiveOneUntouched(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, visitor := server.PublishCourse(server.CreateInstructor()), server.NewAnonymousClient()
	expected := getCourseDetail(visitor, published)
	submissionID := server.SubmitDraft(retitleCourse(server, published, "Get rich in a week"))

	decideCourse(server.CreateReviewer(), published, newRejection(submissionID, "Misleading title.")).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getCourseDetail(visitor, published))
}

func TestDecisionRecordsWhoWhenAndWhy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft, reviewer := server.CreateDraft(server.CreateInstructor()), server.CreateReviewer()
	submissionID := server.SubmitDraft(draft)

	decideCourse(reviewer, draft, newRejection(submissionID, "Too dark.")).RequireStatus(http.StatusNoContent)

	actual := listReviewRecords(server)
	require.Len(t, actual, 1)
	assert.Equal(t, review.Record{
		ID:           actual[0].ID,
		ReviewerID:   reviewer.ID,
		AuthorID:     draft.Author.ID,
		SubjectKind:  review.SubjectCourse,
		SubjectID:    draft.ID,
		SubmissionID: &submissionID,
		Outcome:      review.OutcomeReject,
		Reason:       "Too dark.",
		DecidedAt:    apitest.StartTime,
	}, actual[0])
}

func TestAuthorCannotApproveTheirOwnCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())

	decideCourse(draft.Author, draft, newApproval(server.SubmitDraft(draft))).
		RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}
