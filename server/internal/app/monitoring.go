// The private endpoint for Prometheus and health checks.

package app

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"ensigo/server/internal/httpapi"
)

// NewMonitoringHandler serves /metrics, /healthz and /readyz. Call it once per App.
func (a *App) NewMonitoringHandler() (http.Handler, error) {
	pool, err := a.DB.DB()
	if err != nil {
		return nil, err
	}
	a.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "ensigo"),
	)

	router := gin.New()
	httpapi.RegisterHealthRoutes(router, a.DB)
	// While Redis or PostgreSQL is down, the metrics that do not need it are still served.
	router.GET("/metrics", gin.WrapH(promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError,
		Registry:      a.Metrics,
	})))
	return router, nil
}
