import { encodeGrib2Message } from '../../../../packages/grib/test/support/encode-grib2';
import { parseServerConfig } from '../../src/config';
import { ingestForecast, listCurrentRunTimesMs } from '../../src/weather/ingest-forecast';
import { startHttpMock } from './loopback';

/** The default paths: date, hour, kind of file, step, and the index suffix. */
const FILE_PATTERN = /^\/gfs\.(\d{4})(\d\d)(\d\d)\/(\d\d)\/(atmos|wave)\/.*\.f(\d{3})(?:\.grib2)?(\.idx)?$/;
const PARAMETERS_BY_FILE = {
  atmos: {
    'PRMSL:mean sea level': 'pressureMsl',
    'GUST:surface': 'windGust',
    'UGRD:10 mb': 'windSpeed',
    'UGRD:10 m above ground': 'windU',
    'VGRD:10 m above ground': 'windV',
  },
  wave: { 'HTSGW:surface': 'waveHeight', 'PERPW:surface': 'wavePeriod', 'DIRPW:surface': 'waveDirection' },
};

/**
 * Everywhere: wind of 19.4 kn from 217° with gusts of 29.2 kn, and 1013.2 hPa at the run's start, falling 0.1 hPa an
 * hour. Waves are 1.5 m, 8 s, from 250°, except on the land between 10°N and 30°N and between 0° and 40°E.
 */
export function computeDefaultValue({ parameter, lat, lon, stepHours }) {
  const isLand = lat >= 10 && lat <= 30 && lon <= 40;
  const waves = isLand ? {} : { waveHeight: 1.5, wavePeriod: 8, waveDirection: 250 };
  const values = { windU: 6, windV: 8, windGust: 15, windSpeed: 50, pressureMsl: 101_320 - 10 * stepHours, ...waves };
  return values[parameter] ?? null;
}

/** Returns a readFile function for startBucket. computeValue gets lon from 0 to 360, and returns SI units or null. */
export function createFileGenerator({ spacingDeg = 5, computeValue = computeDefaultValue } = {}) {
  const grid = { west: 0, east: 360 - spacingDeg, south: -90, north: 90, stepDeg: spacingDeg };
  return ({ runTimeMs, fileKind, stepHours }) => {
    let bytes = Buffer.alloc(0);
    let indexText = '';
    for (const [index, [indexName, parameter]] of Object.entries(PARAMETERS_BY_FILE[fileKind]).entries()) {
      indexText += `${index + 1}:${bytes.length}:d=0:${indexName}:${stepHours} hour fcst:\n`;
      const message = encodeGrib2Message({
        parameter,
        grid,
        referenceTimeMs: runTimeMs,
        forecastHour: stepHours,
        computeValue: ({ lat, lon }) => computeValue({ parameter, lat, lon, stepHours, runTimeMs }),
      });
      bytes = Buffer.concat([bytes, message]);
    }
    return { bytes, indexText };
  };
}

/**
 * Serves NOAA's bucket layout on 127.0.0.1, with Range support. readFile returns { bytes, indexText }, or null for a
 * file that is not published. A test can assign bucket.interceptRequest, which returns true once it has answered.
 */
export async function startBucket(readFile) {
  const bucket = await startHttpMock((request, response) => {
    const [, year, month, day, hour, fileKind, step, indexSuffix] = FILE_PATTERN.exec(request.url) ?? [];
    const runTimeMs = Date.UTC(year, month - 1, day, hour);
    const fileKey = { path: request.url.replace(/\.idx$/, ''), runTimeMs, fileKind, stepHours: Number(step) };
    const file = fileKind && readFile(fileKey);
    if (!file) return void response.writeHead(404).end();
    const [, firstByte, lastByte] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range) ?? [];
    const body = indexSuffix
      ? file.indexText
      : file.bytes.subarray(firstByte, lastByte ? Number(lastByte) + 1 : undefined);
    if (bucket.interceptRequest?.({ ...fileKey, isIndex: Boolean(indexSuffix), file, body }, response)) return;
    response.writeHead(firstByte ? 206 : 200).end(body);
  });
  return bucket;
}

/** Starts a bucket of generated runs. By default it holds the newest run that has started. */
export async function startForecastBucket({
  runTimesMs = listCurrentRunTimesMs(Date.now()).slice(0, 1),
  ...options
} = {}) {
  const generateFile = createFileGenerator(options);
  const fileByPath = {};
  return startBucket((key) => runTimesMs.includes(key.runTimeMs) && (fileByPath[key.path] ??= generateFile(key)));
}

/** Ingests from bucket into a development server's database, in this process and by that server's clock. */
export function ingestFromBucket(server, bucket, settings = {}) {
  const { database, clock } = server.context;
  const { forecast } = parseServerConfig({
    DATABASE_URL: server.databaseUrl,
    FORECAST_SOURCE_URL: bucket.url,
    ...settings,
  });
  return ingestForecast(
    { database, config: forecast, reportProgress: () => {} },
    listCurrentRunTimesMs(clock.getTimeMs()),
  );
}
