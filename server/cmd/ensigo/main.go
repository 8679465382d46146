// Command ensigo is the production entry point: the API, the worker, migrations and operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"text/tabwriter"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

type commandFunc func(ctx context.Context, arguments []string) error

type command struct {
	name string
	// parameters names the positional arguments, which are all required.
	parameters []string
	summary    string
	run        commandFunc
}

func main() {
	os.Exit(runCommand(os.Args[1:]))
}

func runCommand(arguments []string) int {
	commands := slices.Concat(listProcessCommands(), listAccountCommands(), listPaymentCommands())
	index := slices.IndexFunc(commands, func(candidate command) bool {
		return len(arguments) == 1+len(candidate.parameters) && arguments[0] == candidate.name
	})
	if index < 0 {
		printUsage(commands)
		return exitUsage
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := commands[index].run(ctx, arguments[1:]); err != nil {
		fmt.Fprintf(os.Stderr, "ensigo %s: %v\n", arguments[0], err)
		return exitFailure
	}
	return 0
}

func printUsage(commands []command) {
	table := tabwriter.NewWriter(os.Stderr, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Usage:")
	for _, entry := range commands {
		fmt.Fprintf(table, "  ensigo %s %s\t%s\n", entry.name, strings.Join(entry.parameters, " "), entry.summary)
	}
	_ = table.Flush()
}
