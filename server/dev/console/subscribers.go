package console

import (
	"context"

	"github.com/gin-gonic/gin"

	"sila/server/dev/fixture"
	"sila/server/internal/payment"
)

type subscriberRequest struct {
	Lines       []fixture.Subscription `json:"lines"`
	CardNumbers []string               `json:"cardNumbers"`
}

func (control controller) createSubscriber(ctx context.Context, request subscriberRequest) (gin.H, error) {
	authentication, err := control.CreateUser(ctx, fixture.GenerateEmail(), fixture.Password)
	if err != nil {
		return nil, err
	}
	user := authentication.User
	lines := []gin.H{}
	for _, spec := range request.Lines {
		summary, err := control.CreateLine(ctx, user.ID, spec)
		if err != nil {
			return nil, err
		}
		lines = append(lines, gin.H{"id": summary.Line.ID, "msisdn": summary.Subscription.Msisdn})
	}
	for _, cardNumber := range request.CardNumbers {
		if _, err := control.CreateSavedCard(ctx, user.ID, cardNumber); err != nil {
			return nil, err
		}
	}
	return gin.H{"userId": user.ID, "email": user.Email, "password": fixture.Password, "token": authentication.Token, "lines": lines}, nil
}

func (control controller) createSubscription(ctx context.Context, spec fixture.Subscription) (gin.H, error) {
	subscription, err := control.CreateSubscription(ctx, spec)
	return gin.H{"msisdn": subscription.Msisdn}, err
}

func (control controller) createVoucher(ctx context.Context, voucher payment.Voucher) (gin.H, error) {
	code, err := control.CreateVoucher(ctx, voucher)
	return gin.H{"code": code}, err
}
