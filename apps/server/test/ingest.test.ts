import { HOUR_MS } from '@skipper/geo';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { listCurrentRunTimesMs } from '../src/weather/ingest-forecast';
import { createPhone } from './support/api-client';
import { spawnEntryPoint } from './support/child-process';
import { createFileGenerator, ingestFromBucket, startBucket, startForecastBucket } from './support/forecast-bucket';
import { POLL_OPTIONS, startTestServer, useTestServer } from './support/test-server';

/** Two segments: steps 0 to 45, and step 48. */
const SETTINGS = { FORECAST_LAST_STEP_HOURS: '48' };
const runTimesMs = [Date.UTC(2026, 5, 1)];
const server = useTestServer({ startTimeMs: runTimesMs[0] + 5 * HOUR_MS });
let bucket;
let phone;

const runIngest = () => ingestFromBucket(server, bucket, SETTINGS);
const getForecast = () => phone.callApi('getWeather', { query: { lat: -40, lon: 7, days: 1 } });
const getServedRunTimeMs = async () => Date.parse((await getForecast()).runTime);
const listRequestedSteps = () => [...new Set(bucket.requests.map(({ url }) => /\.f(\d{3})/.exec(url)[1]))];
const listPartitions = () => server.context.database('pg_tables').whereLike('tablename', 'forecast_tiles_%');

beforeAll(async () => {
  bucket = await startForecastBucket({ runTimesMs, spacingDeg: 30 });
  phone = await createPhone(server);
});
afterAll(() => bucket.stopMock());

// Each test starts with a complete previous run, and a new run in the bucket.
beforeEach(async () => {
  bucket.interceptRequest = null;
  await runIngest();
  await server.advanceTime(6 * HOUR_MS);
  runTimesMs.unshift(runTimesMs[0] + 6 * HOUR_MS);
  bucket.requests.length = 0;
});

const FAULTS = {
  'a missing file': [(_, response) => response.writeHead(404).end(), /^stored$/],
  'a 503': [(_, response) => response.writeHead(503).end(), /status=503/],
  'a dropped connection': [
    ({ body }, response) => response.writeHead(206).write(body.subarray(0, 50), () => response.destroy()),
    /connection .* failed/,
  ],
  'a reply that ignores Range': [({ file }, response) => response.writeHead(200).write(file.bytes), /expected 206/],
  'an oversized reply': [(_, response) => response.writeHead(206).end(Buffer.alloc(17 * 2 ** 20)), /more than/],
  'a truncated message': [({ body }, response) => response.writeHead(206).end(body.subarray(0, -9)), /unusable/],
  'a corrupt message': [
    ({ body }, response) => response.writeHead(206).end(Buffer.from(body).fill(255, 150, 190)),
    /unusable/,
  ],
};

test.each(Object.keys(FAULTS))('after %s the previous run is served, and the next ingest resumes', async (name) => {
  const [writeFault, expectedResult] = FAULTS[name];
  const previousForecast = await getForecast();
  bucket.interceptRequest = (request, response) => {
    const isFaulty = request.stepHours === 48 && request.fileKind === 'wave' && !request.isIndex;
    if (isFaulty) writeFault(request, response);
    return isFaulty;
  };
  expect(await runIngest().catch((error) => error.message)).toMatch(expectedResult);
  expect(await getForecast()).toEqual(previousForecast);

  bucket.interceptRequest = null;
  bucket.requests.length = 0;
  await runIngest();
  expect(listRequestedSteps()).toEqual(['048']);
  expect(await getServedRunTimeMs()).toBe(runTimesMs[0]);
  expect(await listPartitions()).toHaveLength(1);
});

test('a 503 that passes is retried, and every request during the replacement succeeds', async () => {
  bucket.interceptRequest = vi.fn().mockImplementationOnce((_, response) => response.writeHead(503).end());
  let isFinished = false;
  const ingest = runIngest().finally(() => (isFinished = true));
  while (!isFinished) expect((await getForecast()).hourly.time).toHaveLength(24);
  await ingest;
  expect(await getServedRunTimeMs()).toBe(runTimesMs[0]);
});

test.each([
  ["an old run's files under a new run's name", {}, -6 * HOUR_MS, /expected \w+ at 2026/],
  ['impossible values', { computeValue: () => 999 }, 0, /missing or outside/],
])('%s are refused', async (_name, options, offsetMs, expected) => {
  const generateFile = createFileGenerator({ spacingDeg: 30, ...options });
  const badBucket = await startBucket((key) => generateFile({ ...key, runTimeMs: key.runTimeMs + offsetMs }));
  onTestFinished(badBucket.stopMock);
  await expect(ingestFromBucket(server, badBucket, SETTINGS)).rejects.toThrow(expected);
  expect(await getServedRunTimeMs()).toBe(runTimesMs[1]);
});

test('the command reports progress, excludes a second ingest, and is resumed after being killed', async () => {
  bucket.interceptRequest = ({ stepHours }) => stepHours === 48;
  const environment = { ...SETTINGS, DATABASE_URL: server.databaseUrl, FORECAST_SOURCE_URL: `${bucket.url}/` };
  const runArguments = ['--run', new Date(runTimesMs[0]).toISOString()];
  const child = spawnEntryPoint('src/ingest.ts', environment, onTestFinished, runArguments);
  await child.waitForOutput(/read step 1 of 17[^]*stored 16 of 17 steps/);
  expect(await runIngest()).toBe('busy');
  await child.sendSignal('SIGKILL');
  expect(await getServedRunTimeMs()).toBe(runTimesMs[1]);

  // The same state as after a kill between a segment's last row and its progress update.
  await server.context.database('forecast_runs').where({ stored_step_count: 16 }).update({ stored_step_count: 0 });
  bucket.interceptRequest = null;
  await expect.poll(runIngest, POLL_OPTIONS).toBe('stored');
  expect(await getServedRunTimeMs()).toBe(runTimesMs[0]);
});

test('a server with FORECAST_SOURCE_URL ingests the newest published run as a job', async () => {
  const runTimeMs = listCurrentRunTimesMs(Date.now())[1];
  const currentBucket = await startForecastBucket({ runTimesMs: [runTimeMs], spacingDeg: 30 });
  onTestFinished(currentBucket.stopMock);
  const scheduledServer = await startTestServer({
    environment: { ...SETTINGS, FORECAST_SOURCE_URL: currentBucket.url },
  });
  await vi.waitUntil(() => scheduledServer.logLines.join().includes('forecast ingest finished'), POLL_OPTIONS);
  const { runTime } = await (await createPhone(scheduledServer)).callApi('getWeather', { query: { lat: 0, lon: 0 } });
  expect(Date.parse(runTime)).toBe(runTimeMs);
  expect(await scheduledServer.context.jobQueue.boss.getSchedules('forecast-ingest')).toHaveLength(1);
});
