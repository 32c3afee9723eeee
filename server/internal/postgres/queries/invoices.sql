-- name: UpsertInvoice :one
-- Changes only the dates of a known number. Returns no row when it belongs to another subscription.
INSERT INTO invoices (
    id, subscription_id, number, period_start, period_end, due_date, amount_fils, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (number) DO UPDATE SET period_start = $4, period_end = $5, due_date = $6
    WHERE invoices.subscription_id = $2
RETURNING *;

-- name: GetInvoice :one
SELECT * FROM invoices WHERE id = $1;

-- name: GetInvoiceByNumber :one
SELECT * FROM invoices WHERE number = $1;

-- name: GetLinkedInvoice :one
SELECT sqlc.embed(i), sqlc.embed(l)
FROM invoices i JOIN lines l ON l.subscription_id = i.subscription_id
WHERE l.user_id = $1 AND i.id = $2;

-- name: GetPreviousInvoice :one
SELECT * FROM invoices
WHERE subscription_id = @subscription_id AND (period_start, id) < (@period_start::date, @id::uuid)
ORDER BY period_start DESC, id DESC LIMIT 1;

-- name: ListInvoices :many
SELECT * FROM invoices WHERE subscription_id = $1 ORDER BY period_start DESC, id DESC;

-- name: SetInvoiceAmount :one
UPDATE invoices SET amount_fils = $2 WHERE id = $1 RETURNING *;

-- name: SetInvoicePDF :exec
UPDATE invoices SET pdf_object_key = $2 WHERE id = $1;

-- name: ListInvoiceItems :many
SELECT * FROM invoice_items WHERE invoice_id = $1 ORDER BY position;

-- name: DeleteInvoiceItems :exec
DELETE FROM invoice_items WHERE invoice_id = $1;

-- name: InsertInvoiceItem :exec
INSERT INTO invoice_items (invoice_id, position, code, category, label_en, label_ar, amount_fils)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: HasInvoicePayments :one
SELECT (
    EXISTS (SELECT FROM ledger_entries e WHERE e.invoice_id = @invoice_id::uuid)
    OR EXISTS (SELECT FROM transactions t WHERE t.invoice_id = @invoice_id::uuid AND t.status = 'pending')
)::boolean;

-- name: ListInvoicePayments :many
SELECT sqlc.embed(t), e.amount_fils AS applied_fils
FROM ledger_entries e JOIN transactions t ON t.id = e.transaction_id
WHERE e.invoice_id = @invoice_id::uuid
ORDER BY t.created_at DESC, t.id DESC;

-- name: ListPendingInvoicePayments :many
-- Another payer's open card page is excluded, or anyone could keep the linked user from paying.
SELECT t.invoice_id, t.amount_fils, s.debt_fils
FROM transactions t
JOIN lines l ON l.subscription_id = t.subscription_id
JOIN subscriptions s ON s.id = t.subscription_id
WHERE t.subscription_id = $1 AND t.status = 'pending' AND t.type IN ('bill_payment', 'recharge')
    AND (t.user_id = l.user_id OR t.action_url IS NULL);
