package catalog

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// ListFAQs returns the FAQs in the operator's order.
func (s *Service) ListFAQs(ctx context.Context) ([]postgres.FAQ, error) {
	return s.DB.ListFAQs(ctx)
}

// ReplaceFAQs replaces every FAQ.
func ReplaceFAQs(ctx context.Context, tx *postgres.Tx, faqs []postgres.FAQ) error {
	if err := validation.CheckRecords(faqs, checkFAQ); err != nil {
		return err
	}
	return replaceList(ctx, tx, faqs, tx.DeleteFAQs, func(position int32, faq postgres.FAQ) error {
		faq.Position = position
		faq.Keywords = lo.Uniq(faq.Keywords)
		return tx.InsertFAQ(ctx, postgres.InsertFAQParams(faq))
	})
}

func checkFAQ(c *validation.Checker, faq postgres.FAQ) {
	c.RequireKey("code", faq.Code)
	c.RequireCode("category", faq.Category)
	c.RequireTranslations("question", faq.QuestionEn, faq.QuestionAr)
	c.RequireTranslations("answer", faq.AnswerEn, faq.AnswerAr)
	if faq.ActionKey != nil {
		c.RequireCode("actionKey", *faq.ActionKey)
	}
}
