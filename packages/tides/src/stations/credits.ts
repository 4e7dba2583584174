import metadata from '../data/metadata.generated.json';

/** Changes whenever the bundled data does. */
export const TIDE_DATA_VERSION: string = metadata.version;

export interface DataCredit {
  readonly title: string;
  readonly text: string;
}

/** Returns the attributions, licence and notice that a licences screen must show. */
export async function loadTideDataCredits(): Promise<readonly DataCredit[]> {
  return (await import('../data/credits.generated.json')).default.credits;
}
