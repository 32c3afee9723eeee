package account

import (
	"context"
	"time"
)

// An expired challenge is kept this long, so that its code is reported as expired, not as unknown.
const challengeRetention = 24 * time.Hour

// DeleteExpiredChallenges is a periodic job.
func (s *Service) DeleteExpiredChallenges(ctx context.Context) error {
	return s.DB.DeleteExpiredEmailChallenges(ctx, s.Now().Add(-challengeRetention))
}

// DeleteIdleSessions is a periodic job. It deletes the sessions that have ended, with their push tokens.
func (s *Service) DeleteIdleSessions(ctx context.Context) error {
	return s.DB.DeleteIdleSessions(ctx, s.Now().Add(-SessionIdleTimeout))
}
