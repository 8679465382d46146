// Searching the catalog.

package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func searchCatalog(server *apitest.Server, query string) []string {
	return listCatalogTitles(server.NewAnonymousClient(), "limit=1&query="+url.QueryEscape(query))
}

func publishDescribedCourse(server *apitest.Server, author apitest.User, title, description string) {
	server.Clock.Advance(time.Minute)
	server.PublishCourse(author, func(draft *contract.CourseDraft) {
		draft.Details.Title, draft.Details.Description, draft.Details.Category = title, description, contract.CategoryOther
	})
}

func TestSearchToleratesHowPeopleType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	publishDescribedCourse(server, author, "Profitable layers", "Vaccinate your chickens against Newcastle disease.")
	publishDescribedCourse(server, author, "Start a piggery", "Sows, boars and their feed.")
	publishDescribedCourse(server, author, "Dairy on one acre", "Okulunda ente n'eŋŋaano.")
	expectedByQuery := map[string]string{
		"Layers ":                    "Profitable layers",
		"LAYER":                      "Profitable layers",
		"chiken":                     "Profitable layers",
		"vaccination":                "Profitable layers",
		"newcastel":                  "Profitable layers",
		"how to vaccinate a chicken": "Profitable layers",
		"pigery":                     "Start a piggery",
		"pig":                        "Start a piggery",
		"pigge":                      "Start a piggery",
		"\u00a0piggery!":             "Start a piggery",
		"dairy zzzzq":                "Dairy on one acre",
		"diary":                      "Dairy on one acre",
		"okulunda":                   "Dairy on one acre",
		"eŋŋaano":                    "Dairy on one acre",
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, []string{expected}, searchCatalog(server, query), "query %q", query)
	}
}

func TestSearchRanksTitlesThenDescriptionsThenPartialMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	publishDescribedCourse(server, author, "Tomato irrigation", "Water well.")
	publishDescribedCourse(server, author, "Greenhouses", "Irrigation for tomatoes.")
	publishDescribedCourse(server, author, "Tomato seedlings", "Nursery beds.")
	publishDescribedCourse(server, author, "Goats", "Browsing.")

	assert.Equal(t, []string{"Tomato irrigation", "Greenhouses", "Tomato seedlings"}, searchCatalog(server, "tomato irrigation"))
}

func TestSearchMatchesTheCategory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishCourseTitled(server, server.CreateInstructor(), "Sows and boars", contract.CategoryPiggery)

	assert.Equal(t, []string{"Sows and boars"}, searchCatalog(server, "pigery"))
}

func TestSearchFollowsTheInstructorsCurrentName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	assert.Equal(t, []string{apitest.CourseTitle}, searchCatalog(server, "okelo"))

	published.Author.Patch("/me", apitest.Object{"name": "Grace Namukasa"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{apitest.CourseTitle}, searchCatalog(server, "namukassa"))
	assert.Empty(t, searchCatalog(server, "okello"))
}

func TestSearchCombinesWithTheLanguageFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	server.PublishCourse(author)
	server.PublishCourse(author, func(draft *contract.CourseDraft) {
		draft.Details.Title, draft.Details.SpokenLanguage = "Layers mu Luganda", contract.SpokenLanguageLg
	})

	assert.Equal(t, []string{"Layers mu Luganda"},
		listCatalogTitles(server.NewAnonymousClient(), "query=layers&spokenLanguage=lg"))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishCourse(server.CreateInstructor())

	for _, query := range []string{
		"%", "_", "'", `\`, "x:* | !(", "example.org/o'x?y=1&z", "the", "🐔", "@user ?", strings.Repeat("zq", 60),
	} {
		assert.Empty(t, searchCatalog(server, query), "query %q", query)
	}
}

func TestBlankSearchListsTheCatalog(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishCourse(server.CreateInstructor())

	assert.Equal(t, []string{apitest.CourseTitle}, searchCatalog(server, "  "))
}

func TestSearchFindsAWordThatContainsAQuote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishDescribedCourse(server, server.CreateInstructor(), "Bees", "See example.org/o'brien for hives.")

	assert.Equal(t, []string{"Bees"}, searchCatalog(server, "example.org/o'brien"))
}
