/** Each problem code with its HTTP status. The app has a translated message for each. */
export const ERROR_STATUSES = {
  malformed_request: 400,

  unauthenticated: 401,

  email_unverified: 403,
  forbidden: 403,

  not_found: 404,
  claim_unknown: 404,

  email_taken: 409,
  email_already_verified: 409,
  store_limit_reached: 409,
  store_hidden: 409,
  store_duplicate: 409,
  store_not_duplicate: 409,
  store_has_owner: 409,
  store_merged: 409,
  request_decided: 409,
  item_limit_reached: 409,
  offer_limit_reached: 409,
  offer_inactive: 409,
  offer_discount_locked: 409,
  offer_has_open_claims: 409,
  own_offer: 409,
  own_listing: 409,
  claim_already_redeemed: 409,
  claim_expired: 409,
  claim_cancelled: 409,
  claim_not_started: 409,
  insufficient_coins: 409,
  listing_not_published: 409,
  idempotency_key_reused: 409,
  version_outdated: 409,
  import_status_conflict: 409,
  purchases_unavailable: 409,
  receipt_buyer_mismatch: 409,

  payload_too_large: 413,
  image_too_large: 413,
  file_too_large: 413,
  file_too_many_rows: 413,

  validation_failed: 422,
  credentials_invalid: 422,
  code_invalid: 422,
  code_exhausted: 422,
  identity_token_invalid: 422,
  image_invalid: 422,
  file_empty: 422,
  file_unreadable: 422,
  file_quote_invalid: 422,
  store_incomplete: 422,
  receipt_invalid: 422,

  rate_limited: 429,

  internal_error: 500,

  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The reasons for which one field of a request is rejected. The app shows a translated message beside the field. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'too_many',
  'email_invalid',
  'member_unknown',
  'password_incorrect',
  'phone_invalid',
  'phone_country_unknown',
  'phone_ambiguous',
  'phone_multiple',
  'website_invalid',
  'profile_invalid',
  'hours_invalid',
  'hours_overlap',
  'dates_overlap',
  'last_day_before_first',
  'photo_unknown',
  'amount_invalid',
  'amount_ambiguous',
  'amount_too_precise',
  'currency_unknown',
  'percent_out_of_range',
  'discount_above_price',
  'end_before_start',
  'end_in_past',
  'item_not_in_store',
  'https_required',
  'video_url_invalid',
  'coordinates_invalid',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
