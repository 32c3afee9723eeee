package gift

import (
	"context"

	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/notification"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

// publishChange sends a live event to both sides of a gift_sent transaction.
func (s *Service) publishChange(ctx context.Context, tx *postgres.Tx, sent postgres.Transaction) error {
	if err := s.Notifications.PublishToLinkedUser(ctx, tx, sent.SubscriptionID, events.Gifts); err != nil {
		return err
	}
	return s.Notifications.PublishToLinkedUser(ctx, tx, sent.TargetSubscriptionID, events.Gifts)
}

func buildSenderNotification(name string, sent postgres.Transaction) notification.Draft {
	params := i18n.Params{"Gift": describeGift(sent), "Recipient": i18n.FormatMsisdn(sent.TargetMsisdn)}
	if sent.FailureCode != nil {
		params["Reason"] = payment.GetFailureReason(*sent.FailureCode)
		params["Total"] = i18n.FormatFils(sent.TotalFils())
	}
	return notification.Draft{
		Name:           name,
		Subject:        sent.ID.String(),
		Category:       postgres.NotificationCategoryGifts,
		SubscriptionID: sent.SubscriptionID,
		Link:           "/gifts",
		Params:         params,
	}
}

func buildRecipientNotification(received postgres.Transaction) notification.Draft {
	return notification.Draft{
		Name:           "gift_received",
		Subject:        received.ID.String(),
		Category:       postgres.NotificationCategoryGifts,
		SubscriptionID: received.SubscriptionID,
		Link:           "/gifts?tab=received",
		Params: i18n.Params{
			"Gift":      describeGift(received),
			"Sender":    i18n.FormatMsisdn(*received.SenderMsisdn),
			"Recipient": i18n.FormatMsisdn(received.TargetMsisdn),
		},
	}
}

// buildLabel does not name the recipient's plan, which is private.
func buildLabel(tariff postgres.GiftTariff) i18n.Text {
	return i18n.TranslateAll("gift.label."+string(tariff.GiftType), i18n.Params{"Size": i18n.FormatDataSize(tariff.DataMB)})
}

func describeGift(transaction postgres.Transaction) i18n.Text {
	params := i18n.Params{"Amount": i18n.FormatFils(transaction.AmountFils)}
	if transaction.DataMB != nil {
		params["Size"] = i18n.FormatDataSize(*transaction.DataMB)
	}
	return i18n.TranslateAll("gift.description."+string(*transaction.GiftType), params)
}
