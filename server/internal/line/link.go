package line

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/outbox"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

const maxLinesPerUser = 10

// SendSMSJob delivers a TextMessage.
const SendSMSJob outbox.Kind[TextMessage] = "send_sms"

// TextMessage is the payload of SendSMSJob.
type TextMessage struct {
	Msisdn string
	Text   string
}

var (
	errCodeExpired     = problem.New(problem.Invalid, "code_expired")
	errAlreadyAdded    = problem.New(problem.Conflict, "line_already_added")
	errLinkedElsewhere = problem.New(problem.Conflict, "line_linked_elsewhere")
	errLineLimit       = problem.New(problem.Conflict, "line_limit_reached")
)

// Its subjects are the user id and the subscription id.
var linkLockout = ratelimit.Lockout{
	Name:            "link",
	Window:          24 * time.Hour,
	FailuresPerLock: 5,
	Durations:       []time.Duration{30 * time.Minute, 24 * time.Hour},
	Failure:         problem.New(problem.Invalid, "code_incorrect"),
	Locked:          problem.New(problem.RateLimited, "linking_locked"),
}

// VerifyLink links the subscription of a link request when code is correct.
func (s *Service) VerifyLink(ctx context.Context, userID, requestID uuid.UUID, code string) (Summary, error) {
	var lineID uuid.UUID
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		subscription, err := s.consumeLinkCode(ctx, tx, userID, requestID, code)
		if err == nil {
			lineID, err = s.createLink(ctx, tx, user, subscription)
		}
		return postgres.CommitIfRefused(err)
	})
	if err != nil {
		return Summary{}, err
	}
	return s.GetSummary(ctx, userID, lineID)
}

// SendTextMessage is the handler of SendSMSJob.
func (s *Service) SendTextMessage(ctx context.Context, message TextMessage) error {
	return s.SMS.SendSMS(ctx, message.Msisdn, message.Text)
}

// consumeLinkCode verifies code, deletes the request and returns its locked subscription.
func (s *Service) consumeLinkCode(ctx context.Context, tx *postgres.Tx, userID, requestID uuid.UUID, code string) (subscription postgres.Subscription, err error) {
	request, err := tx.GetLinkRequest(ctx, userID, requestID)
	if postgres.IsNoRows(err) {
		return subscription, problem.ErrNotFound
	}
	if err != nil {
		return subscription, fmt.Errorf("get link request %s: %w", requestID, err)
	}
	if subscription, err = tx.LockSubscription(ctx, request.SubscriptionID); err != nil {
		return subscription, fmt.Errorf("lock subscription %s: %w", request.SubscriptionID, err)
	}
	now := s.Now()
	if _, err := linkLockout.Check(ctx, tx, now, userID.String(), subscription.ID.String()); err != nil {
		return subscription, err
	}
	if now.Sub(request.SentAt) >= linkCodeLifetime {
		return subscription, errCodeExpired
	}
	if !s.HashSecret.Matches(request.CodeHash, userID.String(), subscription.ID.String(), code) {
		return subscription, linkLockout.RecordFailure(ctx, tx, now, userID.String(), subscription.ID.String())
	}
	if err := tx.DeleteLinkRequest(ctx, requestID); err != nil {
		return subscription, fmt.Errorf("delete link request %s: %w", requestID, err)
	}
	return subscription, nil
}

// createLink links a locked subscription to a locked user and announces it by SMS.
func (s *Service) createLink(ctx context.Context, tx *postgres.Tx, user postgres.User, subscription postgres.Subscription) (uuid.UUID, error) {
	if subscription.Status == postgres.SubscriptionStatusTerminated {
		return uuid.Nil, payment.ErrSubscriptionEnded
	}
	if err := checkUserCanLink(ctx, tx, user.ID, subscription.ID); err != nil {
		return uuid.Nil, err
	}
	lineID := postgres.NewID()
	rowCount, err := tx.InsertLine(ctx, postgres.InsertLineParams{ID: lineID, UserID: user.ID, SubscriptionID: subscription.ID, CreatedAt: s.Now()})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert line for subscription %s: %w", subscription.ID, err)
	}
	if rowCount == 0 {
		return uuid.Nil, errLinkedElsewhere
	}
	s.publishLinkChange(tx, user.ID)
	text := i18n.Translate(i18n.Language(user.Language), "sms.line_linked", i18n.Params{"Number": i18n.FormatMsisdn(subscription.Msisdn)})
	return lineID, SendSMSJob.Enqueue(ctx, tx, TextMessage{Msisdn: getSMSRecipient(subscription), Text: text}, s.Now())
}

func checkUserCanLink(ctx context.Context, tx *postgres.Tx, userID, subscriptionID uuid.UUID) error {
	linkedIDs, err := tx.ListLinkedSubscriptionIDs(ctx, userID)
	switch {
	case err != nil:
		return fmt.Errorf("list lines of user %s: %w", userID, err)
	case slices.Contains(linkedIDs, subscriptionID):
		return errAlreadyAdded
	case len(linkedIDs) >= maxLinesPerUser:
		return errLineLimit
	default:
		return nil
	}
}
