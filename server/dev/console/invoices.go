package console

import (
	"context"

	"github.com/gin-gonic/gin"

	"sila/server/dev/fixture"
)

func (control controller) createInvoice(ctx context.Context, spec fixture.Invoice) (gin.H, error) {
	invoice, err := control.CreateInvoice(ctx, spec)
	return gin.H{"id": invoice.ID, "number": invoice.Number, "amountFils": invoice.AmountFils}, err
}

func (control controller) createExternalPayment(ctx context.Context, spec fixture.ExternalPayment) (gin.H, error) {
	transaction, err := control.CreateExternalPayment(ctx, spec)
	return gin.H{"reference": transaction.Reference}, err
}
