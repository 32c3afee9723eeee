// Package shop simulates the operator's web shop. It lists the catalog's devices and takes no orders.
package shop

import (
	"embed"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/i18n"
	"sila/server/internal/jsonclient"
)

//go:embed *.gohtml shop.css
var files embed.FS

var templates = template.Must(
	template.New("shop.gohtml").Funcs(template.FuncMap{"formatFils": i18n.FormatFils}).ParseFS(files, "*.gohtml"),
)

type page struct {
	Language i18n.Language
	Offers   []api.Offer
	Device   *api.Offer // Nil on the list of devices.
	IsOrder  bool
}

// SelectText returns the argument that is in the page's language.
func (p page) SelectText(english, arabic string) string {
	return lo.Ternary(p.Language == i18n.English, english, arabic)
}

// RegisterRoutes adds the shop to routes. It reads the offers from the app API at apiURL.
func RegisterRoutes(routes *gin.RouterGroup, apiURL string) {
	client := jsonclient.New(apiURL, "", 10*time.Second)
	routes.StaticFileFS("/shop.css", "shop.css", http.FS(files))
	routes.GET("/", func(c *gin.Context) {
		data := page{Language: i18n.MatchLanguage(c.Query("language")), IsOrder: c.Query("page") == "order"}
		if err := client.Call(c.Request.Context(), http.MethodGet, "/v1/catalog/offers", nil, &data.Offers); err != nil {
			c.String(http.StatusBadGateway, "list offers: %v", err)
			return
		}
		if offer, isFound := lo.Find(data.Offers, func(offer api.Offer) bool { return offer.ID == c.Query("device") }); isFound {
			data.Device = &offer
		}
		c.Render(http.StatusOK, render.HTML{Template: templates, Data: data})
	})
}
