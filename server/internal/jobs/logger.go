// Routes asynq's log output to slog.

package jobs

import (
	"fmt"
	"log/slog"
)

type asynqLogger struct{}

func (asynqLogger) Debug(args ...any) { slog.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Info(args ...any)  { slog.Info("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Warn(args ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Error(args ...any) { slog.Error("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }
