// The audit, which checks the ledger's invariants on a live database.

package ledger

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"
)

// Violation is one row that breaks an invariant. Subject is a payment's reference, or the ID of a user or course.
type Violation struct {
	Invariant string
	Subject   string
}

// Audit returns every violation. It reads one snapshot, so it is safe while payments continue.
func Audit(ctx context.Context, db *gorm.DB) ([]Violation, error) {
	var violations []Violation
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, invariant := range invariants {
			var subjects []string
			if err := tx.Raw(invariant.violationSQL).Scan(&subjects).Error; err != nil {
				return fmt.Errorf("check that %s: %w", invariant.description, err)
			}
			for _, subject := range subjects {
				violations = append(violations, Violation{Invariant: invariant.description, Subject: subject})
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return violations, err
}
