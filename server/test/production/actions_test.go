//go:build integration

// What users do, through the public API only.

package production

import (
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media/mediatest"
)

const (
	learnerPhone    = "+256772100100"
	instructorPhone = "+256772200200"
	reviewerPhone   = "+256772300300"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// signUp signs in a phone that has not received an SMS yet, and completes its profile.
func (d *deployment) signUp(phone string) apitest.User {
	d.t.Helper()
	client := d.newClient()
	client.Post("/auth/codes", contract.SignInCodeRequest{Phone: phone}).RequireStatus(http.StatusAccepted)
	request := contract.SessionRequest{Phone: phone, Code: d.readFirstCode(phone)}
	session := apitest.Decode[contract.Session](client.Post("/auth/sessions", request), http.StatusCreated)
	client.Token = session.Token
	client.Patch("/me", apitest.Object{"name": "Sarah Nakato", "district": "Wakiso"}).RequireStatus(http.StatusOK)
	return apitest.User{Client: client, ID: session.User.ID, Phone: phone}
}

func (d *deployment) readFirstCode(phone string) string {
	return codePattern.FindString(d.kannel.WaitForMessages(d.t, phone, 1)[0])
}

func (d *deployment) signUpApplicant() apitest.User {
	applicant := d.signUp(instructorPhone)
	applicant.Put("/instructor/application", apitest.NewApplicationRequest()).RequireStatus(http.StatusOK)
	return applicant
}

type upload struct {
	owner  apitest.User
	id     uuid.UUID
	path   string
	chunks [][]byte
}

func startUpload(owner apitest.User, source []byte) upload {
	request := contract.UploadRequest{ID: uuid.New(), Kind: contract.VideoKindLesson, SizeBytes: int64(len(source))}
	created := apitest.Decode[contract.Upload](owner.Post("/uploads", request), http.StatusCreated)
	return upload{
		owner,
		request.ID,
		"/uploads/" + request.ID.String(),
		slices.Collect(slices.Chunk(source, created.ChunkSizeBytes)),
	}
}

func (u upload) getState() contract.Upload {
	return apitest.Decode[contract.Upload](u.owner.Get(u.path), http.StatusOK)
}

func (u upload) sendChunk(index int) apitest.Response {
	return u.owner.Put(u.path+"/chunks/"+strconv.Itoa(index), u.chunks[index])
}

// finish sends the chunks that the server lacks, as the app does when it resumes.
func (u upload) finish() {
	for _, index := range u.getState().MissingChunkIndexes {
		u.sendChunk(index).RequireStatus(http.StatusNoContent)
	}
	u.owner.Post(u.path+"/completion", nil).RequireStatus(http.StatusOK)
}

func (d *deployment) waitUntilReady(video upload) {
	d.t.Helper()
	waitUntil(d.t, "the video is processed",
		func() bool { return video.getState().Video.MediaState != contract.MediaStateProcessing })
	require.Equal(d.t, contract.MediaStateReady, video.getState().Video.MediaState)
}

// publishCourse takes an applicant and their first course, with two transcoded lessons, through review.
func (d *deployment) publishCourse() apitest.Course {
	author := d.signUpApplicant()
	course := apitest.Course{ID: uuid.New(), Author: author}
	for _, title := range []string{"Housing", "Feeding"} {
		video := startUpload(author, mediatest.GenerateVideo(d.t, 2))
		video.finish()
		d.waitUntilReady(video)
		course.Lessons = append(course.Lessons, contract.LessonDraft{ID: uuid.New(), Title: title, VideoID: &video.id})
	}
	request := contract.CourseRequest{ID: course.ID, Details: apitest.NewCourseDetails()}
	created := apitest.Decode[contract.AuthoredCourse](author.Post("/instructor/courses", request), http.StatusCreated)
	author.Put(course.GetAuthoringPath()+"/draft", contract.CourseDraft{
		BaseVersion: created.Version,
		Details:     request.Details,
		Modules:     []contract.ModuleDraft{{ID: uuid.New(), Title: "Getting started", Lessons: course.Lessons}},
	}).RequireStatus(http.StatusOK)
	author.Post(course.GetAuthoringPath()+"/submission", nil).RequireStatus(http.StatusOK)

	d.runCommand("grant-reviewer", reviewerPhone)
	reviewer := d.signUp(reviewerPhone)
	approve := func(path string, submissionID uuid.UUID) {
		decision := contract.DecisionRequest{SubmissionID: submissionID, Decision: contract.DecisionApprove}
		reviewer.Post(path+"/decision", decision).RequireStatus(http.StatusNoContent)
	}
	application := apitest.Decode[contract.PendingApplicationPage](reviewer.Get("/review/applications"), http.StatusOK).Items[0]
	approve("/review/applications/"+application.ID.String(), application.SubmissionID)
	coursePath := "/review" + course.GetPath()
	approve(coursePath, apitest.Decode[contract.CourseSubmission](reviewer.Get(coursePath), http.StatusOK).SubmissionID)
	return course
}

func newPurchaseRequest(course apitest.Course) contract.PurchaseRequest {
	return contract.PurchaseRequest{
		IdempotencyKey: "checkout",
		CourseID:       course.ID,
		Network:        contract.NetworkMTN,
		PayerPhone:     learnerPhone,
		AmountUgx:      apitest.CoursePriceUgx,
	}
}

// startPurchase returns the same purchase when it is called again.
func startPurchase(learner apitest.User, course apitest.Course) uuid.UUID {
	return apitest.Decode[contract.Purchase](learner.Post("/purchases", newPurchaseRequest(course)), http.StatusCreated).ID
}

func (d *deployment) waitUntilSucceeded(learner apitest.User, purchaseID uuid.UUID) {
	d.t.Helper()
	waitUntil(d.t, "the purchase succeeds",
		func() bool { return learner.GetPurchase(purchaseID).Status == contract.PurchaseStatusSucceeded })
}

func (d *deployment) buyCourse(learner apitest.User, course apitest.Course) {
	purchaseID := startPurchase(learner, course)
	d.mtn.ApproveCharges(d.t)
	d.waitUntilSucceeded(learner, purchaseID)
}

// requirePlayback decodes the whole paid lesson with ffmpeg, from its signed playlist URL.
func (d *deployment) requirePlayback(learner apitest.User, course apitest.Course) {
	d.t.Helper()
	playback := apitest.Decode[contract.Playback](
		learner.Get("/lessons/"+course.Lessons[1].ID.String()+"/playback"),
		http.StatusOK,
	)
	checksums, err := os.ReadFile(
		mediatest.RunFFmpeg(d.t, "frames.txt", "-xerror", "-i", playback.URL, "-map", "0:v", "-f", "framecrc"),
	)
	require.NoError(d.t, err)
	require.Contains(d.t, string(checksums), "\n0, ", "no frame was decoded")
}
