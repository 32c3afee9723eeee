package gateway

import (
	"strings"

	"sila/server/internal/cardgateway"
)

// The test cards. Any other number is refused on the card page.
const (
	ApprovedCard     = "4242424242424242"
	DeclinedCard     = "4000000000009995"
	ThreeDSecureCard = "4000000000003220"
	SlowCard         = "5555555555554444"
)

// TestCard is a card number with its behaviour.
type TestCard struct {
	Number      string `json:"number"`
	Description string `json:"description"`
}

// TestCards lists the cards that the simulator knows.
var TestCards = []TestCard{
	{ApprovedCard, "succeeds"},
	{DeclinedCard, "declined"},
	{ThreeDSecureCard, "3-D Secure"},
	{SlowCard, "slow: takes 75 s"},
}

// A token embeds its test card number, so tokens need no storage.
const tokenPrefix = "test_token_"

// TokenizeCard returns a test card as the gateway describes it after saving it.
func TokenizeCard(number string, expiryMonth, expiryYear int) cardgateway.Card {
	brand := "Visa"
	if strings.HasPrefix(number, "5") {
		brand = "Mastercard"
	}
	last4 := number[len(number)-4:]
	return cardgateway.Card{
		Token:       new(tokenPrefix + number),
		Fingerprint: brand + last4,
		Brand:       brand,
		Last4:       last4,
		ExpiryMonth: expiryMonth,
		ExpiryYear:  expiryYear,
	}
}
