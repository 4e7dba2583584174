const blobsByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function resolveBlobUri(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`no file at uri=${uri}`);
  return blob;
}
