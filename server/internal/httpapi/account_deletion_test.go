package httpapi_test

import (
	"io/fs"
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/playback"
)

// The name is one that no other row contains, and that stemming leaves whole.
const deletedUserName = "Zzyzx Qwabazk"

// listTablesContaining searches the text form of every row of every table.
func listTablesContaining(server *apitest.Server, text string) []string {
	var tables, matches []string
	require.NoError(server.T, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	for _, table := range tables {
		var rowCount int64
		require.NoError(server.T,
			server.DB.Table(table+" AS entry").Where("entry::text ILIKE ?", "%"+text+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func listStoredFiles(server *apitest.Server) []string {
	var paths []string
	require.NoError(server.T, filepath.WalkDir(server.MediaDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func uploadPersonalPhoto(server *apitest.Server, owner apitest.User, purpose media.PhotoPurpose) *uuid.UUID {
	return new(mediatest.UploadPhoto(server.T, server.Media, server.GetActor(owner), purpose).ID)
}

// createUserWithEveryKindOfData returns a user who has learned and taught, and the text that identifies them.
func createUserWithEveryKindOfData(server *apitest.Server) (apitest.User, []string) {
	user, reviewer := server.CreateLearner(), server.CreateReviewer()
	updateProfile(user, apitest.Object{"name": deletedUserName, "district": "Zombo"})
	attachPushToken(user)

	bought := server.PublishCourse(server.CreateInstructor())
	server.BuyCourse(user, bought.ID)
	user.Put("/lessons/"+bought.Lessons[0].ID.String()+"/progress", contract.ProgressRequest{PositionSec: 5}).
		RequireStatus(http.StatusNoContent)
	question := apitest.NewThreadRequest(bought.ID)
	question.Message.Text = "I am " + deletedUserName
	question.Message.PhotoID = uploadPersonalPhoto(server, user, media.PurposeMessage)
	bought.Author.SendMessage(apitest.Decode[contract.Thread](user.Post("/threads", question), http.StatusCreated),
		"Hello "+deletedUserName)

	form := apitest.NewApplicationRequest()
	form.Bio, form.MomoNumber = deletedUserName+" keeps goats.", "+256782987654"
	form.PhotoIds = []uuid.UUID{*uploadPersonalPhoto(server, user, media.PurposeFarm)}
	user.Put("/instructor/application", form).RequireStatus(http.StatusOK)
	application, err := instructor.FindApplication(server.DB, user.ID)
	require.NoError(server.T, err)
	reviewer.Post("/review/applications/"+application.ID.String()+"/decision", contract.DecisionRequest{
		SubmissionID: application.SubmissionID, Decision: contract.DecisionApprove, Reason: new("I visited " + deletedUserName),
	}).RequireStatus(http.StatusNoContent)

	taught, student := server.PublishCourse(user), server.CreateLearner()
	server.BuyCourse(student, taught.ID)
	user.SendMessage(student.AskQuestion(taught.ID), "Call "+deletedUserName+" on "+user.Phone)
	server.CreateDraft(user, func(draft *contract.CourseDraft) { draft.Details.Title = "Goats with " + deletedUserName })
	server.PublishShort(user, contract.ShortRequest{
		ID: uuid.New(), Title: "A tip from " + deletedUserName, Category: contract.CategoryOther,
		VideoID: server.UploadVideo(user, contract.VideoKindShort, mediatest.GenerateVideo(server.T, 1)).ID,
	})
	server.RequestCode(user.Phone)
	server.NewAnonymousClient().Post("/auth/sessions", contract.SessionRequest{Phone: user.Phone, Code: "000000"})

	return user, append(strings.Fields(deletedUserName), user.Phone[4:], form.MomoNumber[4:], "Zombo", sessionPushToken)
}

func TestDeletionLeavesNoPersonalDataInAnyTableOrTheMediaStore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, identifiers := createUserWithEveryKindOfData(server)
	for _, identifier := range identifiers {
		require.NotEmpty(t, listTablesContaining(server, identifier), identifier)
	}
	require.NotEmpty(t, listStoredFiles(server))

	user.Delete("/me").RequireStatus(http.StatusNoContent)
	// The payout number stays until the final payout is queued, sent and confirmed.
	for range 4 {
		server.RunDueTasks()
		server.Clock.Advance(time.Minute)
	}

	for _, identifier := range identifiers {
		assert.Empty(t, listTablesContaining(server, identifier), identifier)
	}
	assert.Empty(t, listStoredFiles(server))
	// What still names the empty user row is the accounting and review record, and what buyers keep.
	assert.Subset(t, []string{
		"users", "purchases", "entitlements", "earnings", "course_sales", "weekly_earnings", "transfers", "closed_accounts",
		"courses", "videos", "threads", "review_decisions",
	}, listTablesContaining(server, user.ID.String()))
	server.RequireConsistentLedger()
}

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.SignIn(signInPhone), server.SignIn(signInPhone)

	first.Delete("/me").RequireStatus(http.StatusNoContent)

	first.Get("/me").RequireStatus(http.StatusUnauthorized)
	second.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeletedUsersPhoneSignsUpAsANewUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted := server.CreateBuyer(server.PublishCourse(server.CreateInstructor()).ID)
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := server.SignIn(deleted.Phone)

	assert.NotEqual(t, deleted.ID, actual.ID)
	assert.Empty(t, apitest.Decode[contract.LibraryCoursePage](actual.Get("/library"), http.StatusOK).Items)
}

func TestDeletedInstructorsCourseIsUnlistedAndItsBuyerKeepsPlayback(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	course := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(course.ID)

	course.Author.Delete("/me").RequireStatus(http.StatusNoContent)
	server.RunDueTasks(media.TaskCleanup)

	server.NewAnonymousClient().Get(course.GetPath()).RequireStatus(http.StatusNotFound)
	buyer.Get("/lessons/" + course.Lessons[1].ID.String() + "/playback").RequireStatus(http.StatusOK)
}

func TestApplicationSentDuringDeletionDoesNotSurviveIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()
	actorOfRequestInFlight := server.GetActor(user)
	user.Delete("/me").RequireStatus(http.StatusNoContent)

	_, err := server.Instructor.SubmitApplication(t.Context(), actorOfRequestInFlight, instructor.Form{
		Bio: "I keep goats.", Enterprises: []string{"other"}, District: "Gulu", MomoNumber: user.Phone, MomoNetwork: "MTN",
	})

	assert.ErrorIs(t, err, apperror.ErrUnauthenticated)
}

func TestProgressSentDuringDeletionDoesNotSurviveIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	course := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(course.ID)
	actorOfRequestInFlight := server.GetActor(buyer)
	buyer.Delete("/me").RequireStatus(http.StatusNoContent)

	err := server.Playback.SaveProgress(t.Context(), actorOfRequestInFlight, course.Lessons[0].ID, playback.ProgressUpdate{})

	require.NoError(t, err)
	assert.NotContains(t, listTablesContaining(server, buyer.ID.String()), "lesson_progress")
}
