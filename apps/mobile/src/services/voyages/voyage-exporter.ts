import { formatGpx, InputError } from '@skipper/geo';
import { strToU8 } from 'fflate';
import type { StoragePath } from '../../platform/file-store';
import type { BaseServices } from '../create-base-services';
import { decodeTrack, type TrackPoint } from '../location/track-codec';
import { describeEntryDay } from '../logbook/entry-description';
import { selectVoyageEntries, type LogEntry } from '../logbook/entry-repository';
import { getMediaPath, getMediaType, getThumbnailName } from '../media/media-paths';
import { exportFile } from '../storage/export-file';
import { findChunk } from './track-repository';
import { convertEntryToCsvRow, formatVoyageCsv } from './voyage-csv';
import { formatEntryRow, formatVoyageHtml } from './voyage-html';
import type { Voyage, VoyageService } from './voyage-service';

const ENTRIES_PER_STEP = 50;
const MIME_TYPES = { pdf: 'application/pdf', gpx: 'application/gpx+xml', csv: 'text/csv' };
const GPX_SEGMENT_TAG_PATTERN = /<\/?trkseg>/;

export type ExportFormat = keyof typeof MIME_TYPES;

export interface VoyageExporter {
  /** Writes the file with no network, and shows the share sheet. */
  exportVoyage(voyageId: string, format: ExportFormat): Promise<void>;
}

export function createVoyageExporter(dependencies: BaseServices & { voyages: VoyageService }): VoyageExporter {
  const { database, persistence, platform, preferences, vessels, voyages } = dependencies;
  const { clock, fileStore, logger, pdfRenderer } = platform;

  async function mapEntries<Row>(
    voyage: Voyage,
    convertEntry: (entry: LogEntry) => Row | Promise<Row>,
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for (const entry of await database.runQuery((orm) => selectVoyageEntries(orm, voyage.id))) {
      if (rows.push(await convertEntry(entry)) % ENTRIES_PER_STEP === 0) await clock.yieldControl();
    }
    return rows;
  }

  async function readThumbnail({ mediaName }: LogEntry): Promise<Uint8Array | null> {
    if (mediaName === null || getMediaType(mediaName) === 'audio') return null;
    // One unreadable picture must not keep the written record from being exported.
    return fileStore.readBytes(getMediaPath(getThumbnailName(mediaName))).catch((error: unknown) => {
      logger.logError(`readThumbnail failed: mediaName=${mediaName}`, error);
      return null;
    });
  }

  async function writePdf(voyage: Voyage, path: StoragePath): Promise<void> {
    const units = preferences.getUnitFormatter();
    const rows = await mapEntries(voyage, async (entry) => ({
      day: describeEntryDay(entry),
      html: formatEntryRow(entry, await readThumbnail(entry), units),
    }));
    const vessel = vessels.store.getState().vessels.find(({ id }) => id === voyage.vesselId);
    const outline = await voyages.queryOutline(voyage.id).loadResult();
    await fileStore.importFile(
      await pdfRenderer.renderPdf(formatVoyageHtml({ voyage, vessel, outline, rows }, units)),
      path,
    );
  }

  /** Formats one chunk at a time, so that a long track neither blocks the app nor fills its memory. */
  async function writeGpx({ id, title }: Voyage, path: StoragePath): Promise<void> {
    const splitDocument = (points: readonly TrackPoint[]): string[] =>
      formatGpx({ tracks: [{ name: title, segments: [points] }] }).split(GPX_SEGMENT_TAG_PATTERN);
    const findNextChunk = (timeMs: number): ReturnType<typeof findChunk> =>
      database.runQuery((orm) => findChunk(orm, id, 'after', timeMs));
    const firstChunk = await findNextChunk(Number.MIN_SAFE_INTEGER);
    if (!firstChunk) throw new InputError('This voyage has no track.');
    const [header, , footer] = splitDocument([]);
    const writer = await fileStore.openWriter(path);
    try {
      await writer.writeChunk(strToU8(`${header}<trkseg>`));
      for (let chunk: typeof firstChunk | undefined = firstChunk; chunk; chunk = await findNextChunk(chunk.startMs)) {
        const separator = chunk.startsSegment && chunk !== firstChunk ? '</trkseg><trkseg>' : '';
        await writer.writeChunk(strToU8(separator + splitDocument(decodeTrack(chunk.points))[1]));
      }
      await writer.writeChunk(strToU8(`</trkseg>${footer}`));
    } finally {
      await writer.closeFile();
    }
  }

  async function writeCsv(voyage: Voyage, path: StoragePath): Promise<void> {
    await fileStore.writeBytes(path, strToU8(await formatVoyageCsv(await mapEntries(voyage, convertEntryToCsvRow))));
  }

  const writers = { pdf: writePdf, gpx: writeGpx, csv: writeCsv };
  return {
    async exportVoyage(voyageId, format) {
      voyages.flushTrack();
      await persistence.flushOperations();
      const voyage = await voyages.queryVoyage(voyageId).loadResult();
      if (!voyage) throw new InputError('This voyage has been deleted.');
      await exportFile(platform, {
        baseName: voyage.title,
        extension: format,
        mimeType: MIME_TYPES[format],
        content: (path) => writers[format](voyage, path),
      });
    },
  };
}
