import { decodeCurrentStation, decodeTideStation, type StationTable } from './station-rows';
import type { CurrentStation, TideStation } from './types';

let tideStations: readonly TideStation[] | undefined;
let currentStations: readonly CurrentStation[] | undefined;

/** An asset is one JSON string, because Hermes compiles large array literals slowly. */
function parseTable<Row, Result>(json: string, decodeRow: (row: Row, texts: readonly string[]) => Result): Result[] {
  const { rows, texts } = JSON.parse(json) as StationTable<Row>;
  return rows.map((row) => decodeRow(row, texts));
}

/** Evaluates the asset on the first call. */
export async function loadTideStations(): Promise<readonly TideStation[]> {
  const asset = await import('../data/tide-stations.generated.json');
  return (tideStations ??= parseTable(asset.default.json, decodeTideStation));
}

/** Evaluates the asset on the first call. */
export async function loadCurrentStations(): Promise<readonly CurrentStation[]> {
  const asset = await import('../data/current-stations.generated.json');
  return (currentStations ??= parseTable(asset.default.json, decodeCurrentStation));
}
