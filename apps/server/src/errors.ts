import type { ErrorCode, ErrorResponse } from '@skipper/api';

/** An error that the client receives with its code and message. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorResponse, 'field' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}

/** A failure of an outside service. The message is logged, so it must contain no user data. */
export class ProviderError extends Error {}

/** A condition that prevents start-up. The message names the setting to change. */
export class StartupError extends Error {}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}
