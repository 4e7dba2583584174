/** Some libraries return a bare path on one system and a URI on the other. */
export function convertToFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${encodeURI(pathOrUri)}` : pathOrUri;
}
