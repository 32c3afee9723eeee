package ordering

// State is ProductOrderStateType. Every state that is not listed here is still pending.
type State string

// The states that end the operator's work on an order.
const (
	StateCompleted State = "completed"
	StateRejected  State = "rejected"
	StateFailed    State = "failed"
	StateCancelled State = "cancelled"
	StatePartial   State = "partial"
)

// Action is OrderItemActionType.
type Action string

// The actions that the server orders.
const (
	ActionAdd    Action = "add"
	ActionModify Action = "modify"
	ActionDelete Action = "delete"
)

// ProductOrder holds the fields of the TMF622 resource that the server uses.
type ProductOrder struct {
	ID         string `json:"id,omitempty"`
	State      State  `json:"state,omitempty"`
	ExternalID string `json:"externalId"` // The transaction's reference.
	Category   string `json:"category"`   // The transaction's type.
	Items      []Item `json:"productOrderItem"`
}

// Item is ProductOrderItem.
type Item struct {
	ID              string          `json:"id"`
	Action          Action          `json:"action"`
	ProductOffering ProductOffering `json:"productOffering"`
	Product         Product         `json:"product"`
}

// ProductOffering is ProductOfferingRef. Its id is a plan code, a service code or "gift_TYPE".
type ProductOffering struct {
	ID string `json:"id"`
}

// Product is ProductRefOrValue.
type Product struct {
	Characteristics []Characteristic `json:"productCharacteristic"`
}

// Characteristic is a named value. Amounts are sent as characteristics in integer fils, because
// the standard's price fields are floating point.
type Characteristic struct {
	Name  string `json:"name"`
	Value any    `json:"value"`
}
