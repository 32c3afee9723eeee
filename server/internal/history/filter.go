package history

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Filter selects among the transactions that a user may see. Its zero value selects them all.
type Filter struct {
	Types    []postgres.TransactionType
	Status   *postgres.TransactionStatus
	LineID   *uuid.UUID
	FromDate *time.Time // Inclusive.
	ToDate   *time.Time // Inclusive.
	Search   string     // A reference, a phone number or an amount, as typed.
}

// selection is a user's Filter as SQL. The number of conditions varies, so sqlc cannot generate
// these queries. Values travel only in arguments.
type selection struct {
	userID              uuid.UUID
	linesBySubscription map[uuid.UUID]postgres.ListHistoryLinesRow
	// A row is visible when it matches any of these. Each has an index in (created_at, id) order.
	ownerConditions []string
	filterCondition string
	arguments       pgx.NamedArgs
}

func (s *Service) buildSelection(ctx context.Context, userID uuid.UUID, filter Filter) (selection, error) {
	lines, err := s.DB.ListHistoryLines(ctx, userID)
	if err != nil {
		return selection{}, fmt.Errorf("list lines of user %s: %w", userID, err)
	}
	arguments := pgx.NamedArgs{"user_id": userID}
	var ownerConditions []string
	if filter.LineID == nil {
		ownerConditions = append(ownerConditions, "user_id = @user_id")
	}
	for index, line := range lines {
		if filter.LineID == nil || *filter.LineID == line.ID {
			name := fmt.Sprintf("subscription_id_%d", index)
			arguments[name] = line.SubscriptionID
			ownerConditions = append(ownerConditions, "subscription_id = @"+name)
		}
	}
	if len(ownerConditions) == 0 {
		return selection{}, problem.ErrNotFound
	}
	return selection{
		userID:              userID,
		linesBySubscription: lo.KeyBy(lines, func(line postgres.ListHistoryLinesRow) uuid.UUID { return line.SubscriptionID }),
		ownerConditions:     ownerConditions,
		filterCondition:     filter.buildCondition(arguments),
		arguments:           arguments,
	}, nil
}

// buildCondition adds the values of the returned condition to arguments.
func (filter Filter) buildCondition(arguments pgx.NamedArgs) string {
	conditions := []string{"true"}
	if len(filter.Types) > 0 {
		placeholders := lo.Map(filter.Types, func(transactionType postgres.TransactionType, index int) string {
			name := fmt.Sprintf("type_%d", index)
			arguments[name] = transactionType
			return "@" + name
		})
		conditions = append(conditions, "type IN ("+strings.Join(placeholders, ", ")+")")
	}
	if filter.Status != nil {
		arguments["status"] = *filter.Status
		conditions = append(conditions, "status = @status")
	}
	if filter.FromDate != nil {
		arguments["starts_at"] = calendar.StartOfDay(*filter.FromDate)
		conditions = append(conditions, "created_at >= @starts_at")
	}
	if filter.ToDate != nil {
		arguments["ends_at"] = calendar.EndOfDay(*filter.ToDate)
		conditions = append(conditions, "created_at < @ends_at")
	}
	if text := normalizeSearch(filter.Search); text != "" {
		conditions = append(conditions, parseSearch(text).buildCondition(arguments))
	}
	return strings.Join(conditions, " AND ")
}

func (terms searchTerms) buildCondition(arguments pgx.NamedArgs) string {
	conditions := []string{"false"}
	if terms.amountFils != nil {
		arguments["amount_fils"] = *terms.amountFils
		conditions = append(conditions, "amount_fils = @amount_fils", "amount_fils + fee_fils = @amount_fils")
	}
	if terms.numberPart != "" {
		arguments["number_part"] = terms.numberPart
		conditions = append(conditions, "strpos('0' || target_msisdn, @number_part) > 0", "strpos('0' || sender_msisdn, @number_part) > 0")
	}
	if terms.reference != "" {
		arguments["reference"] = terms.reference
		conditions = append(conditions, "reference = @reference")
	}
	if terms.referencePart != "" {
		arguments["reference_part"] = terms.referencePart
		conditions = append(conditions, "strpos(replace(reference, '-', ''), @reference_part) > 0")
	}
	return "(" + strings.Join(conditions, " OR ") + ")"
}

// queryRows plans query for these arguments. A cached generic plan would assume a line of average
// size, and sort the whole history of a large one for each page.
func queryRows[Row any](ctx context.Context, db *postgres.Database, query string, arguments pgx.NamedArgs) ([]Row, error) {
	rows, err := db.Pool.Query(ctx, query, pgx.QueryExecModeCacheDescribe, arguments)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[Row])
}
