// Package gateway simulates the card gateway of api/card-gateway.yaml, with its card page.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sila/server/dev/simulator"
	"sila/server/internal/cardgateway"
	"sila/server/internal/secret"
)

const slowChargeDuration = 75 * time.Second

// Record is a charge with the state that the contract does not expose.
type Record struct {
	Charge     cardgateway.Charge
	Request    cardgateway.ChargeRequest
	CardNumber string
	CapturesAt time.Time // When a processing charge succeeds.
}

// Simulator is the gateway. Delay mode makes every card slow, and Refusal mode declines it.
type Simulator struct {
	simulator.ModeSwitch
	Records       *simulator.Store[Record]
	Now           func() time.Time
	PublicURL     string
	WebhookURL    string
	WebhookSecret secret.Key

	mutex sync.Mutex
}

// RegisterRoutes adds the API and the card page to routes.
func (s *Simulator) RegisterRoutes(routes *gin.RouterGroup) {
	routes.Use(func(c *gin.Context) {
		if s.GetMode() == simulator.Outage {
			c.AbortWithStatus(http.StatusServiceUnavailable)
			return
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		c.Next()
	})
	routes.POST("/charges", s.createCharge)
	routes.GET("/charges/:reference", s.getCharge)
	routes.POST("/charges/:reference/cancel", s.cancelCharge)
	routes.POST("/charges/:reference/refund", s.refundCharge)
	routes.GET("/pay/:reference", s.showCardPage)
	routes.POST("/pay/:reference", s.submitCardPage)
}

// ListSucceededCharges returns every charge that took money, refunded or not.
func (s *Simulator) ListSucceededCharges() []cardgateway.Charge {
	return lo.FilterMap(s.Records.ListValues(), func(record Record, _ int) (cardgateway.Charge, bool) {
		return record.Charge, record.Charge.Status == cardgateway.ChargeStatusSucceeded
	})
}

func (s *Simulator) createCharge(c *gin.Context) {
	var request cardgateway.ChargeRequest
	if c.BindJSON(&request) != nil {
		return
	}
	record, isKnown := s.findRecord(request.Reference)
	if !isKnown {
		record = Record{Request: request, Charge: cardgateway.Charge{
			Reference:  request.Reference,
			AmountFils: request.AmountFils,
			Status:     cardgateway.ChargeStatusRequiresAction,
			ActionURL:  new(s.PublicURL + "/pay/" + request.Reference),
		}}
		record.CardNumber = strings.TrimPrefix(lo.FromPtr(request.Token), tokenPrefix)
		if record.CardNumber != "" && record.CardNumber != ThreeDSecureCard {
			s.authorizeCharge(&record)
		}
		s.Records.Put(request.Reference, record)
	}
	c.JSON(http.StatusOK, record.Charge)
}

func (s *Simulator) getCharge(c *gin.Context) {
	record, isKnown := s.findRecord(c.Param("reference"))
	if !isKnown {
		c.Status(http.StatusNotFound)
		return
	}
	c.JSON(http.StatusOK, record.Charge)
}

func (s *Simulator) cancelCharge(c *gin.Context) {
	record, isKnown := s.findRecord(c.Param("reference"))
	if !isKnown || record.Charge.Status == cardgateway.ChargeStatusRequiresAction {
		record.Charge.Reference = c.Param("reference")
		record.Charge.Status, record.Charge.ActionURL = cardgateway.ChargeStatusCancelled, nil
		s.Records.Put(record.Charge.Reference, record)
	}
	c.JSON(http.StatusOK, record.Charge)
}

func (s *Simulator) refundCharge(c *gin.Context) {
	record, _ := s.findRecord(c.Param("reference"))
	if record.Charge.Status != cardgateway.ChargeStatusSucceeded {
		c.Status(http.StatusConflict)
		return
	}
	record.Charge.Refunded = true
	s.Records.Put(record.Charge.Reference, record)
	c.JSON(http.StatusOK, record.Charge)
}

// findRecord also captures a slow charge whose time has come.
func (s *Simulator) findRecord(reference string) (Record, bool) {
	record, isKnown := s.Records.Get(reference)
	if record.Charge.Status == cardgateway.ChargeStatusProcessing && !s.Now().Before(record.CapturesAt) {
		record.Charge.Status = cardgateway.ChargeStatusSucceeded
		s.Records.Put(reference, record)
	}
	return record, isKnown
}

func (s *Simulator) authorizeCharge(record *Record) {
	record.Charge.ActionURL = nil
	switch {
	case s.GetMode() == simulator.Refusal:
		record.declineCharge(cardgateway.ChargeDeclineCodeCardDeclined)
	case record.CardNumber == DeclinedCard:
		record.declineCharge(cardgateway.ChargeDeclineCodeInsufficientFunds)
	case record.CardNumber == SlowCard || s.GetMode() == simulator.Delay:
		record.Charge.Status = cardgateway.ChargeStatusProcessing
		record.CapturesAt = s.Now().Add(slowChargeDuration)
		reference := record.Charge.Reference
		time.AfterFunc(slowChargeDuration, func() { s.sendCallback(reference) })
	default:
		record.Charge.Status = cardgateway.ChargeStatusSucceeded
	}
}

func (record *Record) declineCharge(code cardgateway.ChargeDeclineCode) {
	record.Charge.Status, record.Charge.DeclineCode, record.Charge.ActionURL = cardgateway.ChargeStatusDeclined, &code, nil
}

func (s *Simulator) sendCallback(reference string) {
	ctx, cancel := context.WithTimeout(context.Background(), 10*time.Second)
	defer cancel()
	body := lo.Must(json.Marshal(map[string]string{"reference": reference}))
	request := lo.Must(http.NewRequestWithContext(ctx, http.MethodPost, s.WebhookURL, bytes.NewReader(body)))
	request.Header.Set(secret.SignatureHeader, s.WebhookSecret.SignBody(body, s.Now()))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		slog.Warn("send gateway callback", "reference", reference, "error", err)
		return
	}
	response.Body.Close()
}
