import type { SqlDriver, SqlValue } from '../../src/platform/sql-driver';
import type { BlobStorage } from '../fakes/phone-host';

export function createWorkerSqlDriver(storageName: string): SqlDriver {
  const worker = new Worker(new URL('./sqlite-worker.ts', import.meta.url), { type: 'module', name: storageName });
  return {
    executeStatement: (sql, params) =>
      new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<{ rows?: SqlValue[][]; errorMessage?: string }>) => {
          port1.close();
          if (data.rows) resolve(data.rows);
          else reject(new Error(data.errorMessage));
        };
        worker.postMessage({ sql, params }, [port2]);
      }),
  };
}

export function createCacheBlobStorage(storageName: string): BlobStorage {
  const cache = caches.open(storageName);
  const getUrl = (path: string): string => `/${encodeURIComponent(path)}`;
  return {
    getBlob: async (path) => (await (await cache).match(getUrl(path)))?.blob(),
    setBlob: async (path, blob) => (await cache).put(getUrl(path), new Response(blob)),
    deleteBlob: async (path) => (await cache).delete(getUrl(path)),
    listPaths: async () =>
      (await (await cache).keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1))),
  };
}
