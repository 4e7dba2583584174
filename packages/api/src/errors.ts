import * as v from 'valibot';

/** Every error code of the API, with its HTTP status. Codes are stable; messages are not. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  /** The sign-in code is wrong, and attempts remain. */
  sign_in_code_invalid: 400,
  /** The sign-in code has expired, was used, has no attempts left or was never requested. */
  sign_in_code_expired: 400,
  /** The store does not know the receipt, or the purchase has expired or was refunded. */
  receipt_rejected: 400,
  /** The bearer token is missing or unknown, as it is after the account was deleted. */
  unauthorized: 401,
  premium_required: 403,
  not_owner: 403,
  /** A phone that the owner removed tried to join the same session again. */
  receiver_removed: 403,
  not_found: 404,
  /** The code is unknown, or the caller is neither the session's owner nor one of its receivers. */
  session_not_found: 404,
  session_full: 409,
  /** The phone that created a session tried to join it. */
  own_session: 409,
  /** The store has not yet collected the payment. */
  purchase_pending: 409,
  session_ended: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  /** A provider is not configured or not answering, the database is unreachable, or no forecast is current. */
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  message: v.string(),
  /** The dot path of the invalid field, with invalid_request. */
  field: v.optional(v.string()),
  /** With rate_limited; equal to the Retry-After header. */
  retryAfterSeconds: v.optional(v.number()),
});

export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
