// The web page behind a shared course link.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func getSharePage(server *apitest.Server, published apitest.Course, expectedStatus int) string {
	response := server.NewAnonymousClient().Get(getCourseDetail(published.Author.Client, published).ShareURL)
	response.RequireStatus(expectedStatus)
	return string(response.Body)
}

func TestSharePageHasOpenGraphTagsAndOpensTheApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	actual := getSharePage(server, published, http.StatusOK)

	assert.Contains(t, actual, `<meta property="og:title" content="Profitable layers">`)
	assert.Contains(t, actual, `content="A video course by Moses Okello · 2 lessons · UGX&nbsp;20,000"`)
	assert.Contains(t, actual,
		`<meta property="og:image" content="`+getAuthoredCourse(published).Revision.Thumbnail.LargeURL+`">`)
	assert.Contains(t, actual, `href="ensigo://courses/`+published.ID.String()+`"`)
}

func TestSharePageOffersTheConfiguredDownloadLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"APP_DOWNLOAD_URL": "https://ensigo.example/app.apk"})

	actual := getSharePage(server, server.PublishCourse(server.CreateInstructor()), http.StatusOK)

	assert.Contains(t, actual, `href="https://ensigo.example/app.apk"`)
}

func TestSharePageEscapesTheAuthorsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := publishCourseTitled(server, server.CreateInstructor(), `"><script>alert(1)</script>`, contract.CategoryOther)

	actual := getSharePage(server, published, http.StatusOK)

	assert.NotContains(t, actual, "<script>")
	assert.Contains(t, actual, "&#34;&gt;&lt;script&gt;")
}

func TestSharePageOfAnUnlistedCourseShowsNothingOfIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	unlistCourse(published)

	actual := getSharePage(server, published, http.StatusNotFound)

	assert.Contains(t, actual, "This course is not available")
	assert.NotContains(t, actual, apitest.CourseTitle)
}

func TestTruncatedShareLinkGetsAWebPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.NewAnonymousClient().Get(server.URL + "/courses/3f2a")

	actual.RequireStatus(http.StatusNotFound)
	assert.Contains(t, string(actual.Body), "This course is not available")
}
