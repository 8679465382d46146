// The operator commands for accounts.

package main

import (
	"context"
	"fmt"

	"ensigo/server/internal/app"
)

func listAccountCommands() []command {
	return []command{
		{
			name:       "grant-reviewer",
			parameters: []string{"PHONE"},
			summary:    "Make a user a reviewer",
			run:        withProcess(grantReviewer),
		},
		{
			name:       "revoke-reviewer",
			parameters: []string{"PHONE"},
			summary:    "Make a reviewer a learner",
			run:        withProcess(revokeReviewer),
		},
		{
			name:       "change-phone",
			parameters: []string{"OLD", "NEW"},
			summary:    "Move an account to a new number",
			run:        withProcess(changePhone),
		},
	}
}

func grantReviewer(ctx context.Context, process *app.Process, arguments []string) error {
	if err := process.Account.GrantReviewer(ctx, arguments[0]); err != nil {
		return err
	}
	fmt.Println("The user is now a reviewer.")
	return nil
}

func revokeReviewer(ctx context.Context, process *app.Process, arguments []string) error {
	if err := process.Account.RevokeReviewer(ctx, arguments[0]); err != nil {
		return err
	}
	fmt.Println("The user is now a learner.")
	return nil
}

func changePhone(ctx context.Context, process *app.Process, arguments []string) error {
	if err := process.Account.ChangePhone(ctx, arguments[0], arguments[1]); err != nil {
		return err
	}
	fmt.Println("The account has the new number, and its sessions have ended. Its payout number is unchanged.")
	return nil
}
