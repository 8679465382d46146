// Package ledger is the staff's side of payments: alerts, counts, the audit and manual resolution.
package ledger

import (
	"time"

	"gorm.io/gorm"

	"ensigo/server/internal/notification"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
	"ensigo/server/internal/task"
)

// TaskSendAlerts emails new payment alerts to staff.
const TaskSendAlerts task.Type = "payment:send-alerts"

const alertInterval = 5 * time.Minute

// Service implements the operations that need a gateway. The reports need only a database.
type Service struct {
	DB           *gorm.DB
	Purchase     *purchase.Service
	Payout       *payout.Service
	Notification *notification.Service
}

// ListTasks returns the background work of the service.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{task.NewSweep(TaskSendAlerts, alertInterval, s.SendAlerts)}
}
