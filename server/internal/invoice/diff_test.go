package invoice_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sila/server/internal/i18n"
	"sila/server/internal/invoice"
	"sila/server/internal/postgres"
)

// Few codes and small amounts make repeated codes and equal totals common.
var itemsGenerator = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) invoice.Item {
	return invoice.Item{
		Code:       rapid.StringMatching("[a-f]").Draw(t, "code"),
		Category:   rapid.SampledFrom([]postgres.InvoiceCategory{"plan", "discounts", "taxes"}).Draw(t, "category"),
		AmountFils: rapid.Int64Range(-50, 50).Draw(t, "amountFils"),
	}
}), 0, 12)

func listCodes(changes []invoice.ItemChange) []string {
	return lo.Map(changes, func(change invoice.ItemChange, _ int) string { return change.Code })
}

func TestChangesSumExactlyToTheDifference(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		previous, current := itemsGenerator.Draw(t, "previous"), itemsGenerator.Draw(t, "current")

		actual := lo.SumBy(invoice.DiffItems(previous, current), func(change invoice.ItemChange) int64 { return change.DifferenceFils })

		assert.Equal(t, invoice.SumItems(current)-invoice.SumItems(previous), actual)
	})
}

func TestEachCodeChangesAtMostOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		changes := invoice.DiffItems(itemsGenerator.Draw(t, "previous"), itemsGenerator.Draw(t, "current"))

		assert.Empty(t, lo.FindDuplicates(listCodes(changes)))
	})
}

func TestReorderedItemsAreNoChange(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		items := itemsGenerator.Draw(t, "items")

		assert.Empty(t, invoice.DiffItems(items, rapid.Permutation(items).Draw(t, "reordered")))
	})
}

func TestItemsAreMatchedByCode(t *testing.T) {
	previous := []invoice.Item{{Code: "plan", Label: i18n.Text{En: "Wisal 15"}, AmountFils: 15_000}, {Code: "discount", AmountFils: -2500}}
	current := []invoice.Item{{Code: "plan", Label: i18n.Text{En: "Wisal 25"}, AmountFils: 25_000}, {Code: "roaming", AmountFils: 7500}}

	assert.Equal(t, []invoice.ItemChange{
		{Code: "plan", Label: i18n.Text{En: "Wisal 25"}, Kind: invoice.ChangeChanged, PreviousFils: 15_000, DifferenceFils: 10_000},
		{Code: "roaming", Kind: invoice.ChangeAdded, DifferenceFils: 7500},
		{Code: "discount", Kind: invoice.ChangeRemoved, PreviousFils: -2500, DifferenceFils: 2500},
	}, invoice.DiffItems(previous, current))
}

func TestChangesAreOrderedByMagnitudeWithTaxesLast(t *testing.T) {
	current := []invoice.Item{
		{Code: "tax", Category: postgres.InvoiceCategoryTaxes, AmountFils: 9000},
		{Code: "calls", AmountFils: 100},
		{Code: "discount", AmountFils: -2500},
	}

	assert.Equal(t, []string{"discount", "calls", "tax"}, listCodes(invoice.DiffItems(nil, current)))
}
