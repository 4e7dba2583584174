import { hasSignature } from '../bytes';
import { createCorruptMessageError, GribError, recordProblem, type GribProblem } from '../errors';
import { GRIB_LIMITS } from '../limits';
import type { Task } from '../task';
import type { FieldParser, GeometryCache, GribField } from './field';
import { parseGrib1Field } from './grib1';
import { visitGrib2Fields } from './grib2';
import { END_MARKER, readUnsigned } from './octets';

const START_MARKER = 'GRIB';
const EDITION_OFFSET = 7;
const MIN_MESSAGE_LENGTH = 20;
const SEARCH_CHUNK_BYTE_COUNT = 32_768;
const SEARCHED_BYTES_PER_WORK_UNIT = 8;
const WORK_UNITS_PER_MESSAGE = 200;

function isMessageStart(bytes: Uint8Array, offset: number): boolean {
  const edition = bytes[offset + EDITION_OFFSET];
  // Without its edition, a start marker differs from ordinary text only by following a message.
  const isCandidate =
    edition === undefined
      ? hasSignature(bytes, offset - END_MARKER.length, END_MARKER)
      : edition === 1 || edition === 2;
  return isCandidate && hasSignature(bytes, offset, START_MARKER);
}

/** Returns endOffset when no message starts before it. */
function findMessageStart(bytes: Uint8Array, startOffset: number, endOffset: number): number {
  const searchedBytes = bytes.subarray(0, endOffset);
  let offset = startOffset - 1;
  do offset = searchedBytes.indexOf(START_MARKER.charCodeAt(0), offset + 1);
  while (offset >= 0 && !isMessageStart(bytes, offset));
  return offset < 0 ? endOffset : offset;
}

function sliceMessage(bytes: Uint8Array, offset: number): Uint8Array {
  const availableLength = bytes.length - offset;
  let length = MIN_MESSAGE_LENGTH;
  if (availableLength >= MIN_MESSAGE_LENGTH) {
    const isEdition1 = bytes[offset + EDITION_OFFSET] === 1;
    length = isEdition1 ? readUnsigned(bytes, offset + 5, 3) : readUnsigned(bytes, offset + 9, 8);
  }
  if (length > availableLength) {
    throw new GribError('truncated', `truncated message at offset=${offset}: ${availableLength} of ${length} bytes`);
  }
  if (length < MIN_MESSAGE_LENGTH || !hasSignature(bytes, offset + length - END_MARKER.length, END_MARKER)) {
    throw createCorruptMessageError(`no end marker for offset=${offset} and length=${length}`);
  }
  return bytes.subarray(offset, offset + length);
}

/** Parses the headers of every message in entries, skipping other bytes. Unusable messages are added to problems. */
export async function scanFields(
  entries: readonly Uint8Array[],
  problems: GribProblem[],
  task: Task,
): Promise<{ fields: GribField[]; scannedFieldCount: number }> {
  const fields: GribField[] = [];
  const geometryCache: GeometryCache = new Map();
  let scannedFieldCount = 0;

  function countField(): void {
    if (++scannedFieldCount <= GRIB_LIMITS.maxFieldCount) return;
    throw new GribError('too-many-fields', `the file has more than ${GRIB_LIMITS.maxFieldCount} fields`);
  }

  function addField(parseHeader: FieldParser): void {
    countField();
    try {
      const field = parseHeader();
      if (field) fields.push(field);
    } catch (error) {
      recordProblem(problems, error);
    }
  }

  /** Returns the offset to continue from. A damaged message's length is not trusted. */
  function scanMessage(bytes: Uint8Array, offset: number): number {
    let length = START_MARKER.length;
    try {
      const message = sliceMessage(bytes, offset);
      length = message.length;
      if (message[EDITION_OFFSET] === 1) addField(() => parseGrib1Field(message, geometryCache));
      else visitGrib2Fields(message, geometryCache, addField);
    } catch (error) {
      recordProblem(problems, error);
      countField();
    }
    return offset + length;
  }

  for (const [entryIndex, bytes] of entries.entries()) {
    const entryTask = task.createSubtask(entryIndex, entries.length);
    let offset = 0;
    while (offset < bytes.length) {
      const startOffset = offset;
      const endOffset = Math.min(bytes.length, offset + SEARCH_CHUNK_BYTE_COUNT);
      offset = findMessageStart(bytes, offset, endOffset);
      const workUnitCount = (offset - startOffset) / SEARCHED_BYTES_PER_WORK_UNIT + WORK_UNITS_PER_MESSAGE;
      if (offset < endOffset) offset = scanMessage(bytes, offset);
      await entryTask.reportWork(workUnitCount, offset / bytes.length);
    }
  }
  return { fields, scannedFieldCount };
}
