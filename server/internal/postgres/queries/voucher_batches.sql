-- name: GetVoucherAmount :one
SELECT amount_fils FROM vouchers WHERE code_hash = $1;
