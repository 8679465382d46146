// Package app builds the services from the gateways that an entry point hands in.
package app

import (
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ensigo/server/internal/config"
	"ensigo/server/internal/httpapi"
	"ensigo/server/internal/task"
)

// Gateways are the external systems: adapters in production, stand-ins in dev and tests.
type Gateways struct {
	MediaGateways
	PaymentGateways
	MessagingGateways
}

// Dependencies is everything that the services are built from.
type Dependencies struct {
	Config   config.Config
	Clock    clockwork.Clock
	DB       *gorm.DB
	Redis    *redis.Client
	Enqueuer task.Enqueuer
	Gateways Gateways
}

// App is the set of wired services.
type App struct {
	Dependencies
	httpapi.Services
	// Tasks defines the background work of every service.
	Tasks   []task.Definition
	Metrics *prometheus.Registry

	// apiLoops run beside the HTTP server until their context is cancelled.
	apiLoops []Loop
}

// New wires the services in dependency order: each may use those before it.
func New(dependencies Dependencies) *App {
	a := &App{Dependencies: dependencies, Metrics: prometheus.NewRegistry()}
	a.wireNotifications()
	a.wireAccounts()
	a.wireMedia()
	a.wireCourses()
	a.wirePayments()
	a.wireQuestions()
	a.wireShorts()
	a.wireReview()
	a.wireDeletion()
	return a
}

func (a *App) addTasks(definitions []task.Definition) {
	a.Tasks = append(a.Tasks, definitions...)
}
