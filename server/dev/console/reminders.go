package console

import (
	"context"

	"github.com/gin-gonic/gin"

	"sila/server/internal/postgres"
)

// sendReminders starts today's reminders at any hour, also if they have already run.
func (control controller) sendReminders(ctx context.Context, _ struct{}) (gin.H, error) {
	return gin.H{"started": true}, control.App.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		return control.App.Notifications.EnqueueReminders(ctx, tx)
	})
}
