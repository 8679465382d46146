//go:build integration

package production

import (
	"net/http"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/media"
)

func TestLearnerSignsInBuysAndPlaysALesson(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	course := d.publishCourse()
	learner := d.signUp(learnerPhone)

	d.buyCourse(learner, course)

	d.requirePlayback(learner, course)
	assert.EqualValues(t, 15_000, course.Author.GetEarnings().PendingUgx)
	assert.Contains(t, d.kannel.WaitForMessages(t, learnerPhone, 2)[1], apitest.CourseTitle)
	d.runCommand("audit-ledger")

	t.Run("logs hold no phone number, code, token or signature", func(t *testing.T) {
		log := d.api.readLog() + d.worker.readLog()
		require.Contains(t, log, "POST /v1/auth/sessions")
		for _, secret := range []string{"772100100", "772200200", learner.Token, "ignature="} {
			assert.NotContains(t, log, secret)
		}
		assert.NotRegexp(t, `[" ]`+d.readFirstCode(learnerPhone)+`[" ]`, log)
	})
	t.Run("metrics cover requests, tasks, queues, payments and threads", func(t *testing.T) {
		assert.Contains(t, d.readMetrics(d.api),
			`ensigo_http_request_duration_seconds_count{route="POST /v1/purchases",status="201"} 1`)
		workerMetrics := d.readMetrics(d.worker)
		for _, expected := range []string{
			`ensigo_task_duration_seconds_count{result="success",type="` + string(media.TaskTranscode),
			`ensigo_queue_tasks{queue="ensigo:transcode",state="pending"}`,
			`ensigo_open_payments{kind="purchase",state="unresolved"} 0`,
			"ensigo_overdue_threads 0",
		} {
			assert.Contains(t, workerMetrics, expected)
		}
	})
	t.Run("no dev route exists", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, d.newClient().Get(d.url+"/dev/sms?phone=0772100100").Status)
	})
	t.Run("both processes exit cleanly on SIGTERM", func(t *testing.T) {
		assert.NoError(t, d.api.stop(syscall.SIGTERM))
		assert.NoError(t, d.worker.stop(syscall.SIGTERM))
	})
}

func TestBinaryWithoutItsSecretsNamesThemAndExits(t *testing.T) {
	t.Parallel()
	command := exec.Command(binaryPath, "serve")
	command.Env = []string{}

	output, err := command.CombinedOutput()

	require.Error(t, err)
	for _, expected := range []string{"SESSION_SECRET", "S3_SECRET_ACCESS_KEY", "MTN_COLLECTION_API_KEY", "KANNEL_PASSWORD"} {
		assert.Contains(t, string(output), expected)
	}
}
