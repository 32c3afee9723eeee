-- name: PostOpeningAmounts :many
-- Returns the subscriptions that were posted. One whose reference is taken is left out.
WITH amounts AS (
    SELECT
        unnest(@transaction_ids::uuid[]) AS transaction_id,
        unnest(@transaction_references::text[]) AS reference,
        unnest(@subscription_ids::uuid[]) AS subscription_id,
        unnest(@msisdns::text[]) AS msisdn,
        unnest(@balances_fils::bigint[]) AS balance_fils,
        unnest(@debts_fils::bigint[]) AS debt_fils
), inserted AS (
    INSERT INTO transactions (
        id, reference, source_key, subscription_id, target_subscription_id, target_msisdn, type,
        method, status, amount_fils, fee_fils, balance_after_fils, save_card, created_at, funded_at,
        settled_at
    )
    SELECT
        transaction_id, reference, 'opening:' || subscription_id, subscription_id, subscription_id,
        msisdn, 'opening_balance', 'external', 'succeeded', balance_fils, 0, balance_fils, false,
        @now::timestamptz, @now::timestamptz, @now::timestamptz
    FROM amounts
    ON CONFLICT (reference) DO NOTHING
    RETURNING id
), posted AS (
    SELECT amounts.* FROM amounts JOIN inserted ON inserted.id = amounts.transaction_id
), entries AS (
    INSERT INTO ledger_entries (transaction_id, subscription_id, account, amount_fils)
    SELECT posted.transaction_id, posted.subscription_id, entry.account::ledger_account, entry.amount_fils
    FROM posted, LATERAL (VALUES
        ('opening', posted.debt_fils - posted.balance_fils),
        ('balance', posted.balance_fils),
        ('debt', -posted.debt_fils)
    ) AS entry (account, amount_fils)
    WHERE entry.amount_fils <> 0
)
UPDATE subscriptions s SET
    balance_fils = s.balance_fils + posted.balance_fils,
    debt_fils = s.debt_fils + posted.debt_fils,
    debt_due_date = CASE WHEN posted.debt_fils > 0 THEN @debt_due_date::date END
FROM posted
WHERE s.id = posted.subscription_id
RETURNING s.id;
