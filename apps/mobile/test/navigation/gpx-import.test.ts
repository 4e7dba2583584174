import { formatGpx } from '@skipper/geo';
import { expect, test } from 'vitest';
import { createBlobUri } from '../../dev/fakes/blob-uris';
import { convertToWaypoints, readImportCandidates } from '../../src/services/navigation/gpx-import';
import { startTestPhone } from '../support/test-phone';

async function readText(text) {
  const { fileStore } = (await startTestPhone()).services.platform;
  return readImportCandidates(fileStore, { uri: createBlobUri(new Blob([text])), name: 'file', sizeBytes: null });
}

test('a track becomes its turning points, numbered', async () => {
  const points = [
    [50, -5],
    [50.01, -5],
    [50.02, -5],
    [50.02, -4.9],
  ].map(([lat, lon]) => ({ lat, lon }));
  const [track] = await readText(formatGpx({ tracks: [{ name: null, segments: [points] }] }));
  expect(convertToWaypoints(track).map(({ name, lat }) => `${name} ${lat}`)).toEqual([
    'Waypoint 1 50',
    'Waypoint 2 50.02',
    'Waypoint 3 50.02',
  ]);
});

test.each([
  ['no route, waypoint or track', () => formatGpx({})],
  ['32 MB', () => new Uint8Array(40e6)],
])('a file is refused with "%s"', async (message, createContent) => {
  await expect(readText(createContent())).rejects.toThrow(message);
});

test('track segments are joined across a short gap only', async () => {
  const segments = [[50, 50.01], [], [50.011, 50.02], [50.2, 50.21]].map((latitudes) =>
    latitudes.map((lat) => ({ lat, lon: -5 })),
  );
  const candidates = await readText(formatGpx({ tracks: [{ name: 'June', segments }] }));
  expect(candidates.map(({ name, points }) => [name, points.length])).toEqual([
    ['June, part 1', 4],
    ['June, part 2', 2],
  ]);
});
