import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createNativeFileStore } from '../../src/platform/native/file-store';

// A stand-in for expo-file-system on node:fs, with paths in place of URIs.
class Entry {
  constructor(uri) {
    const stats = fs.statSync(uri, { throwIfNoEntry: false });
    Object.assign(this, {
      uri,
      name: path.basename(uri),
      exists: Boolean(stats),
      isDirectory: stats?.isDirectory(),
      size: stats?.size,
    });
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

class Directory extends Entry {
  create = ({ intermediates }) => fs.mkdirSync(this.uri, { recursive: intermediates });
  list = () =>
    fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(path.join(this.uri, entry.name)));
}

class File extends Entry {
  create = ({ overwrite }) => fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  write = (bytes) => fs.promises.writeFile(this.uri, bytes);
  bytes = async () => Uint8Array.from(await fs.promises.readFile(this.uri));
  move = (target) => fs.promises.rename(this.uri, target.uri);
  copy = (target) => fs.promises.copyFile(this.uri, target.uri);
  open() {
    const handle = {
      readBytes: async (byteCount) => (await this.bytes()).slice(handle.offset, handle.offset + byteCount),
      writeBytes: (bytes) => fs.promises.appendFile(this.uri, bytes),
      close: () => undefined,
    };
    return handle;
  }
}

function createFixture() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'file-store-'));
  onTestFinished(() => fs.rmSync(rootDirectory, { recursive: true }));
  const Paths = {
    document: rootDirectory,
    cache: path.join(rootDirectory, 'Caches'),
    join: path.join,
    info: (uri) => new Entry(uri),
  };
  return { rootDirectory, fileStore: createNativeFileStore({ Directory, File, FileMode: {}, Paths }) };
}

test('writing, moving and importing create their directories', async () => {
  const { fileStore } = createFixture();
  await fileStore.writeBytes('cache/new/a.jpg', Uint8Array.of(1, 2));
  await fileStore.importFile(await fileStore.getUri('cache/new/a.jpg'), 'documents/grib/b.grb');
  await fileStore.moveFile('cache/new/a.jpg', 'documents/media/2027/a.jpg');
  expect(await fileStore.listFiles('documents/')).toEqual(['documents/grib/b.grb', 'documents/media/2027/a.jpg']);
  expect(await fileStore.listFiles('documents/grib')).toEqual(['documents/grib/b.grb']);
  expect(await fileStore.getSizeBytes('cache/new/a.jpg')).toBeNull();
});

test('a writer replaces the file, and concurrent reads keep their own offsets', async () => {
  const { fileStore } = createFixture();
  await fileStore.writeBytes('cache/a', new Uint8Array(9));
  const writer = await fileStore.openWriter('cache/a');
  await Promise.all([writer.writeChunk(Uint8Array.of(1, 2)), writer.writeChunk(Uint8Array.of(3)), writer.closeFile()]);
  const reader = await fileStore.openReader('cache/a');
  const chunks = await Promise.all([0, 2, 5].map((offset) => reader.readChunk(offset, 2)));
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('deletePath accepts a missing path and cannot reach the database', async () => {
  const { fileStore, rootDirectory } = createFixture();
  fs.mkdirSync(path.join(rootDirectory, 'SQLite'));
  await fileStore.writeBytes('documents/media/a.jpg', Uint8Array.of(1));
  for (const storagePath of ['documents/missing', 'cache/', 'documents/']) await fileStore.deletePath(storagePath);
  await expect(fileStore.deletePath('documents/../SQLite')).rejects.toThrow(RangeError);
  expect(await fileStore.listFiles('documents/')).toEqual([]);
  expect(fs.readdirSync(rootDirectory)).toContain('SQLite');
});
