-- name: GetHistoryEntry :one
SELECT sqlc.embed(t), l.id AS line_id
FROM transactions t
LEFT JOIN lines l ON l.subscription_id = t.subscription_id AND l.user_id = @user_id
WHERE t.id = @id AND (t.user_id = @user_id OR l.id IS NOT NULL);

-- name: ListRecentTransactions :many
-- Merges one short index scan per linked subscription with one for the user's own payments.
SELECT t.* FROM transactions t
WHERE t.id = ANY(ARRAY(
    SELECT candidates.id FROM (
        SELECT recent.id, recent.created_at FROM lines own, LATERAL (
            SELECT x.id, x.created_at FROM transactions x
            WHERE x.subscription_id = own.subscription_id
            ORDER BY x.created_at DESC, x.id DESC LIMIT 5
        ) recent
        WHERE own.user_id = @user_id
        UNION ALL (
            SELECT y.id, y.created_at FROM transactions y WHERE y.user_id = @user_id
            ORDER BY y.created_at DESC, y.id DESC LIMIT 5
        )
    ) candidates
    GROUP BY candidates.created_at, candidates.id
    ORDER BY candidates.created_at DESC, candidates.id DESC LIMIT 5
))
ORDER BY t.created_at DESC, t.id DESC;

-- name: ListHistoryLines :many
SELECT l.id, l.subscription_id, l.nickname, s.msisdn
FROM lines l
JOIN subscriptions s ON s.id = l.subscription_id
WHERE l.user_id = $1;

-- name: ListAppliedInvoices :many
-- The check of lines hides the invoices of an unlinked number. A refund's entries are negative.
-- With plain joins, the plan for a large database starts from all of the user's invoices.
WITH applied AS MATERIALIZED (
    SELECT e.invoice_id, abs(sum(e.amount_fils))::bigint AS applied_fils
    FROM ledger_entries e WHERE e.transaction_id = @transaction_id
    GROUP BY e.invoice_id
)
SELECT i.id, i.number, i.period_start, applied.applied_fils
FROM applied JOIN invoices i ON i.id = applied.invoice_id
WHERE (SELECT l.user_id FROM lines l WHERE l.subscription_id = i.subscription_id) = @user_id::uuid
ORDER BY i.period_start;
