import { escapeElementText, formatClockTime, formatStopwatch, METERS_PER_NM, NM_PER_DISTANCE_UNIT } from '@skipper/geo';
import { fromByteArray } from 'base64-js';
import { tickStep } from 'd3-array';
import { formatDateTime } from '../../format/date-time';
import { joinDetails } from '../../format/details';
import { createQuantity, type UnitFormatter } from '../../format/unit-formatter';
import {
  describeEntryHistory,
  describeEntryPosition,
  describeEntryReadings,
  ENTRY_TYPE_NAMES,
  groupByDay,
} from '../logbook/entry-description';
import type { LogEntry } from '../logbook/entry-repository';
import type { Vessel } from '../vessels/vessel-service';
import { computeTrackPlot } from './track-plot';
import type { TrackSegments } from './track-repository';
import { listRunReadings } from './voyage-description';
import type { Voyage } from './voyage-service';

const PLOT = { width: 680, height: 300, padding: 40 };
/** A longer entry may continue on the next page. */
const MAXIMUM_UNBROKEN_TEXT_LENGTH = 600;
/** The colours are for paper, and independent of the app's themes. */
const STYLE_SHEET = `
@page { size: A4; margin: 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #0a1620;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact }
h1 { margin: 0 0 2mm; font-size: 22pt; line-height: 1.15 }
p { margin: 0 }
small { display: block; font-size: 8.5pt; color: #3e5160 }
.totals { display: flex; gap: 14mm; margin: 4mm 0; padding: 3mm 0; border: solid #0a2538; border-width: 1pt 0 }
.totals b { font-size: 16pt }
svg { display: block; width: 100%; background: #eaf4fa; border-radius: 2mm; font-size: 12px }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
thead { break-after: avoid }
th { padding: 6mm 0 1.5mm; border-bottom: 1pt solid #0a2538; color: #00547e; font-size: 12pt; text-align: left }
tr:not(.long) { break-inside: avoid }
td { padding: 1.8mm 3mm 1.8mm 0; border-bottom: 0.5pt solid #c5d1da; vertical-align: top }
td p { white-space: pre-wrap }
td:last-child { padding-right: 0; font-size: 9pt }
img { display: block; max-width: 80mm; max-height: 60mm; margin-top: 1.5mm; border-radius: 1.5mm }`;

/** The only way that text enters the document. Empty text gives no element. */
function formatElement(tagName: string, text: string | null): string {
  return text ? `<${tagName} dir="auto">${escapeElementText(text)}</${tagName}>` : '';
}

function formatTrackSvg(outline: TrackSegments, units: UnitFormatter): string {
  const { width, height, padding } = PLOT;
  const plot = computeTrackPlot(outline, width - 2 * padding, height - 2 * padding);
  if (!plot) return '';
  const { distance: unit } = units.preferences;
  const unitLength = (NM_PER_DISTANCE_UNIT[unit] * METERS_PER_NM) / plot.metersPerUnit;
  const scaleDistance = tickStep(0, width / unitLength, 6);
  const formatMarker = ({ x, y }: typeof plot.start, label: string, fill: string, labelOffset: number): string =>
    `<circle cx="${x}" cy="${y}" r="5" fill="${fill}" stroke="#0a2538" stroke-width="2"/><text x="${x}" y="${y + labelOffset}" text-anchor="middle">${label}</text>`;
  const [startOffset, endOffset] = plot.start.y < plot.end.y ? [-11, 20] : [20, -11];
  return `<svg viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
<path d="${plot.path}" fill="none" stroke="#0072a8" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
${formatMarker(plot.start, 'Start', '#fff', startOffset)}${formatMarker(plot.end, 'End', '#0a2538', endOffset)}
<g transform="translate(${14 - width / 2} ${height / 2 - 12})"><text x="4" y="-6">${scaleDistance} ${unit}</text>
<path d="M0-5V0H${scaleDistance * unitLength}V-5" fill="none" stroke="#0a2538"/></g>
<g transform="translate(${width / 2 - 20} ${14 - height / 2})"><path d="M0 0l6 16-6-4-6 4z"/><text y="30" text-anchor="middle">N</text></g>
</svg>`;
}

/** One table row. thumbnailBytes is a JPEG. */
export function formatEntryRow(entry: LogEntry, thumbnailBytes: Uint8Array | null, units: UnitFormatter): string {
  const { type, title, text, transcript, durationMs, occurredAtMs, timeZone } = entry;
  const heading = durationMs === null ? title : `${ENTRY_TYPE_NAMES[type]}, ${formatStopwatch(durationMs)}`;
  const cells = [
    [formatElement('b', formatClockTime(occurredAtMs, timeZone))],
    [
      formatElement('b', heading),
      formatElement('p', text),
      formatElement('p', transcript && `“${transcript}”`),
      thumbnailBytes ? `<img alt="" src="data:image/jpeg;base64,${fromByteArray(thumbnailBytes)}">` : '',
      formatElement('small', describeEntryHistory(entry)),
    ],
    [
      formatElement('p', describeEntryPosition(entry, units) ?? 'No position'),
      // A line breaks between two readings only.
      formatElement('small', describeEntryReadings(entry, units).replace(/([^·]) /g, '$1\u00a0')),
    ],
  ];
  const isLong = text.length + transcript.length > MAXIMUM_UNBROKEN_TEXT_LENGTH;
  return `<tr${isLong ? ' class="long"' : ''}>${cells.map((parts) => `<td>${parts.join('')}</td>`).join('')}</tr>\n`;
}

/** A self-contained document for A4 paper. Each of rows holds the results of describeEntryDay and formatEntryRow. */
export function formatVoyageHtml(
  content: {
    voyage: Voyage;
    vessel: Vessel | undefined;
    outline: TrackSegments;
    rows: readonly { day: string; html: string }[];
  },
  units: UnitFormatter,
): string {
  const { voyage, vessel, outline, rows } = content;
  const { title, vesselName, startedAtMs, endedAtMs, timeZone } = voyage;
  const vesselDetails = [
    vesselName,
    vessel?.lengthM && `length ${units.formatDimension(vessel.lengthM)}`,
    vessel?.draftM && `draft ${units.formatDimension(vessel.draftM)}`,
  ];
  const period = `${formatDateTime(startedAtMs, timeZone)} – ${endedAtMs === null ? 'still open' : formatDateTime(endedAtMs, timeZone)}`;
  const totals = [
    ...listRunReadings(voyage, units),
    { label: 'Entries', quantity: createQuantity(String(rows.length)) },
  ];
  const dayTables = groupByDay(rows, ({ day }) => day).map(
    ({ day, items: dayRows }) => `<table><col style="width:15mm"><col><col style="width:58mm">
<thead><tr><th colspan="3">${escapeElementText(day)}</th></tr></thead><tbody>${dayRows.map(({ html }) => html).join('')}</tbody></table>`,
  );
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
${formatElement('title', title)}<style>${STYLE_SHEET}</style></head><body>
<small>SHIP’S LOG</small>${formatElement('h1', title)}${formatElement('b', joinDetails(...vesselDetails))}${formatElement('p', period)}
<div class="totals">${totals.map(({ label, quantity }) => `<div>${formatElement('small', label)}${formatElement('b', quantity.text)}</div>`).join('')}</div>
${formatTrackSvg(outline, units)}${dayTables.join('')}</body></html>`;
}
