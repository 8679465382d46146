// One resource of every kind, with the users who own them, for the tests that cover every operation.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/instructor"
)

type marketplace struct {
	server *apitest.Server

	author, buyer, applicant                apitest.User
	otherLearner, otherInstructor, reviewer apitest.User

	published, draft, submitted apitest.Course
	// forSale is published by author, and has no buyer.
	forSale apitest.Course

	application                 instructor.Application
	courseSubmissionID          uuid.UUID
	purchaseID, threadID        uuid.UUID
	emptyUploadID, fullUploadID uuid.UUID
	approvedShort, pendingShort contract.ShortRequest
}

func newMarketplace(t *testing.T) *marketplace {
	server := apitest.NewServer(t)
	m := &marketplace{
		server: server, author: server.CreateInstructor(), buyer: server.CreateLearner(), applicant: server.CreateApplicant(),
		otherLearner: server.CreateLearner(), otherInstructor: server.CreateInstructor(), reviewer: server.CreateReviewer(),
	}
	m.published, m.forSale = server.PublishCourse(m.author), server.PublishCourse(m.author)
	m.draft, m.submitted = server.CreateDraft(m.author), server.CreateDraft(m.author)
	m.courseSubmissionID = server.SubmitDraft(m.submitted)
	m.purchaseID = server.BuyCourse(m.buyer, m.published.ID).ID
	m.threadID = m.buyer.AskQuestion(m.published.ID).ID

	m.approvedShort, m.pendingShort = server.NewShortRequest(m.author), server.NewShortRequest(m.author)
	server.PublishShort(m.author, m.approvedShort)
	m.author.SubmitShort(m.pendingShort)

	m.emptyUploadID, m.fullUploadID = m.startUpload(), m.startUpload()
	m.author.Put("/uploads/"+m.fullUploadID.String()+"/chunks/0", oneByteChunk).RequireStatus(http.StatusNoContent)

	var err error
	m.application, err = instructor.FindApplication(server.DB, m.applicant.ID)
	require.NoError(t, err)
	return m
}

var oneByteChunk = []byte{1}

func newOneByteUploadRequest() contract.UploadRequest {
	return contract.UploadRequest{ID: uuid.New(), Kind: contract.VideoKindLesson, SizeBytes: 1}
}

func (m *marketplace) startUpload() uuid.UUID {
	request := newOneByteUploadRequest()
	m.author.Post("/uploads", request).RequireStatus(http.StatusCreated)
	return request.ID
}
