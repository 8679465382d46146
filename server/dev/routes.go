// The /dev routes, and the CORS headers that the browser preview needs.

package main

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/app"
	"ensigo/server/internal/phone"
)

const preflightLifetimeSec = 7200

type devRoutes struct {
	process  *app.Process
	standIns *standin.Set
	clock    *offsetClock
}

func newHandler(process *app.Process, standIns *standin.Set, clock *offsetClock) (http.Handler, error) {
	apiHandler, err := process.NewAPIHandler()
	if err != nil {
		return nil, err
	}
	routes := devRoutes{process: process, standIns: standIns, clock: clock}
	router := gin.New()
	router.GET("/dev/sms", routes.listSms)
	router.POST("/dev/clock", routes.advanceClock)
	router.POST("/dev/reviewers", routes.createReviewer)
	standIns.Routes.Handle("/dev/", router)
	standIns.Routes.Handle("/", apiHandler)

	return cors.New(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{
			http.MethodGet,
			http.MethodHead,
			http.MethodPost,
			http.MethodPut,
			http.MethodPatch,
			http.MethodDelete,
		},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"*"},
		MaxAge:         preflightLifetimeSec,
	}).Handler(standIns.Routes), nil
}

func (r devRoutes) listSms(c *gin.Context) {
	phoneNumber, err := phone.Parse("phone", c.Query("phone"))
	if err != nil {
		writeBadRequest(c, err)
		return
	}
	c.JSON(http.StatusOK, r.standIns.Sms.ListMessages(phoneNumber))
}

// advanceClock also scans for the rows that the new time makes due.
func (r devRoutes) advanceClock(c *gin.Context) {
	var body struct {
		AdvanceSec int32 `json:"advanceSec" binding:"min=0"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		writeBadRequest(c, err)
		return
	}
	r.clock.Advance(time.Duration(body.AdvanceSec) * time.Second)
	r.process.Jobs.ScanAll(c.Request.Context())
	c.JSON(http.StatusOK, gin.H{"now": r.clock.Now().UTC()})
}

func (r devRoutes) createReviewer(c *gin.Context) {
	var body struct {
		Phone string `json:"phone"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		writeBadRequest(c, err)
		return
	}
	if err := r.process.Account.GrantReviewer(c.Request.Context(), body.Phone); err != nil {
		writeBadRequest(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func writeBadRequest(c *gin.Context, err error) {
	c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
}
