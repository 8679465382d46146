package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
)

// threadFixture is a published course with its instructor and one buyer.
type threadFixture struct {
	*apitest.Server
	instructor apitest.User
	learner    apitest.User
	course     apitest.Course
}

func newThreadFixture(t *testing.T) threadFixture {
	t.Parallel()
	f := threadFixture{Server: apitest.NewServer(t)}
	f.instructor = f.CreateInstructor()
	f.course = f.PublishCourse(f.instructor)
	f.learner = f.CreateBuyer(f.course.ID)
	return f
}

func (f threadFixture) askQuestion() contract.Thread {
	return f.learner.AskQuestion(f.course.ID)
}

// listNotificationKinds returns the kinds of the undelivered notifications about thread for user.
func (f threadFixture) listNotificationKinds(user apitest.User, thread contract.Thread) []notification.Kind {
	var kinds []notification.Kind
	query := f.DB.Model(&notification.Notification{}).Where("user_id = ? AND target_id = ?", user.ID, thread.ID)
	require.NoError(f.T, query.Pluck("kind", &kinds).Error)
	return kinds
}

func getThread(user apitest.User, thread contract.Thread) contract.Thread {
	return apitest.Decode[contract.Thread](user.Get(apitest.GetThreadPath(thread)), http.StatusOK)
}

func listMessages(user apitest.User, thread contract.Thread) []contract.Message {
	return apitest.Decode[contract.MessagePage](user.Get(apitest.GetThreadPath(thread)+"/messages"), http.StatusOK).Items
}

func closeThread(user apitest.User, thread contract.Thread) contract.Thread {
	return apitest.Decode[contract.Thread](user.Post(apitest.GetThreadPath(thread)+"/closure", nil), http.StatusOK)
}

func markThreadRead(user apitest.User, thread contract.Thread, sequence int) {
	user.Put(apitest.GetThreadPath(thread)+"/read-position", apitest.Object{"sequence": sequence}).
		RequireStatus(http.StatusNoContent)
}

// listThreadIDs follows the cursor through pages of two. path ends with "?" or "&".
func listThreadIDs(user apitest.User, path string) []uuid.UUID {
	var ids []uuid.UUID
	for query := "limit=2"; ; {
		page := apitest.Decode[contract.ThreadPage](user.Get(path+query), http.StatusOK)
		for _, thread := range page.Items {
			ids = append(ids, thread.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		query = "limit=2&cursor=" + *page.NextCursor
	}
}
