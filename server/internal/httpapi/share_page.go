// The web page behind a shared course link: a preview for WhatsApp, and a way into the app.

package httpapi

import (
	_ "embed"
	"errors"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/course"
)

const (
	sharePathPrefix = "/courses/"
	appLinkPrefix   = "ensigo://courses/"
	// The page has no script, and its thumbnail may come from another origin.
	sharePagePolicy = "default-src 'none'; img-src http: https:; style-src 'unsafe-inline'; frame-ancestors 'none'"
)

//go:embed share_page.html
var sharePageSource string

var sharePageTemplate = template.Must(template.New("share").Funcs(template.FuncMap{
	"formatNumber":  func(value int64) string { return message.NewPrinter(language.English).Sprint(value) },
	"formatMinutes": func(seconds int) int { return (seconds + 59) / 60 },
}).Parse(sharePageSource))

// sharePage is the data of the template. Course is nil when the link leads to no listed course.
type sharePage struct {
	Course       *course.Detail
	PageURL      string
	ThumbnailURL string
	AppLink      template.URL
	DownloadURL  string
}

func (s *Server) buildShareURL(courseID uuid.UUID) string {
	return s.config.PublicURL + sharePathPrefix + courseID.String()
}

func (s *Server) serveSharePage(c *gin.Context) {
	courseID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		renderSharePage(c, http.StatusNotFound, sharePage{DownloadURL: s.config.Client.DownloadURL})
		return
	}
	// An unlisted course keeps its link into the app, where its buyers still find it.
	page := sharePage{
		PageURL:     s.buildShareURL(courseID),
		AppLink:     template.URL(appLinkPrefix + courseID.String()),
		DownloadURL: s.config.Client.DownloadURL,
	}
	detail, err := s.services.Course.GetCourse(c.Request.Context(), account.Actor{}, courseID)
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		renderSharePage(c, http.StatusNotFound, page)
	case err != nil:
		writeError(c, err)
	default:
		page.Course, page.ThumbnailURL = &detail, s.convertThumbnail(detail.ThumbnailKey).LargeURL
		renderSharePage(c, http.StatusOK, page)
	}
}

func renderSharePage(c *gin.Context, status int, page sharePage) {
	c.Header("Content-Security-Policy", sharePagePolicy)
	c.Render(status, render.HTML{Template: sharePageTemplate, Data: page})
}
