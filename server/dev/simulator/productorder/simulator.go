// Package productorder simulates the operator's TMF622 product ordering API.
package productorder

import (
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"sila/server/dev/simulator"
	"sila/server/internal/ordering"
)

// ProcessingDuration is how long an order takes to be completed or rejected.
const ProcessingDuration = 3 * time.Second

const (
	orderIDPrefix                  = "PO-"
	stateInProgress ordering.State = "inProgress"
)

// Record is an order with the time of its first submission.
type Record struct {
	Order      ordering.ProductOrder
	ReceivedAt time.Time
}

// Simulator completes each order. Refusal mode rejects it instead, and Delay mode leaves it in
// progress until the mode changes.
type Simulator struct {
	simulator.ModeSwitch
	Records *simulator.Store[Record] // By externalId.

	now           func() time.Time
	mutex         sync.Mutex
	modesByMsisdn map[string]simulator.Mode
}

// OpenSimulator returns a simulator that stores its orders in the file at path.
func OpenSimulator(path string, now func() time.Time) (*Simulator, error) {
	records, err := simulator.OpenStore[Record](path)
	if err != nil {
		return nil, err
	}
	return &Simulator{Records: records, now: now, modesByMsisdn: map[string]simulator.Mode{}}, nil
}

// RegisterRoutes adds the API to routes.
func (s *Simulator) RegisterRoutes(routes *gin.RouterGroup) {
	routes.Use(func(c *gin.Context) {
		if s.GetMode() == simulator.Outage {
			c.AbortWithStatus(http.StatusServiceUnavailable)
		}
	})
	routes.POST("/productOrder", s.createOrder)
	routes.GET("/productOrder/:id", s.getOrder)
}

// SetNumberMode overrides the mode for the orders on one number, which for a gift is the
// recipient's. Tests that share the simulator use it.
func (s *Simulator) SetNumberMode(msisdn string, mode simulator.Mode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.modesByMsisdn[msisdn] = mode
}

// SetOrderState overrides the state of a submitted order.
func (s *Simulator) SetOrderState(externalID string, state ordering.State) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	record, _ := s.Records.Get(externalID)
	record.Order.State = state
	s.Records.Put(externalID, record)
}

func (s *Simulator) createOrder(c *gin.Context) {
	var order ordering.ProductOrder
	if c.ShouldBindJSON(&order) != nil || !isValidOrder(order) {
		c.AbortWithStatus(http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	record, isKnown := s.Records.Get(order.ExternalID)
	if !isKnown {
		order.ID, order.State = orderIDPrefix+order.ExternalID, stateInProgress
		record = Record{Order: order, ReceivedAt: s.now()}
		s.Records.Put(order.ExternalID, record)
	}
	c.JSON(http.StatusCreated, s.advanceOrder(record))
}

func (s *Simulator) getOrder(c *gin.Context) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	record, isKnown := s.Records.Get(strings.TrimPrefix(c.Param("id"), orderIDPrefix))
	if !isKnown {
		c.AbortWithStatus(http.StatusNotFound)
		return
	}
	c.JSON(http.StatusOK, s.advanceOrder(record))
}

// advanceOrder stores the final state of an order whose processing time has passed.
func (s *Simulator) advanceOrder(record Record) ordering.ProductOrder {
	if record.Order.State != stateInProgress || s.now().Sub(record.ReceivedAt) < ProcessingDuration {
		return record.Order
	}
	switch s.getOrderMode(record.Order) {
	case simulator.Success:
		record.Order.State = ordering.StateCompleted
	case simulator.Refusal:
		record.Order.State = ordering.StateRejected
	default:
		return record.Order
	}
	s.Records.Put(record.Order.ExternalID, record)
	return record.Order
}

func (s *Simulator) getOrderMode(order ordering.ProductOrder) simulator.Mode {
	for _, characteristic := range order.Items[0].Product.Characteristics {
		msisdn, _ := characteristic.Value.(string)
		if mode, isOverridden := s.modesByMsisdn[msisdn]; isOverridden && characteristic.Name == "msisdn" {
			return mode
		}
	}
	return s.GetMode()
}

func isValidOrder(order ordering.ProductOrder) bool {
	return order.ExternalID != "" && len(order.Items) == 1 && order.Items[0].ID != "" && order.Items[0].Action != ""
}
