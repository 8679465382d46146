// Requests and lookups that the tests of courses and review share.

package httpapi_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
)

func getAuthoredCourse(authored apitest.Course) contract.AuthoredCourse {
	return apitest.Decode[contract.AuthoredCourse](authored.Author.Get(authored.GetAuthoringPath()), http.StatusOK)
}

func getCourseDetail(client apitest.Client, published apitest.Course) contract.CourseDetail {
	return apitest.Decode[contract.CourseDetail](client.Get(published.GetPath()), http.StatusOK)
}

func getOwnApplication(applicant apitest.User) contract.Application {
	return apitest.Decode[contract.Application](applicant.Get("/instructor/application"), http.StatusOK)
}

// listCatalogTitles follows every page of /courses?parameters.
func listCatalogTitles(client apitest.Client, parameters string) []string {
	titles := []string{}
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[contract.CourseSummaryPage](client.Get("/courses?"+parameters+"&cursor="+*cursor), http.StatusOK)
		for _, summary := range page.Items {
			titles = append(titles, summary.Title)
		}
		cursor = page.NextCursor
	}
	return titles
}

// publishCourseTitled advances the clock first, so that the course is the newest.
func publishCourseTitled(server *apitest.Server, author apitest.User, title string, category contract.Category) apitest.Course {
	server.Clock.Advance(time.Minute)
	return server.PublishCourse(author, func(draft *contract.CourseDraft) {
		draft.Details.Title, draft.Details.Category = title, category
	})
}

func retitleCourse(server *apitest.Server, edited apitest.Course, title string) apitest.Course {
	edited.Draft.Details.Title = title
	return server.SaveDraft(edited)
}

func unlistCourse(published apitest.Course) {
	published.Author.Post(published.GetAuthoringPath()+"/unlisting", nil).RequireStatus(http.StatusOK)
}

func newApproval(submissionID uuid.UUID) contract.DecisionRequest {
	return contract.DecisionRequest{SubmissionID: submissionID, Decision: contract.DecisionApprove}
}

func newRejection(submissionID uuid.UUID, reason string) contract.DecisionRequest {
	return contract.DecisionRequest{SubmissionID: submissionID, Decision: contract.DecisionReject, Reason: &reason}
}

func decideCourse(reviewer apitest.User, submitted apitest.Course, decision contract.DecisionRequest) apitest.Response {
	return reviewer.Post("/review"+submitted.GetPath()+"/decision", decision)
}

func decideApplication(reviewer apitest.User, applicationID uuid.UUID, decision contract.DecisionRequest) apitest.Response {
	return reviewer.Post("/review/applications/"+applicationID.String()+"/decision", decision)
}

func getOldestApplication(reviewer apitest.User) contract.PendingApplication {
	return apitest.Decode[contract.PendingApplicationPage](reviewer.Get("/review/applications"), http.StatusOK).Items[0]
}

func rejectOldestApplication(reviewer apitest.User, reason string) {
	pending := getOldestApplication(reviewer)
	decideApplication(reviewer, pending.ID, newRejection(pending.SubmissionID, reason)).RequireStatus(http.StatusNoContent)
}

func blockLesson(reviewer apitest.User, lesson contract.LessonDraft, reason string) {
	reviewer.Post("/review/lessons/"+lesson.ID.String()+"/takedown", contract.TakedownRequest{Reason: reason}).
		RequireStatus(http.StatusNoContent)
}

func requestLessonPlayback(client apitest.Client, lesson contract.LessonDraft) apitest.Response {
	return client.Get("/lessons/" + lesson.ID.String() + "/playback")
}

func saveLessonProgress(user apitest.User, lesson contract.LessonDraft, progress contract.ProgressRequest) apitest.Response {
	return user.Put("/lessons/"+lesson.ID.String()+"/progress", progress)
}

func listScheduledKinds(server *apitest.Server, user apitest.User) []notification.Kind {
	var kinds []notification.Kind
	require.NoError(server.T,
		server.DB.Model(&notification.Notification{}).Where("user_id = ?", user.ID).Pluck("kind", &kinds).Error)
	return kinds
}
