//go:build !linux

// Process attributes on development systems, which have no parent-death signal.

package ffmpeg

import "syscall"

func buildProcessAttributes() *syscall.SysProcAttr {
	return nil
}
