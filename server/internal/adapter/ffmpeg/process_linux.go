// Process attributes on Linux.

package ffmpeg

import "syscall"

// buildProcessAttributes makes the kernel kill ffmpeg when the worker is killed.
func buildProcessAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
}
