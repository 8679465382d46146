//go:build integration

// Dependencies that fail while the processes keep running.

package production

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func TestSignInBrowsingPaymentAndPlaybackWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course := d.publishCourse()

	d.redis.kill()

	learner := d.signUp(learnerPhone)
	assert.Len(t, apitest.Decode[contract.CourseSummaryPage](learner.Get("/courses?query=layers"), http.StatusOK).Items, 1)
	d.buyCourse(learner, course)
	d.requirePlayback(learner, course)
	learner.AskQuestion(course.ID)
	d.runCommand("audit-ledger")
}

func TestWorkAcceptedWithoutRedisRunsWhenAnEmptyRedisReturns(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	video := startUpload(d.signUpApplicant(), mediatest.GenerateVideo(t, 2))
	d.redis.kill()
	video.finish()

	d.redis.start()

	d.waitUntilReady(video)
}

func TestPaymentDuringAPostgreSQLOutageSettlesAfterIt(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course, learner := d.publishCourse(), d.signUp(learnerPhone)
	purchaseID := startPurchase(learner, course)

	d.databaseProxy.setDown(true)
	d.mtn.CompleteCharges("")
	learner.Get(d.url + "/readyz").RequireStatus(http.StatusServiceUnavailable)
	assert.GreaterOrEqual(t, learner.Get("/me").Status, http.StatusInternalServerError, "an outage must not end the session")
	d.databaseProxy.setDown(false)

	waitUntil(t, "the API has reconnected", func() bool { return learner.Get("/me").Status == http.StatusOK })
	d.waitUntilSucceeded(learner, purchaseID)
	d.runCommand("audit-ledger")
}

func TestChunkIsNotAcknowledgedWhileTheStoreIsDown(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	video := startUpload(d.signUpApplicant(), mediatest.GenerateVideo(t, 2))

	d.storeProxy.setDown(true)
	assert.GreaterOrEqual(t, video.sendChunk(0).Status, http.StatusInternalServerError)
	d.storeProxy.setDown(false)

	assert.Equal(t, []int{0}, video.getState().MissingChunkIndexes)
	video.finish()
	d.waitUntilReady(video)
}

func TestTranscodeDuringAStoreOutageIsRetried(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	video := startUpload(d.signUpApplicant(), mediatest.GenerateVideo(t, 2))
	video.sendChunk(0).RequireStatus(http.StatusNoContent)
	d.storeProxy.setDown(true)
	video.finish()
	failure := `result="failure",type="` + string(media.TaskTranscode)
	waitUntil(t, "the transcode has failed", func() bool { return strings.Contains(d.readMetrics(d.worker), failure) })

	d.storeProxy.setDown(false)
	d.expireLeases()

	d.waitUntilReady(video)
}

func TestReceiptIsSentAfterAnSmsGatewayOutage(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course, learner := d.publishCourse(), d.signUp(learnerPhone)
	d.smsProxy.setDown(true)
	d.buyCourse(learner, course)
	receipts := "notifications WHERE attempt_count > 0 AND user_id = '" + learner.ID.String() + "'"
	waitUntil(t, "a delivery has been attempted", func() bool { return d.countRows(receipts) > 0 })

	d.smsProxy.setDown(false)
	// In place of the minute's wait before the retry.
	require.NoError(t, d.db.Exec("UPDATE notifications SET next_attempt_at = now()").Error)

	assert.Contains(t, d.kannel.WaitForMessages(t, learnerPhone, 2)[1], apitest.CourseTitle)
}
