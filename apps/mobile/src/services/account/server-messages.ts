import { MAX_RECEIVER_COUNT } from '@skipper/api';
import type { ServerError, ServerErrorCode } from '../../platform/server-error';

const MESSAGES: Partial<Record<ServerErrorCode, string>> = {
  offline: 'The server is unavailable. Check the connection and try again. The tools on this phone still work.',
  not_configured: 'This is unavailable in this build of the app. The tools on this phone still work.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  sign_in_code_invalid: 'That code is wrong. Check the e-mail and try again.',
  sign_in_code_expired: 'That code is no longer valid. Ask for a new one.',
  premium_required: 'Premium could not be confirmed. Open Premium in Settings and restore your purchase.',
  session_not_found: 'No watch has this code. Check it on the boat phone: a code ends with its watch.',
  session_ended: 'That watch has ended. Ask for the new code.',
  session_full: `${MAX_RECEIVER_COUNT} phones are watching already. Remove one on the boat phone.`,
  receiver_removed: 'The skipper removed this phone. To let it back in, stop sharing aboard and share again.',
  own_session: 'This is the boat phone. Enter the code on the phone that goes ashore.',
  invalid_request: 'The server refused what you entered. Check it and try again.',
};

export function describeServerError(error: ServerError): string {
  return MESSAGES[error.code] ?? 'The service is unavailable right now. Try again in a few minutes.';
}
