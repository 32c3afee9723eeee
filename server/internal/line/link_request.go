package line

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
	"sila/server/internal/secret"
)

const (
	linkCodeLength   = 4
	linkCodeLifetime = 5 * time.Minute
	resendDelay      = time.Minute
)

var errSMSUnavailable = problem.New(problem.Unavailable, "sms_unavailable")

// A number receives its first code and five resends a day.
var linkCodeLimit = ratelimit.Limit{Name: "link_code", MaxCount: 6, Window: 24 * time.Hour}

// PendingLink is a line that awaits its code. It exposes nothing of the subscription.
type PendingLink struct {
	ID                    uuid.UUID
	IsSentToContactNumber bool
	ExpiresIn             time.Duration
	ResendIn              time.Duration
	AttemptsRemaining     int

	recipient string
	newCode   string // Empty when the previous code is too recent to replace.
}

// RequestLink sends a code for msisdn. Within the resend delay it returns the pending link and
// sends nothing, so a repeated request leaves the delivered code valid.
func (s *Service) RequestLink(ctx context.Context, userID uuid.UUID, msisdn string, lang i18n.Language) (PendingLink, error) {
	userLimit := ratelimit.Limit{Name: "link_request", MaxCount: s.Limits.LinkRequestsPerHour, Window: time.Hour}
	if err := userLimit.Consume(ctx, s.DB.Queries, userID.String(), s.Now()); err != nil {
		return PendingLink{}, err
	}
	var link PendingLink
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		link, err = s.storeLinkRequest(ctx, tx, userID, msisdn)
		return err
	})
	if err != nil || link.newCode == "" {
		return link, err
	}
	// The code bypasses the outbox, because only its hash may be stored.
	text := i18n.Translate(lang, "sms.link_code", i18n.Params{"Code": link.newCode})
	if err := s.SMS.SendSMS(ctx, link.recipient, text); err != nil {
		return PendingLink{}, errors.Join(errSMSUnavailable, err,
			s.DB.DeleteLinkRequest(ctx, link.ID), linkCodeLimit.Release(ctx, s.DB.Queries, msisdn))
	}
	return link, nil
}

func (s *Service) storeLinkRequest(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, msisdn string) (link PendingLink, err error) {
	now := s.Now()
	if _, err := tx.LockUser(ctx, userID); err != nil {
		return link, fmt.Errorf("lock user %s: %w", userID, err)
	}
	subscription, err := tx.LockSubscriptionByMsisdn(ctx, msisdn)
	if postgres.IsNoRows(err) {
		return link, payment.ErrNumberUnknown
	}
	if err != nil {
		return link, fmt.Errorf("lock subscription by msisdn: %w", err)
	}
	if err := checkUserCanLink(ctx, tx, userID, subscription.ID); err != nil {
		return link, err
	}
	if link.AttemptsRemaining, err = linkLockout.Check(ctx, tx, now, userID.String(), subscription.ID.String()); err != nil {
		return link, err
	}

	request, err := tx.GetLinkRequestBySubscription(ctx, userID, subscription.ID)
	if err != nil && !postgres.IsNoRows(err) {
		return link, fmt.Errorf("get link request for subscription %s: %w", subscription.ID, err)
	}
	if now.Sub(request.SentAt) >= resendDelay {
		if err := linkCodeLimit.Consume(ctx, tx.Queries, msisdn, now); err != nil {
			return link, err
		}
		link.newCode = secret.GenerateDigits(linkCodeLength)
		request, err = tx.UpsertLinkRequest(ctx, postgres.UpsertLinkRequestParams{
			ID:             postgres.NewID(),
			UserID:         userID,
			SubscriptionID: subscription.ID,
			CodeHash:       s.HashSecret.Hash(userID.String(), subscription.ID.String(), link.newCode),
			SentAt:         now,
		})
		if err != nil {
			return link, fmt.Errorf("store link request for subscription %s: %w", subscription.ID, err)
		}
	}
	link.ID = request.ID
	link.recipient = getSMSRecipient(subscription)
	link.IsSentToContactNumber = link.recipient != msisdn
	link.ExpiresIn = request.SentAt.Add(linkCodeLifetime).Sub(now)
	link.ResendIn = request.SentAt.Add(resendDelay).Sub(now)
	return link, nil
}

func getSMSRecipient(subscription postgres.Subscription) string {
	return lo.FromPtrOr(subscription.ContactMsisdn, subscription.Msisdn)
}
