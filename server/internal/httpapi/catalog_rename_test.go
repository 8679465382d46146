package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/course"
)

func isWaitingForLock(server *apitest.Server) bool {
	var isWaiting bool
	query := "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
	assert.NoError(server.T, server.DB.Raw(query).Scan(&isWaiting).Error)
	return isWaiting
}

func TestCatalogHasTheNameThatAnInstructorTookDuringAnApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	submissionID := server.SubmitDraft(draft)
	approval := server.DB.WithContext(t.Context()).Begin()
	submission, err := course.LockSubmission(approval, draft.ID, submissionID)
	require.NoError(t, err)
	require.NoError(t, course.ApproveSubmission(approval, submission, apitest.StartTime))

	renames := make(chan apitest.Response, 1)
	go func() { renames <- draft.Author.Patch("/me", apitest.Object{"name": "Grace Auma"}) }()
	require.Eventually(t, func() bool { return len(renames) > 0 || isWaitingForLock(server) }, time.Minute, 10*time.Millisecond)
	require.NoError(t, approval.Commit().Error)
	(<-renames).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{apitest.CourseTitle}, listCatalogTitles(server.NewAnonymousClient(), "query=auma"))
}
