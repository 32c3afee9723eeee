-- Each query returns one keyset batch on (date, id), up to last_date. They have the same parameters
-- and columns, so that one function processes all of them.

-- name: ListUnpaidInvoiceReminders :many
SELECT
    i.id, i.due_date AS date, (i.amount_fils - i.paid_fils)::bigint AS amount_fils,
    s.msisdn, sqlc.embed(l)
FROM invoices i
JOIN lines l ON l.subscription_id = i.subscription_id
JOIN subscriptions s ON s.id = i.subscription_id
WHERE i.paid_fils < i.amount_fils
    AND (i.due_date, i.id) > (@after_date::date, @after_id::uuid) AND i.due_date <= @last_date::date
ORDER BY i.due_date, i.id
LIMIT @row_limit;

-- name: ListPlanExpiryReminders :many
SELECT s.id, s.expiry_date::date AS date, p.price_fils AS amount_fils, s.msisdn, sqlc.embed(l)
FROM subscriptions s
JOIN lines l ON l.subscription_id = s.id
JOIN plans p ON p.code = s.plan_code
WHERE s.expiry_date IS NOT NULL AND s.status = 'active'
    AND (s.expiry_date, s.id) > (@after_date::date, @after_id::uuid)
    AND s.expiry_date <= @last_date::date
ORDER BY s.expiry_date, s.id
LIMIT @row_limit;

-- name: ListDebtReminders :many
SELECT s.id, s.debt_due_date::date AS date, s.debt_fils AS amount_fils, s.msisdn, sqlc.embed(l)
FROM subscriptions s
JOIN lines l ON l.subscription_id = s.id
WHERE s.debt_due_date IS NOT NULL
    AND (s.debt_due_date, s.id) > (@after_date::date, @after_id::uuid)
    AND s.debt_due_date <= @last_date::date
ORDER BY s.debt_due_date, s.id
LIMIT @row_limit;

-- name: InsertReminderRun :execrows
INSERT INTO reminder_runs (run_date) VALUES ($1) ON CONFLICT DO NOTHING;
