-- name: PostLedgerEntries :one
WITH entries AS (
    INSERT INTO ledger_entries (transaction_id, subscription_id, account, invoice_id, amount_fils)
    SELECT
        @transaction_id, @subscription_id,
        unnest(@accounts::text[])::ledger_account,
        nullif(unnest(@invoice_ids::uuid[]), '00000000-0000-0000-0000-000000000000'),
        unnest(@amounts_fils::bigint[])
)
UPDATE subscriptions SET
    balance_fils = balance_fils + @balance_change_fils,
    debt_fils = debt_fils + @debt_change_fils,
    debt_due_date = CASE
        WHEN debt_fils + @debt_change_fils > 0 THEN coalesce(debt_due_date, @debt_due_date::date)
    END
WHERE subscriptions.id = @subscription_id
RETURNING subscriptions.*;

-- name: AdjustInvoicePaidAmount :exec
UPDATE invoices SET
    paid_fils = paid_fils + @change_fils,
    paid_at = CASE WHEN paid_fils + @change_fils = amount_fils THEN @now::timestamptz END
WHERE id = @id;

-- name: ListOpenInvoices :many
SELECT * FROM invoices
WHERE subscription_id = ANY(@subscription_ids::uuid[]) AND paid_fils < amount_fils
ORDER BY period_start, id;

-- name: ListLedgerEntries :many
SELECT * FROM ledger_entries WHERE transaction_id = $1 ORDER BY id;

-- name: ListLedgerDifferences :many
-- One statement, so that every comparison reads the same snapshot while payments continue.
WITH subscription_totals AS (
    SELECT
        subscription_id,
        coalesce(sum(amount_fils) FILTER (WHERE account = 'balance'), 0) AS balance_fils,
        -coalesce(sum(amount_fils) FILTER (WHERE account = 'debt'), 0) AS debt_fils
    FROM ledger_entries GROUP BY subscription_id
), comparisons AS (
    SELECT 'balance' AS kind, s.id, s.balance_fils AS stored_fils, coalesce(t.balance_fils, 0) AS ledger_fils
    FROM subscriptions s LEFT JOIN subscription_totals t ON t.subscription_id = s.id
    UNION ALL
    SELECT 'debt', s.id, s.debt_fils, coalesce(t.debt_fils, 0)
    FROM subscriptions s LEFT JOIN subscription_totals t ON t.subscription_id = s.id
    UNION ALL
    SELECT 'invoice', i.id, i.paid_fils, coalesce(sum(e.amount_fils), 0)
    FROM invoices i LEFT JOIN ledger_entries e ON e.invoice_id = i.id GROUP BY i.id
    UNION ALL
    SELECT 'transaction', e.transaction_id, 0, sum(e.amount_fils)
    FROM ledger_entries e GROUP BY e.transaction_id
)
SELECT kind::text, id, stored_fils, ledger_fils::bigint FROM comparisons
WHERE stored_fils <> ledger_fils;
