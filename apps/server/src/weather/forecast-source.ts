import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, padNumber } from '@skipper/geo';
import type { ForecastConfig } from '../config';
import { ProviderError } from '../errors';
import { FORECAST_FIELDS, type ForecastField } from './forecast-format';

const RETRY_DELAYS_MS = [100, 400, 1600];
const REQUEST_TIMEOUT_MS = MINUTE_MS;
/** A message is about 1 MB, and a whole file about 500 MB. */
const MAX_RESPONSE_BYTE_COUNT = 16 * 1024 * 1024;

export class FileNotPublishedError extends ProviderError {}
/** A response that a repeated request would get again. */
class PermanentSourceError extends ProviderError {}

export interface MessageLocation {
  readonly field: ForecastField;
  readonly url: string;
  /** An HTTP byte range. That of a file's last message is open-ended. */
  readonly byteRange: string;
}

async function requestBytes(url: string, byteRange?: string): Promise<Buffer> {
  const response = await fetch(url, {
    headers: byteRange ? { range: `bytes=${byteRange}` } : {},
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const { status, body } = response;
  const expectedStatus = byteRange ? 206 : 200;
  if (status !== expectedStatus || !body) {
    await body?.cancel();
    if (status === 404) throw new FileNotPublishedError(`${url} is not published`);
    const ErrorType = status === 429 || status >= 500 ? ProviderError : PermanentSourceError;
    throw new ErrorType(
      `${url} answered status=${status}, expected ${expectedStatus} for Range=${byteRange ?? 'none'}`,
    );
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTE_COUNT) {
      throw new PermanentSourceError(`${url} sent more than ${MAX_RESPONSE_BYTE_COUNT} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Retries a 429, a 5xx, a timeout and a dropped connection. */
export async function downloadBytes(url: string, byteRange?: string): Promise<Buffer> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await requestBytes(url, byteRange);
    } catch (cause) {
      if (cause instanceof FileNotPublishedError || cause instanceof PermanentSourceError) throw cause;
      if (attemptIndex === RETRY_DELAYS_MS.length) {
        throw cause instanceof ProviderError ? cause : new ProviderError(`the connection for ${url} failed`, { cause });
      }
      await delay(RETRY_DELAYS_MS[attemptIndex]);
    }
  }
}

function formatFilePath(template: string, runTimeMs: number, stepHours: number): string {
  const runTime = new Date(runTimeMs).toISOString();
  return template
    .replaceAll('{date}', runTime.slice(0, 10).replaceAll('-', ''))
    .replaceAll('{hour}', runTime.slice(11, 13))
    .replaceAll('{step}', padNumber(stepHours, 3));
}

/** Reads an .idx file, whose lines are `number:firstByte:d=runTime:name:level:step:`. */
export function findByteRange(indexText: string, indexName: string): string | undefined {
  const entries = [...indexText.matchAll(/^[\d.]+:(\d+):[^:\n]*:([^:\n]*:[^:\n]*):/gm)];
  const firstByte = entries.find((entry) => entry[2] === indexName)?.[1];
  if (firstByte === undefined) return undefined;
  const nextFirstByte = entries.map((entry) => Number(entry[1])).find((offset) => offset > Number(firstByte));
  return `${firstByte}-${nextFirstByte === undefined ? '' : nextFirstByte - 1}`;
}

/** Returns the location of each of FORECAST_FIELDS at one step. */
export async function locateMessages(
  config: ForecastConfig,
  runTimeMs: number,
  stepHours: number,
): Promise<MessageLocation[]> {
  async function readIndex(template: string): Promise<{ url: string; indexText: string }> {
    const baseUrl = config.FORECAST_SOURCE_URL.replace(/\/$/, '');
    const url = `${baseUrl}/${formatFilePath(template, runTimeMs, stepHours).replace(/^\//, '')}`;
    return { url, indexText: (await downloadBytes(`${url}.idx`)).toString() };
  }

  const [atmosphere, wave] = await Promise.all([
    readIndex(config.FORECAST_ATMOSPHERE_PATH),
    readIndex(config.FORECAST_WAVE_PATH),
  ]);
  return FORECAST_FIELDS.map((field) => {
    const { url, indexText } = { atmosphere, wave }[field.file];
    const byteRange = findByteRange(indexText, field.indexName);
    if (!byteRange) throw new ProviderError(`${url}.idx does not list ${field.indexName}`);
    return { field, url, byteRange };
  });
}
