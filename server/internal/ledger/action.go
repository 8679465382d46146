// The record of who rechecked or resolved a payment.

package ledger

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrOperatorRequired refuses an anonymous action.
var ErrOperatorRequired = errors.New("operator must name who is acting")

// Action is one thing that an operator did to the payment that has Reference.
type Action struct {
	ID        uuid.UUID
	Reference uuid.UUID
	Operator  string
	Action    string
	Note      string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Action) TableName() string { return "payment_actions" }

func recordAction(tx *gorm.DB, action Action) error {
	if strings.TrimSpace(action.Operator) == "" {
		return ErrOperatorRequired
	}
	action.ID = uuid.New()
	if err := tx.Create(&action).Error; err != nil {
		return fmt.Errorf("record %s: %w", action.Action, err)
	}
	return nil
}
