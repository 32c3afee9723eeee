// Package messaging simulates Kannel and an SMTP server, and keeps what they receive.
package messaging

import (
	"log/slog"
	"regexp"
	"slices"
	"sync"
	"time"
)

var codePattern = regexp.MustCompile(`\b(\d{4}|\d{6})\b`)

// Message is a received SMS or email.
type Message struct {
	Recipient  string    `json:"recipient"`
	Subject    string    `json:"subject,omitempty"`
	Text       string    `json:"text"`
	Code       string    `json:"code,omitempty"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Inbox holds the messages of every recipient.
type Inbox struct {
	mutex    sync.Mutex
	messages []Message
}

// ListMessages returns the messages of recipient, or all of them when it is empty, newest first.
func (inbox *Inbox) ListMessages(recipient string) []Message {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(inbox.messages) {
		if recipient == "" || message.Recipient == recipient {
			matches = append(matches, message)
		}
	}
	return matches
}

// FindLatestCode returns the newest one-time code sent to recipient, or "".
func (inbox *Inbox) FindLatestCode(recipient string) string {
	for _, message := range inbox.ListMessages(recipient) {
		if message.Code != "" {
			return message.Code
		}
	}
	return ""
}

func (inbox *Inbox) addMessage(message Message) {
	message.Code = codePattern.FindString(message.Text)
	message.ReceivedAt = time.Now()
	if message.Code != "" {
		slog.Warn("code sent", "recipient", message.Recipient, "code", message.Code)
	}
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.messages = append(inbox.messages, message)
}
