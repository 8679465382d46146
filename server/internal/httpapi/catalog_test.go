// Browsing the catalog.

package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestCatalogListsOnlyPublishedCourses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	server.CreateDraft(author)
	server.SubmitDraft(server.CreateDraft(author))
	published := publishCourseTitled(server, author, "Pigs", contract.CategoryPiggery)

	actual := apitest.Decode[contract.CourseSummaryPage](server.NewAnonymousClient().Get("/courses"), http.StatusOK)

	assert.Equal(t, []contract.CourseSummary{{
		ID: published.ID, Title: "Pigs", Category: contract.CategoryPiggery, SpokenLanguage: contract.SpokenLanguageEn,
		Thumbnail: *getAuthoredCourse(published).Revision.Thumbnail, InstructorName: apitest.InstructorName,
		PriceUgx: apitest.CoursePriceUgx, LessonCount: 2,
	}}, actual.Items)
}

func TestCatalogListsTheUsersEnterprisesFirstAtEveryPageSize(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, learner := server.CreateInstructor(), server.CreateLearner()
	learner.Patch("/me", apitest.Object{"enterprises": []string{"dairy", "piggery"}}).RequireStatus(http.StatusOK)
	for index, category := range []contract.Category{"dairy", "poultry", "piggery", "other", "dairy", "poultry"} {
		publishCourseTitled(server, author, fmt.Sprint(category, index), category)
	}
	expected := []string{"dairy4", "piggery2", "dairy0", "poultry5", "other3", "poultry1"}

	for limit := 1; limit <= len(expected); limit++ {
		assert.Equal(t, expected, listCatalogTitles(learner.Client, fmt.Sprint("limit=", limit)), "limit %d", limit)
	}
}

func TestCatalogPagesThroughCoursesPublishedAtOneInstant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	expected := []string{"A", "B", "C"}
	for _, title := range expected {
		server.PublishCourse(author, func(draft *contract.CourseDraft) { draft.Details.Title = title })
	}

	assert.ElementsMatch(t, expected, listCatalogTitles(server.NewAnonymousClient(), "limit=1"))
}

func TestCatalogFiltersByCategoryLanguageAndInstructor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, other, visitor := server.CreateInstructor(), server.CreateInstructor(), server.NewAnonymousClient()
	publishCourseTitled(server, author, "Cows", contract.CategoryDairy)
	publishCourseTitled(server, other, "Pigs", contract.CategoryPiggery)
	server.PublishCourse(author, func(draft *contract.CourseDraft) {
		draft.Details.Title, draft.Details.SpokenLanguage = "Enkoko", contract.SpokenLanguageLg
	})

	assert.Equal(t, []string{"Cows"}, listCatalogTitles(visitor, "category=dairy"))
	assert.Equal(t, []string{"Enkoko"}, listCatalogTitles(visitor, "spokenLanguage=lg"))
	assert.Equal(t, []string{"Pigs"}, listCatalogTitles(visitor, "instructorId="+other.ID.String()))
	assert.Empty(t, listCatalogTitles(visitor, "category=dairy&spokenLanguage=lg"))
}

func TestCatalogMarksOwnedCourses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	buyer := server.CreateBuyer(server.PublishCourse(author).ID)
	publishCourseTitled(server, author, "Newer", contract.CategoryDairy)

	actual := apitest.Decode[contract.CourseSummaryPage](buyer.Get("/courses"), http.StatusOK).Items

	assert.Equal(t, []bool{false, true}, []bool{actual[0].IsOwned, actual[1].IsOwned})
}

func TestApprovedRevisionUpdatesTheCatalogWithoutMovingTheCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	older := publishCourseTitled(server, author, "Older", contract.CategoryDairy)
	publishCourseTitled(server, author, "Newer", contract.CategoryDairy)
	server.Clock.Advance(time.Hour)

	server.PublishDraft(retitleCourse(server, older, "Revised"))

	assert.Equal(t, []string{"Newer", "Revised"}, listCatalogTitles(server.NewAnonymousClient(), ""))
}

func TestCourseReadsStayWithinTheStatementBudget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reviewer := server.CreateInstructor(), server.CreateReviewer()
	edited := retitleCourse(server, server.PublishCourse(author), "Second edition")
	server.SubmitDraft(edited)
	server.CreateApplicant()
	buyer := server.CreateBuyer(edited.ID)
	buyer.Patch("/me", apitest.Object{"enterprises": []string{"dairy"}}).RequireStatus(http.StatusOK)
	callersByPath := map[string]apitest.User{
		"/courses":                      buyer,
		"/courses?query=layers+housing": buyer,
		edited.GetPath():                buyer,
		"/library":                      buyer,
		"/instructor/application":       author,
		"/instructor/courses":           author,
		edited.GetAuthoringPath():       author,
		"/review/counts":                reviewer,
		"/review/applications":          reviewer,
		"/review/courses":               reviewer,
		"/review" + edited.GetPath():    reviewer,
	}

	for path, caller := range callersByPath {
		actual := server.CountStatements(func() { caller.Get(path).RequireStatus(http.StatusOK) })

		assert.LessOrEqual(t, actual, apitest.MaxReadStatementCount, path)
	}
}
