package invoice

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

// ChangeKind says how an item code differs from the previous invoice.
type ChangeKind string

// The kinds of change.
const (
	ChangeAdded   ChangeKind = "added"
	ChangeRemoved ChangeKind = "removed"
	ChangeChanged ChangeKind = "changed"
)

// Diff compares an invoice with the previous one. Changes sum to DifferenceFils.
type Diff struct {
	PreviousPeriodStart time.Time
	DifferenceFils      int64
	Changes             []ItemChange
}

// ItemChange is the difference in the total of one item code.
type ItemChange struct {
	Code           string
	Category       postgres.InvoiceCategory
	Label          i18n.Text
	Kind           ChangeKind
	PreviousFils   int64
	DifferenceFils int64
}

// DiffItems returns one change for each code whose total differs, the largest first. Taxes come
// last, because they follow from the other changes.
func DiffItems(previous, current []Item) []ItemChange {
	getCode := func(item Item) string { return item.Code }
	previousByCode, currentByCode := lo.GroupBy(previous, getCode), lo.GroupBy(current, getCode)

	var changes []ItemChange
	for _, item := range lo.UniqBy(slices.Concat(current, previous), getCode) {
		previousItems, currentItems := previousByCode[item.Code], currentByCode[item.Code]
		change := ItemChange{
			Code:           item.Code,
			Category:       item.Category,
			Label:          item.Label,
			Kind:           getChangeKind(previousItems, currentItems),
			PreviousFils:   SumItems(previousItems),
			DifferenceFils: SumItems(currentItems) - SumItems(previousItems),
		}
		if change.DifferenceFils != 0 {
			changes = append(changes, change)
		}
	}
	slices.SortStableFunc(changes, func(a, b ItemChange) int { return cmp.Compare(b.getMagnitude(), a.getMagnitude()) })
	taxes, charges := lo.FilterReject(changes, func(change ItemChange, _ int) bool {
		return change.Category == postgres.InvoiceCategoryTaxes
	})
	return append(charges, taxes...)
}

func getChangeKind(previousItems, currentItems []Item) ChangeKind {
	switch {
	case len(previousItems) == 0:
		return ChangeAdded
	case len(currentItems) == 0:
		return ChangeRemoved
	default:
		return ChangeChanged
	}
}

func (change ItemChange) getMagnitude() int64 {
	return max(change.DifferenceFils, -change.DifferenceFils)
}
