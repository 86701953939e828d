package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	// reloadSchedule is every fifth second of the clock, so that replicas switch to a new version together.
	reloadSchedule = "*/5 * * * * *"
	reloadTimeout  = 30 * time.Second
)

// startReloadJob loads the cache once before it returns, and then on reloadSchedule.
func startReloadJob(ctx context.Context, cache *documentCache) (*cron.Cron, error) {
	reloadCache := func() {
		reloadCtx, cancel := context.WithTimeout(ctx, reloadTimeout)
		defer cancel()
		if err := cache.reload(reloadCtx); err != nil && ctx.Err() == nil {
			slog.Error("catalogue reload failed", "error", err)
		}
	}
	errorLogger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// Recover must be the inner wrapper: SkipIfStillRunning skips every run after one that panics.
	scheduler := cron.New(cron.WithSeconds(), cron.WithChain(cron.SkipIfStillRunning(errorLogger), cron.Recover(errorLogger)))
	if _, err := scheduler.AddFunc(reloadSchedule, reloadCache); err != nil {
		return nil, fmt.Errorf("schedule catalogue reload: %w", err)
	}
	reloadCache()
	if cache.latest.Load() == nil {
		slog.Warn(notLoadedMessage)
	}
	scheduler.Start()
	return scheduler, nil
}
