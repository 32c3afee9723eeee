package line

import (
	"context"
	"time"
)

// An expired request is kept this long, so that its code is reported as expired, not as unknown.
const linkRequestRetention = 24 * time.Hour

// DeleteExpiredLinkRequests is a periodic job.
func (s *Service) DeleteExpiredLinkRequests(ctx context.Context) error {
	return s.DB.DeleteExpiredLinkRequests(ctx, s.Now().Add(-linkRequestRetention))
}
