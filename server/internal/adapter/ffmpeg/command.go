// Runs the ffmpeg and ffprobe programs.

package ffmpeg

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
	"runtime"
	"strings"

	"ensigo/server/internal/media"
)

// maxDiagnosticBytes bounds the retained stderr: a damaged video logs an error for every frame.
const maxDiagnosticBytes = 2048

// exitCodeInterrupted is ffmpeg's exit code after SIGINT or SIGTERM.
const exitCodeInterrupted = 255

// rejectionError reports that a program refused its input or arguments.
type rejectionError struct {
	program     string
	diagnostics string
}

func (e *rejectionError) Error() string {
	return fmt.Sprintf("%s failed: %s", e.program, e.diagnostics)
}

// runProgram returns the program's stdout. The error is a *rejectionError unless the machine is at
// fault: the program is missing or was terminated, or the disk is full.
func runProgram(ctx context.Context, program string, arguments ...string) ([]byte, error) {
	// Linux sends the parent-death signal when the creating thread exits, so keep that thread.
	runtime.LockOSThread()
	defer runtime.UnlockOSThread()

	var stderr tailBuffer
	command := exec.CommandContext(ctx, program, append([]string{"-v", "error"}, arguments...)...)
	command.Stderr = &stderr
	command.SysProcAttr = buildProcessAttributes()
	stdout, err := command.Output()
	if err == nil {
		return stdout, nil
	}

	diagnostics := string(bytes.TrimSpace(stderr.data))
	exitError, hasExited := errors.AsType[*exec.ExitError](err)
	isInterrupted := !hasExited || !exitError.Exited() || exitError.ExitCode() == exitCodeInterrupted
	if isInterrupted || strings.Contains(diagnostics, "No space left on device") {
		return nil, errors.Join(fmt.Errorf("run %s: %w: %s", program, err, diagnostics), ctx.Err())
	}
	return nil, &rejectionError{program: program, diagnostics: diagnostics}
}

// convertRejection turns a *rejectionError into a *media.SourceError, and keeps other errors.
func convertRejection(err error, reason media.FailureReason) error {
	if rejection, isRejection := errors.AsType[*rejectionError](err); isRejection {
		return &media.SourceError{Reason: reason, Detail: rejection.Error()}
	}
	return err
}

// tailBuffer retains the last maxDiagnosticBytes that were written to it.
type tailBuffer struct {
	data []byte
}

func (b *tailBuffer) Write(data []byte) (int, error) {
	b.data = append(b.data, data...)
	b.data = b.data[max(0, len(b.data)-maxDiagnosticBytes):]
	return len(data), nil
}
