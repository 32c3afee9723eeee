package gateway

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"sila/server/internal/cardgateway"
	"sila/server/internal/i18n"
)

//go:embed card_page.gohtml
var cardPageSource string

var cardPageTemplate = template.Must(template.New("card_page").Parse(cardPageSource))

func (s *Simulator) showCardPage(c *gin.Context) {
	record, isKnown := s.findRecord(c.Param("reference"))
	if !isKnown {
		c.Status(http.StatusNotFound)
		return
	}
	renderCardPage(c, record, false)
}

func (s *Simulator) submitCardPage(c *gin.Context) {
	record, _ := s.findRecord(c.Param("reference"))
	switch {
	case record.Charge.Status != cardgateway.ChargeStatusRequiresAction:
		s.showCardPage(c)
		return
	case record.CardNumber == "":
		if !s.readCard(c, &record) {
			renderCardPage(c, record, true)
			return
		}
		if record.CardNumber != ThreeDSecureCard {
			s.authorizeCharge(&record)
		}
	case c.PostForm("decision") == "approve":
		s.authorizeCharge(&record)
	default:
		record.declineCharge(cardgateway.ChargeDeclineCodeAuthenticationFailed)
	}
	s.Records.Put(record.Charge.Reference, record)
	go s.sendCallback(record.Charge.Reference)
	renderCardPage(c, record, false)
}

func (s *Simulator) readCard(c *gin.Context, record *Record) (isValid bool) {
	separatorRemover := strings.NewReplacer(" ", "", "-", "", "/", "")
	number := separatorRemover.Replace(c.PostForm("number"))
	expiry, err := time.Parse("0106", separatorRemover.Replace(c.PostForm("expiry")))
	isTestCard := slices.ContainsFunc(TestCards, func(card TestCard) bool { return card.Number == number })
	if !isTestCard || err != nil || expiry.AddDate(0, 1, 0).Before(s.Now()) {
		return false
	}
	card := TokenizeCard(number, int(expiry.Month()), expiry.Year())
	if !record.Request.SaveCard {
		card.Token = nil
	}
	record.CardNumber, record.Charge.Card = number, &card
	return true
}

func renderCardPage(c *gin.Context, record Record, isCardInvalid bool) {
	c.Render(http.StatusOK, render.HTML{Template: cardPageTemplate, Data: gin.H{
		"IsArabic":      record.Request.Language == cardgateway.ChargeRequestLanguageAr,
		"IsFinished":    record.Charge.Status != cardgateway.ChargeStatusRequiresAction,
		"IsSetup":       record.Charge.AmountFils == 0,
		"HasCard":       record.CardNumber != "",
		"IsCardInvalid": isCardInvalid,
		"Amount":        i18n.FormatFils(record.Charge.AmountFils),
		"ReturnURL":     record.Request.ReturnURL,
		"TestCards":     TestCards,
		"Number":        c.PostForm("number"),
		"Expiry":        c.PostForm("expiry"),
	}})
}
