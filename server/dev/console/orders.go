package console

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

type serviceRequest struct {
	UserID    uuid.UUID `json:"userId"`
	LineID    uuid.UUID `json:"lineId"`
	ServiceID string    `json:"serviceId"`
}

type orderModeRequest struct {
	Msisdn string         `json:"msisdn"`
	Mode   simulator.Mode `json:"mode"`
}

func (control controller) registerOrderRoutes(routes *gin.RouterGroup) {
	routes.POST("/gifts", handleJSON(control.sendIncomingGift))
	routes.POST("/order-modes", handleJSON(control.setOrderMode))
	routes.POST("/services", handleJSON(control.activateService))
	routes.POST("/usage", handleJSON(control.recordUsage))
}

func (control controller) sendIncomingGift(ctx context.Context, spec fixture.Gift) (gin.H, error) {
	spec.Msisdn = strings.TrimPrefix(spec.Msisdn, "0")
	transaction, err := control.SendIncomingGift(ctx, spec)
	return gin.H{"reference": transaction.Reference}, err
}

func (control controller) setOrderMode(_ context.Context, request orderModeRequest) (orderModeRequest, error) {
	control.Ordering.SetNumberMode(request.Msisdn, request.Mode)
	return request, nil
}

func (control controller) activateService(ctx context.Context, request serviceRequest) (gin.H, error) {
	transaction, err := control.ActivateService(ctx, request.UserID, request.LineID, request.ServiceID)
	return gin.H{"reference": transaction.Reference}, err
}

func (control controller) recordUsage(ctx context.Context, spec fixture.Usage) (fixture.Usage, error) {
	return spec, control.RecordUsage(ctx, spec)
}
