-- name: GetCatalogRevision :one
SELECT revision FROM catalog_revision;

-- name: IncrementCatalogRevision :exec
UPDATE catalog_revision SET revision = revision + 1;

-- name: ListCatalogServices :many
SELECT * FROM services WHERE NOT withdrawn ORDER BY position;

-- name: WithdrawCatalogServices :exec
UPDATE services SET withdrawn = true;

-- name: UpsertCatalogService :exec
INSERT INTO services (
    code, position, category, name_en, name_ar, description_en, description_ar, price_fils, period,
    line_types, unit_kind, unit_amount, keywords, withdrawn
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT (code) DO UPDATE SET
    position = $2, category = $3, name_en = $4, name_ar = $5, description_en = $6,
    description_ar = $7, price_fils = $8, period = $9, line_types = $10, unit_kind = $11,
    unit_amount = $12, keywords = $13, withdrawn = $14;

-- name: ListOffers :many
SELECT * FROM offers WHERE valid_until >= @valid_on ORDER BY position;

-- name: GetOffer :one
SELECT * FROM offers WHERE code = $1;

-- name: DeleteOffers :exec
DELETE FROM offers;

-- name: InsertOffer :exec
INSERT INTO offers (
    code, position, device_name_en, device_name_ar, device_kind, list_price_fils, discount_pct,
    commitment_months, postpaid_only, valid_until, terms_en, terms_ar, keywords
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13);

-- name: ListFAQs :many
SELECT * FROM faqs ORDER BY position;

-- name: DeleteFAQs :exec
DELETE FROM faqs;

-- name: InsertFAQ :exec
INSERT INTO faqs (
    code, position, category, question_en, question_ar, answer_en, answer_ar, action_key, keywords
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: ListCatalogGiftTariffs :many
SELECT * FROM gift_tariffs ORDER BY gift_type, data_mb;

-- name: DeleteCatalogGiftTariffs :exec
DELETE FROM gift_tariffs;

-- name: InsertCatalogGiftTariff :exec
INSERT INTO gift_tariffs (gift_type, data_mb, price_fils, fee_fils, validity_days)
VALUES ($1, $2, $3, $4, $5);

-- name: ListStores :many
SELECT * FROM stores ORDER BY code;

-- name: DeleteOtherStores :exec
DELETE FROM stores WHERE code <> ALL(@retained_codes::text[]);

-- name: UpsertStore :exec
INSERT INTO stores (
    code, name_en, name_ar, city_en, city_ar, address_en, address_ar, phone, lat, lng, time_zone,
    facilities, hours
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (code) DO UPDATE SET
    name_en = $2, name_ar = $3, city_en = $4, city_ar = $5, address_en = $6, address_ar = $7,
    phone = $8, lat = $9, lng = $10, time_zone = $11, facilities = $12, hours = $13;

-- name: ListSpecialHours :many
SELECT * FROM store_special_hours ORDER BY id;

-- name: DeleteSpecialHours :exec
DELETE FROM store_special_hours;

-- name: InsertSpecialHours :exec
INSERT INTO store_special_hours (store_code, start_date, end_date, intervals, label_en, label_ar)
VALUES ($1, $2, $3, $4, $5, $6);
