/** Escapes the content of an HTML or XML element. The result is not safe in an attribute value. */
export function escapeElementText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}
