package main

import (
	"fmt"
	"strings"

	"sila/server/dev/environment"
	"sila/server/dev/seed"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/i18n"
)

func formatInstructions(env *environment.Environment, login seed.TestLogin) string {
	var text strings.Builder
	addRow := func(label, format string, values ...any) {
		fmt.Fprintf(&text, "%-12s %s\n", label, fmt.Sprintf(format, values...))
	}
	if *lanHost == "" {
		addRow("App", "http://localhost:%d", *apiPort+1)
	}
	addRow("API", "%s", env.APIURL)
	addRow("Operator API", "%s/operator (key %s)", env.PublicURL, env.App.Settings.OperatorAPI.Keys[0])
	addRow("Console", "%s (SMS and mail codes)", env.PublicURL)
	addRow("Test login", "%s / %s", login.Email, login.Password)
	for _, spec := range login.UnlinkedSubscriptions {
		addRow("Unlinked", "%s  %s", i18n.FormatMsisdn(spec.Msisdn), spec.PlanCode)
	}
	for _, voucher := range login.Vouchers {
		addRow("Voucher", "%s  %s JOD", voucher.Code, i18n.FormatFils(voucher.AmountFils))
	}
	for _, card := range gateway.TestCards {
		addRow("Card", "%s  %s", card.Number, card.Description)
	}
	return text.String()
}
