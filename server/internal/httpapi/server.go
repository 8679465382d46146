// Package httpapi serves the contract in api/openapi.yaml. Middleware authenticates and validates
// each request from the contract; a handler then calls one service and converts its result.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"ensigo/server/api"
	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/config"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
	"ensigo/server/internal/deletion"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/question"
	"ensigo/server/internal/realtime"
	"ensigo/server/internal/review"
)

// minCompressedSize is the body size, in bytes, under which gzip saves less than its header costs.
const minCompressedSize = 300

var compressedContentTypes = []string{"application/json", "application/vnd.apple.mpegurl", "text/html"}

var readMethods = []string{http.MethodGet, http.MethodHead}

// Services are the domain services that handlers call.
type Services struct {
	Notifications *notification.Service
	Account       *account.Service
	Instructor    *instructor.Service
	Course        *course.Service
	Playback      *playback.Service
	Question      *question.Service
	Review        *review.Service
	Deletion      *deletion.Service
	Events        *realtime.Hub
	MediaServices
	PaymentServices
}

// Options configures NewHandler.
type Options struct {
	Services Services
	Config   config.Config
	Clock    clockwork.Clock
	DB       *gorm.DB
	Metrics  prometheus.Registerer
}

// Server implements contract.StrictServerInterface.
type Server struct {
	services Services
	config   config.Config
	clock    clockwork.Clock
}

// Gin's mode is global, and its default mode prints every route.
func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every public route.
func NewHandler(options Options) (http.Handler, error) {
	server := &Server{services: options.Services, config: options.Config, clock: options.Clock}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	router.Use(newRequestObserver(options.Metrics), recoverPanic, checkURLText)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.ErrNotFound) })
	router.NoMethod(func(c *gin.Context) { writeError(c, errMethodNotAllowed) })

	if err := server.registerContractRoutes(router); err != nil {
		return nil, err
	}
	plainRoutes := router.Group("", func(c *gin.Context) { limitBody(c, maxJSONBodySize) })
	RegisterHealthRoutes(plainRoutes, options.DB)
	server.registerMediaRoutes(plainRoutes)
	server.registerPaymentRoutes(plainRoutes)
	plainRoutes.Match(readMethods, sharePathPrefix+":id", server.serveSharePage)
	plainRoutes.GET(api.BasePath+"/events", server.serveEventSocket)

	compress, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedSize), gzhttp.ContentTypes(compressedContentTypes), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure gzip: %w", err)
	}
	return compress(router), nil
}

func (s *Server) registerContractRoutes(router *gin.Engine) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	group := router.Group(api.BasePath,
		operations.prepareRequest, s.authenticateCaller, s.newRateLimiter(),
		dropEmptyParameters, validateRequest, respondConditionally)
	middleware := []contract.StrictMiddlewareFunc{detachContext}
	handler := contract.NewStrictHandlerWithOptions(s, middleware, contract.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	contract.RegisterHandlersWithOptions(group, handler, contract.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})
	return nil
}

// detachContext gives a handler a copy of the Gin context. Gin reuses the original for another
// request, while database/sql may still read it from a goroutine.
func detachContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
