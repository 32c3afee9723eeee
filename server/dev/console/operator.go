package console

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sila/server/dev/fixture"
)

// registerOperatorAPI serves the operator API under /operator, which saves development a port.
func registerOperatorAPI(factory fixture.Factory) {
	router := lo.Must(factory.App.NewOperatorRouter())
	factory.Engine.Any("/operator/*path", gin.WrapH(http.StripPrefix("/operator", router)))
}
