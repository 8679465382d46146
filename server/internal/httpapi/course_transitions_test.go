// Every operation on a course, from every state.

package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

// courseOperations lists the columns of courseTransitions.
var courseOperations = []string{"edit", "submit", "withdraw", "discard", "unlist", "approve", "reject"}

// courseTransitions gives, for each state, the operations that lead to it from a new draft and the
// result of each further operation: an error code, or the next state as status/revisionStatus.
var courseTransitions = []struct {
	state    string
	setup    string
	expected string
}{
	{"draft/draft", "",
		"draft/draft in_review/in_review draft/draft deleted invalid_transition stale_decision stale_decision"},
	{"in_review/in_review", "submit",
		"revision_in_review in_review/in_review draft/draft revision_in_review invalid_transition published/ rejected/rejected"},
	{"rejected/rejected", "submit reject",
		"draft/draft invalid_transition invalid_transition deleted invalid_transition stale_decision stale_decision"},
	{"published/", "submit approve",
		"published/draft invalid_transition invalid_transition published/ unlisted/ stale_decision stale_decision"},
	{"published/draft", "submit approve edit",
		"published/draft published/in_review published/draft published/ unlisted/draft stale_decision stale_decision"},
	{"published/in_review", "submit approve edit submit",
		"revision_in_review published/in_review published/draft revision_in_review " +
			"unlisted/in_review published/ published/rejected"},
	{"published/rejected", "submit approve edit submit reject",
		"published/draft invalid_transition invalid_transition published/ unlisted/rejected stale_decision stale_decision"},
	{"unlisted/", "submit approve unlist",
		"unlisted/draft unlisted/in_review invalid_transition unlisted/ unlisted/ stale_decision stale_decision"},
	{"unlisted/draft", "submit approve unlist edit",
		"unlisted/draft unlisted/in_review unlisted/draft unlisted/ unlisted/draft stale_decision stale_decision"},
	{"unlisted/in_review", "submit approve unlist edit submit",
		"revision_in_review unlisted/in_review unlisted/draft revision_in_review " +
			"unlisted/in_review published/ unlisted/rejected"},
	{"unlisted/rejected", "submit approve unlist edit submit reject",
		"unlisted/draft invalid_transition invalid_transition unlisted/ unlisted/rejected stale_decision stale_decision"},
}

// courseDriver applies named operations to one course.
type courseDriver struct {
	apitest.Course
	reviewer apitest.User
	// submissionID is the latest submission that the reviewer has seen, or an unknown one before the first.
	submissionID uuid.UUID
}

func TestCourseStateTransitions(t *testing.T) {
	t.Parallel()
	for _, transition := range courseTransitions {
		t.Run(transition.state, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			author, reviewer := server.CreateInstructor(), server.CreateReviewer()

			for index, expected := range strings.Fields(transition.expected) {
				driver := &courseDriver{Course: server.CreateDraft(author), reviewer: reviewer, submissionID: uuid.New()}
				for operation := range strings.FieldsSeq(transition.setup) {
					driver.applyOperation(operation)
				}
				require.Equal(t, transition.state, driver.getState())

				assert.Equal(t, expected, driver.applyOperation(courseOperations[index]), courseOperations[index])
			}
		})
	}
}

// applyOperation returns the error code of a refusal, or else the next state.
func (d *courseDriver) applyOperation(operation string) string {
	if response := d.sendOperation(operation); response.Status >= http.StatusBadRequest {
		return string(apitest.Decode[contract.Error](response, http.StatusConflict).Code)
	}
	if response := d.reviewer.Get("/review" + d.GetPath()); response.Status == http.StatusOK {
		d.submissionID = apitest.Decode[contract.CourseSubmission](response, http.StatusOK).SubmissionID
	}
	return d.getState()
}

func (d *courseDriver) sendOperation(operation string) apitest.Response {
	path := d.GetAuthoringPath()
	switch operation {
	case "edit":
		d.Draft.BaseVersion = getAuthoredCourse(d.Course).Version
		d.Draft.Details.Title += " II"
		return putDraft(d.Course)
	case "submit":
		return d.Author.Post(path+"/submission", nil)
	case "withdraw":
		return d.Author.Delete(path + "/submission")
	case "discard":
		return d.Author.Delete(path + "/draft")
	case "unlist":
		return d.Author.Post(path+"/unlisting", nil)
	case "approve":
		return decideCourse(d.reviewer, d.Course, newApproval(d.submissionID))
	default:
		return decideCourse(d.reviewer, d.Course, newRejection(d.submissionID, "The sound is too low."))
	}
}

func (d *courseDriver) getState() string {
	response := d.Author.Get(d.GetAuthoringPath())
	if response.Status == http.StatusNotFound {
		return "deleted"
	}
	authored := apitest.Decode[contract.AuthoredCourse](response, http.StatusOK)
	if authored.RevisionStatus == nil {
		return string(authored.Status) + "/"
	}
	return string(authored.Status) + "/" + string(*authored.RevisionStatus)
}
