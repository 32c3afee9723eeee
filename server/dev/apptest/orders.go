package apptest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sila/server/internal/postgres"
)

// ProcessOrders submits the pending orders and polls them once the simulator has had time to finish.
func (s *Server) ProcessOrders() {
	s.t.Helper()
	s.RunJobs()
	s.RunJobsAfter(time.Minute)
}

// GetOrderStatus returns the status of a transaction's order.
func (s *Server) GetOrderStatus(transactionID uuid.UUID) postgres.OrderStatus {
	s.t.Helper()
	order, err := s.App.DB.GetOrder(s.t.Context(), transactionID)
	require.NoError(s.t, err)
	return order.Status
}
