/** Invalid user input. The message is written for the user and is displayed unchanged. */
export class InputError extends Error {
  override readonly name = 'InputError';
}
