package api_test

import (
	"cmp"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// These ids of a payment intent have a refusal of their own, which the app explains to the user.
var refusalStatusByFieldName = map[string]int{
	"savedCardId":    http.StatusUnprocessableEntity,
	"subscriptionId": http.StatusConflict,
}

func TestAnotherUsersIDIsRefusedLikeAnUnknownID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	_, otherUserValues := createAccount(t, server)
	for _, operation := range listPrivateOperations(t) {
		for _, field := range operation.listFields() {
			if field.schema.Format != "uuid" || field.name == "Idempotency-Key" {
				continue
			}
			t.Run(operation.id+" "+field.location, func(t *testing.T) {
				client, values := createAccount(t, server)

				withUnknownID := operation.sendRequest(t, client, values, overrides{field.location: uuid.NewString()})
				withOtherUsersID := operation.sendRequest(t, client, values, overrides{field.location: otherUserValues[field.name]})
				withOwnID := operation.sendRequest(t, client, values, overrides{field.location: values[field.name]})

				assert.Equal(t, cmp.Or(refusalStatusByFieldName[field.name], http.StatusNotFound), withOtherUsersID.Status)
				assert.Equal(t, string(withUnknownID.Body), string(withOtherUsersID.Body))
				assert.Less(t, withOwnID.Status, http.StatusMultipleChoices, "with the sample %q of createAccount: %s", field.name, withOwnID.Body)
			})
		}
	}
}
