import type { ErrorCode } from '@skipper/api';

/** `offline`: no answer came from the server. `not_configured`: the build names no server. */
export type ServerErrorCode = ErrorCode | 'offline' | 'not_configured';

/** The rejection of every server client. */
export class ServerError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasServerErrorCode(error: unknown, ...codes: ServerErrorCode[]): boolean {
  return error instanceof ServerError && codes.includes(error.code);
}
