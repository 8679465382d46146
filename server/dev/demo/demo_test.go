//go:build integration

// Loading transcodes every demo video, which is too slow for the default test run.

package demo_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/dev/demo"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
)

func TestInterruptedLoadResumesToTheCompleteDemoData(t *testing.T) {
	server := apitest.NewServer(t)
	countRows := func(table string) (rowCount int64) {
		server.DB.Table(table).Count(&rowCount)
		return rowCount
	}
	ctx, cancel := context.WithCancel(t.Context())
	interrupted := make(chan error)
	go func() { interrupted <- demo.Load(ctx, server.App) }()
	require.Eventually(t, func() bool { return countRows("videos") > 6 }, 5*time.Minute, 20*time.Millisecond)
	cancel()
	require.Error(t, <-interrupted)
	server.Clock.Advance(media.LeaseDuration)

	require.NoError(t, demo.Load(t.Context(), server.App))
	require.NoError(t, demo.Load(t.Context(), server.App))

	catalog := apitest.Decode[contract.CourseSummaryPage](server.NewAnonymousClient().Get("/courses"), http.StatusOK)
	require.Len(t, catalog.Items, 8)
	counts := apitest.Decode[map[string]int](server.SignIn("+256772300300").Get("/review/counts"), http.StatusOK)
	require.NotEmpty(t, counts)
	for queue, itemCount := range counts {
		require.Positive(t, itemCount, queue)
	}
	server.RequireConsistentLedger()
}
