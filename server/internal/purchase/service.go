// Package purchase charges a learner for a course, and grants it once the provider confirms the payment.
package purchase

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/task"
)

// TaskReconcile expires an open purchase and queries the status of an unresolved one.
const TaskReconcile task.Type = "purchase:reconcile"

// Service implements checkout, callbacks, reconciliation and the purchase history.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Gateway payment.MomoGateway
}

// ListTasks returns the background work of the service.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{
		Type: TaskReconcile,
		Run:  s.ReconcilePurchase,
		ListDueIDs: func(ctx context.Context) ([]uuid.UUID, error) {
			return payment.ListDueIDs(ctx, s.DB, &Purchase{}, database.GetTimestamp(s.Clock))
		},
		ScanInterval: payment.ScanInterval,
	}}
}
