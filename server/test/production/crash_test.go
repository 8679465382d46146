//go:build integration

// Processes that are killed in the middle of their work.

package production

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/media/mediatest"
)

// generateLargeVideo returns a source of several chunks that takes seconds to transcode.
func generateLargeVideo(t *testing.T) []byte {
	source, err := os.ReadFile(mediatest.RunFFmpeg(t, "large.mp4",
		"-f", "lavfi", "-i", "testsrc2=size=854x480:duration=10", "-preset", "ultrafast", "-b:v", "1500k"))
	require.NoError(t, err)
	return source
}

func TestAPIKilledDuringAChargeGrantsTheCourseWithoutASecondCharge(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course, learner := d.publishCourse(), d.signUp(learnerPhone)
	d.mtn.StallNextResponse()
	var checkout sync.WaitGroup
	checkout.Go(func() { _, _ = learner.TrySend(http.MethodPost, "/purchases", newPurchaseRequest(course)) })
	waitUntil(t, "MTN has the charge", func() bool { return len(d.mtn.ListTransactions(mtntest.Collection)) == 1 })

	d.api.kill()
	checkout.Wait()
	d.mtn.CompleteCharges("")
	d.restartWorker()
	d.api.start()

	d.waitUntilSucceeded(learner, startPurchase(learner, course))
	assert.Len(t, d.mtn.ListTransactions(mtntest.Collection), 1)
	d.runCommand("audit-ledger")
}

func TestAPIKilledDuringAnUploadKeepsTheAcknowledgedChunks(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	video := startUpload(d.signUpApplicant(), generateLargeVideo(t))
	video.sendChunk(0).RequireStatus(http.StatusNoContent)
	sendHalfAChunk(d, video, 1)

	d.api.kill()
	d.api.start()

	missingIndexes := video.getState().MissingChunkIndexes
	assert.NotContains(t, missingIndexes, 0)
	assert.Contains(t, missingIndexes, 1)
	video.finish()
	d.waitUntilReady(video)
}

// sendHalfAChunk leaves the request open until the test ends.
func sendHalfAChunk(d *deployment, video upload, index int) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(d.url, "http://"))
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = connection.Close() })
	chunk := video.chunks[index]
	_, err = fmt.Fprintf(connection,
		"PUT /v1%s/chunks/%d HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n%s",
		video.path, index, video.owner.Token, len(chunk), chunk[:len(chunk)/2])
	require.NoError(d.t, err)
}

func TestWorkerKilledDuringATranscodeIsReplaced(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	video := startUpload(d.signUpApplicant(), generateLargeVideo(t))
	video.finish()
	waitUntil(t, "the transcode has started", func() bool { return d.countRows("videos WHERE attempt_count > 0") == 1 })

	d.restartWorker()

	d.waitUntilReady(video)
}

func TestWorkerKilledDuringAPayoutPaysOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course := d.publishCourse()
	d.buyCourse(d.signUp(learnerPhone), course)
	// Deleting the account makes a payout due on any day of the week.
	d.mtn.StallNextResponse()
	course.Author.Delete("/me").RequireStatus(http.StatusNoContent)
	d.restartWorker()
	waitUntil(t, "MTN has the transfer", func() bool { return len(d.mtn.ListTransactions(mtntest.Disbursement)) == 1 })

	d.restartWorker()

	waitUntil(t, "the payout is sent", func() bool { return d.countRows("transfers WHERE status = 'sent'") == 1 })
	transfers := d.mtn.ListTransactions(mtntest.Disbursement)
	require.Len(t, transfers, 1)
	assert.Equal(t, "15000", transfers[0].Amount)
	d.runCommand("audit-ledger")
}
