// Package console serves the development console and the control API that it and the e2e tests use.
package console

import (
	"context"
	"embed"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

//go:embed static
var staticFiles embed.FS

type controller struct {
	fixture.Factory
}

// RegisterRoutes adds the console to the simulators' engine. instructions is shown as text.
func RegisterRoutes(factory fixture.Factory, instructions string) {
	engine, control := factory.Engine, controller{factory}
	engine.StaticFS("/static", http.FS(lo.Must(fs.Sub(staticFiles, "static"))))
	engine.GET("/", func(c *gin.Context) { c.FileFromFS("static/console.html", http.FS(staticFiles)) })
	registerOperatorAPI(factory)

	routes := engine.Group("/control")
	routes.GET("/instructions", func(c *gin.Context) { c.JSON(http.StatusOK, instructions) })
	routes.GET("/messages", func(c *gin.Context) { c.JSON(http.StatusOK, factory.Inbox.ListMessages(c.Query("recipient"))) })
	routes.GET("/modes", func(c *gin.Context) { c.JSON(http.StatusOK, control.getModes()) })
	routes.POST("/external-payments", handleJSON(control.createExternalPayment))
	routes.POST("/invoices", handleJSON(control.createInvoice))
	routes.POST("/modes", handleJSON(control.setModes))
	routes.POST("/reminders", handleJSON(control.sendReminders))
	routes.POST("/subscribers", handleJSON(control.createSubscriber))
	routes.POST("/subscriptions", handleJSON(control.createSubscription))
	routes.POST("/vouchers", handleJSON(control.createVoucher))
	control.registerOrderRoutes(routes)
}

func handleJSON[Request, Response any](handle func(context.Context, Request) (Response, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		var response Response
		err := c.ShouldBindJSON(&request)
		if err == nil {
			response, err = handle(c.Request.Context(), request)
		}
		if err != nil {
			c.JSON(http.StatusUnprocessableEntity, gin.H{"error": err.Error()})
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

func (control controller) getModes() map[string]simulator.Mode {
	return lo.MapValues(control.Switches, func(modeSwitch *simulator.ModeSwitch, _ string) simulator.Mode {
		return modeSwitch.GetMode()
	})
}

func (control controller) setModes(_ context.Context, modes map[string]simulator.Mode) (map[string]simulator.Mode, error) {
	for name, modeSwitch := range control.Switches {
		if mode, isGiven := modes[name]; isGiven {
			modeSwitch.SetMode(mode)
		}
	}
	return control.getModes(), nil
}
