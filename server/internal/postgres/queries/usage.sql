-- name: LockUsageSubscriptions :many
SELECT sqlc.embed(s), l.id AS line_id, l.user_id
FROM subscriptions s LEFT JOIN lines l ON l.subscription_id = s.id
WHERE s.external_id = ANY(@external_ids::text[])
ORDER BY s.id
FOR NO KEY UPDATE OF s;

-- name: InsertUsageEvents :many
-- Returns the ids of the events that are new.
INSERT INTO usage_events (external_id, subscription_id, kind, quantity, occurred_at)
SELECT
    unnest(@external_ids::text[]), unnest(@subscription_ids::uuid[]),
    unnest(@kinds::text[])::unit_kind, unnest(@quantities::bigint[]),
    unnest(@occurrence_times::timestamptz[])
ON CONFLICT DO NOTHING
RETURNING external_id;

-- name: AddDailyUsageTotals :exec
INSERT INTO daily_usage_totals (subscription_id, kind, usage_date, quantity)
SELECT e.subscription_id, e.kind, (e.occurred_at AT TIME ZONE sqlc.arg(time_zone)::text)::date, sum(e.quantity)
FROM usage_events e
WHERE e.external_id = ANY(@external_ids::text[])
GROUP BY 1, 2, 3
ON CONFLICT (subscription_id, kind, usage_date) DO UPDATE SET
    quantity = daily_usage_totals.quantity + excluded.quantity;

-- name: SetBundleRemainders :exec
UPDATE bundles b SET remaining = changed.remaining
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@remainders::bigint[]) AS remaining) changed
WHERE b.id = changed.id AND b.remaining <> changed.remaining;

-- name: ListDailyUsageTotals :many
SELECT * FROM daily_usage_totals WHERE subscription_id = @subscription_id AND usage_date >= @start_date;
