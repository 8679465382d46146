// Gauges of the whole system's state, read from PostgreSQL and Redis at each scrape.

package app

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"ensigo/server/internal/ledger"
	"ensigo/server/internal/question"
)

const scrapeTimeout = 5 * time.Second

var (
	queueTasks     = prometheus.NewDesc("ensigo_queue_tasks", "Tasks in a queue.", []string{"queue", "state"}, nil)
	queueLatency   = prometheus.NewDesc("ensigo_queue_latency_seconds", "Age of the oldest pending task.", []string{"queue"}, nil)
	openPayments   = prometheus.NewDesc("ensigo_open_payments", "Payments with no final result.", []string{"kind", "state"}, nil)
	overdueThreads = prometheus.NewDesc("ensigo_overdue_threads", "Waiting threads past their deadline.", nil, nil)
)

type stateCollector struct {
	process *Process
}

// RegisterStateMetrics adds the gauges. Every process that does so reports the same values.
func (p *Process) RegisterStateMetrics() {
	p.Metrics.MustRegister(stateCollector{p})
}

func (stateCollector) Describe(descriptions chan<- *prometheus.Desc) {
	for _, description := range []*prometheus.Desc{queueTasks, queueLatency, openPayments, overdueThreads} {
		descriptions <- description
	}
}

func (c stateCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	sendGauge := func(description *prometheus.Desc, value float64, labels ...string) {
		metrics <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, value, labels...)
	}

	payments, err := ledger.CountStates(ctx, c.process.DB)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(openPayments, err)
	}
	for _, payment := range payments {
		sendGauge(openPayments, float64(payment.Count), payment.Kind, payment.State)
	}

	if threadCount, err := question.CountOverdue(c.process.DB.WithContext(ctx)); err != nil {
		metrics <- prometheus.NewInvalidMetric(overdueThreads, err)
	} else {
		sendGauge(overdueThreads, float64(threadCount))
	}

	queues, err := c.process.Jobs.ListQueueStates()
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(queueTasks, err)
	}
	for _, queue := range queues {
		sendGauge(queueTasks, float64(queue.PendingCount), queue.Name, "pending")
		sendGauge(queueTasks, float64(queue.ActiveCount), queue.Name, "active")
		sendGauge(queueLatency, queue.OldestPendingAge.Seconds(), queue.Name)
	}
}
