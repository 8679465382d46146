// A valid request for every operation of the contract, and who may send it.

package httpapi_test

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media/mediatest"
)

// access holds the expected statuses of an anonymous caller, another learner, another instructor
// and a reviewer. allowed stands for any 2xx.
type access [4]int

const allowed = http.StatusOK

var (
	public        = access{allowed, allowed, allowed, allowed}
	anyUser       = access{401, allowed, allowed, allowed}
	ownerOnly     = access{401, 404, 404, 404}
	buyerOnly     = access{401, 403, 403, 403}
	anyInstructor = access{401, 403, allowed, 403}
	anyApplicant  = access{401, 404, allowed, 404}
	reviewerOnly  = access{401, 403, 403, allowed}
)

type operationCase struct {
	expected access
	// owner, if set, owns the resource and is allowed.
	owner *apitest.User
	id    uuid.UUID
	query string
	body  any
	// newBody replaces body where the request depends on its caller or must not repeat.
	newBody func(caller apitest.User) any
}

func (m *marketplace) listOperationCases() map[string]operationCase {
	author, buyer, server := &m.author, &m.buyer, m.server
	paidLesson := m.published.Lessons[1]
	takedown := contract.TakedownRequest{Reason: "Unsafe dosage"}
	approve := func(submissionID uuid.UUID) contract.DecisionRequest {
		return contract.DecisionRequest{SubmissionID: submissionID, Decision: contract.DecisionApprove}
	}

	return map[string]operationCase{
		"getClientConfig": {expected: public},
		"createSignInCode": {
			expected: public,
			newBody:  func(apitest.User) any { return contract.SignInCodeRequest{Phone: server.GeneratePhone()} },
		},
		"createSession":   {expected: public, newBody: m.newSessionRequest},
		"deleteSession":   {expected: anyUser},
		"setPushToken":    {expected: anyUser, body: contract.PushTokenRequest{Token: "ExponentPushToken[access]"}},
		"deletePushToken": {expected: anyUser},
		"getCurrentUser":  {expected: anyUser},
		"updateCurrentUser": {
			expected: anyUser,
			body:     apitest.Object{"name": "Grace", "district": "Gulu", "enterprises": []string{"dairy"}},
		},
		"deleteCurrentUser": {expected: anyUser},

		"listCourses":        {expected: public},
		"getCourse":          {expected: public, id: m.published.ID},
		"setCourseRating":    {expected: buyerOnly, owner: buyer, id: m.published.ID, body: contract.RatingRequest{Stars: 4}},
		"listLibraryCourses": {expected: anyUser},
		"getLessonPlayback":  {expected: access{403, 403, 403, allowed}, owner: buyer, id: paidLesson.ID},
		"saveLessonProgress": {
			expected: buyerOnly,
			owner:    buyer,
			id:       paidLesson.ID,
			body:     contract.ProgressRequest{PositionSec: 5, WatchedAt: &apitest.StartTime},
		},

		"createPurchase": {
			expected: anyUser,
			newBody:  func(apitest.User) any { return server.NewPurchaseRequest(m.forSale.ID, server.GeneratePhone()) },
		},
		"listPurchases": {expected: anyUser},
		"getPurchase":   {expected: ownerOnly, owner: buyer, id: m.purchaseID},

		"createUpload":     {expected: anyInstructor, newBody: func(apitest.User) any { return newOneByteUploadRequest() }},
		"getUpload":        {expected: ownerOnly, owner: author, id: m.emptyUploadID},
		"cancelUpload":     {expected: ownerOnly, owner: author, id: m.emptyUploadID},
		"saveUploadChunk":  {expected: ownerOnly, owner: author, id: m.emptyUploadID, body: oneByteChunk},
		"completeUpload":   {expected: ownerOnly, owner: author, id: m.fullUploadID},
		"getVideoPlayback": {expected: access{401, 404, 404, allowed}, owner: author, id: *paidLesson.VideoID},
		// The first caller takes the photo's ID.
		"savePhoto": {
			expected: access{401, allowed, 409, 409},
			id:       uuid.New(),
			query:    "purpose=message",
			body:     mediatest.GeneratePhoto(server.T),
		},

		"listShorts":       {expected: public},
		"getShortPlayback": {expected: public, id: m.approvedShort.ID},
		"recordShortView":  {expected: anyUser, id: m.approvedShort.ID},

		"listThreads":  {expected: anyUser},
		"createThread": {expected: buyerOnly, owner: buyer, newBody: m.newThreadRequest},
		"getThread":    {expected: ownerOnly, owner: buyer, id: m.threadID},
		"listMessages": {expected: ownerOnly, owner: author, id: m.threadID},
		"createMessage": {
			expected: ownerOnly,
			owner:    author,
			id:       m.threadID,
			newBody:  func(apitest.User) any { return apitest.NewMessageRequest("Add a lamp.") },
		},
		"setThreadReadPosition": {
			expected: ownerOnly,
			owner:    author,
			id:       m.threadID,
			body:     contract.ReadPositionRequest{Sequence: 1},
		},
		"closeThread":     {expected: ownerOnly, owner: buyer, id: m.threadID},
		"getThreadCounts": {expected: anyUser},

		"getApplication":         {expected: anyApplicant},
		"submitApplication":      {expected: access{401, allowed, 409, 403}, body: apitest.NewApplicationRequest()},
		"createPayoutNumberCode": {expected: anyInstructor},
		"changePayoutNumber":     {expected: anyInstructor, newBody: m.newPayoutNumberRequest},
		"listAuthoredCourses":    {expected: anyUser},
		"createCourse": {expected: anyInstructor, newBody: func(apitest.User) any {
			return contract.CourseRequest{ID: uuid.New(), Details: apitest.NewCourseDetails()}
		}},
		"getAuthoredCourse":  {expected: ownerOnly, owner: author, id: m.draft.ID},
		"saveCourseDraft":    {expected: ownerOnly, owner: author, id: m.draft.ID, body: m.draft.Draft},
		"discardCourseDraft": {expected: ownerOnly, owner: author, id: m.draft.ID},
		"submitCourse":       {expected: ownerOnly, owner: author, id: m.draft.ID},
		"withdrawCourse":     {expected: ownerOnly, owner: author, id: m.submitted.ID},
		"unlistCourse":       {expected: ownerOnly, owner: author, id: m.published.ID},
		"listAuthoredShorts": {expected: anyUser},
		"createShort": {
			expected: anyInstructor,
			newBody:  func(apitest.User) any { return server.NewShortRequest(m.otherInstructor) },
		},
		"deleteShort":      {expected: ownerOnly, owner: author, id: m.pendingShort.ID},
		"listInboxThreads": {expected: anyUser},
		"getEarnings":      {expected: anyUser},
		"listCourseSales":  {expected: anyUser},
		"listPayouts":      {expected: anyUser},

		"getReviewCounts":         {expected: reviewerOnly},
		"listPendingApplications": {expected: reviewerOnly},
		"decideApplication":       {expected: reviewerOnly, id: m.application.ID, body: approve(m.application.SubmissionID)},
		"listPendingCourses":      {expected: reviewerOnly},
		"getCourseSubmission":     {expected: reviewerOnly, id: m.submitted.ID},
		"decideCourse":            {expected: reviewerOnly, id: m.submitted.ID, body: approve(m.courseSubmissionID)},
		"takeDownCourse":          {expected: reviewerOnly, id: m.published.ID, body: takedown},
		"takeDownLesson":          {expected: reviewerOnly, id: paidLesson.ID, body: takedown},
		"listPendingShorts":       {expected: reviewerOnly},
		"decideShort":             {expected: reviewerOnly, id: m.pendingShort.ID, body: approve(m.pendingShort.VideoID)},
		"takeDownShort":           {expected: reviewerOnly, id: m.approvedShort.ID, body: takedown},
		"listOverdueThreads":      {expected: reviewerOnly},
	}
}

func (m *marketplace) newSessionRequest(apitest.User) any {
	phone := m.server.GeneratePhone()
	return contract.SessionRequest{Phone: phone, Code: m.server.RequestCode(phone)}
}

func (m *marketplace) newThreadRequest(apitest.User) any {
	request := apitest.NewThreadRequest(m.published.ID)
	request.LessonID, request.PositionSec = &m.published.Lessons[0].ID, new(5)
	return request
}

func (m *marketplace) newPayoutNumberRequest(caller apitest.User) any {
	caller.Post("/instructor/payout-number/codes", nil)
	code := cmp.Or(m.server.StandIns.Sms.GetLatestCode(caller.Phone), "123456")
	return contract.PayoutNumberRequest{Code: code, MomoNumber: "0752123456", MomoNetwork: contract.NetworkAIRTEL}
}

func (c operationCase) getBody(caller apitest.User) any {
	if c.newBody != nil {
		return c.newBody(caller)
	}
	return c.body
}
