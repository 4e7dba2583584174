import type { SkyAssessment, SkyFamily, SkyInterpretation, SkyType } from '@skipper/clouds';

interface SkyDescription {
  readonly name: string;
  /** What it can mean for a sailor in the next hours. No text says that the weather is safe. */
  readonly meaning: string;
}

export const SKY_TYPE_DESCRIPTIONS: Readonly<Record<SkyType, SkyDescription & { readonly appearance: string }>> = {
  cumulonimbus: {
    name: 'Cumulonimbus',
    appearance: 'A towering mass with a dark base, often with a flat, fibrous top.',
    meaning: 'Squalls, sudden wind shifts, lightning or hail within the hour. Reef before it reaches you.',
  },
  nimbostratus: {
    name: 'Nimbostratus',
    appearance: 'A thick, dark, shapeless layer that hides the sun, with ragged scraps below.',
    meaning: 'Hours of rain and poor visibility. The wind may freshen, then shift as the front passes.',
  },
  cirrus: {
    name: 'Cirrus',
    appearance: 'High white wisps or hooks, like mares’ tails.',
    meaning: 'If it thickens while the barometer falls, wind and rain may follow in 12 to 24 hours.',
  },
  cirrostratus: {
    name: 'Cirrostratus',
    appearance: 'A thin milky veil, often with a ring round the sun or moon.',
    meaning: 'Often ahead of a warm front, with more wind and rain in about 12 hours. Watch the barometer.',
  },
  cirrocumulus: {
    name: 'Cirrocumulus',
    appearance: 'Tiny high grains or ripples with no shading: a mackerel sky.',
    meaning: 'Little change at once, but the weather may turn within a day.',
  },
  contrail: {
    name: 'Contrail',
    appearance: 'Straight white lines left by aircraft.',
    meaning: 'Trails that linger and spread show moist air aloft, which can come a day before a front.',
  },
  altocumulus: {
    name: 'Altocumulus',
    appearance: 'Rows or patches of shaded puffs, each about a thumb wide at arm’s length.',
    meaning: 'A change may be coming. Small turrets on a warm morning warn of thunder later that day.',
  },
  altostratus: {
    name: 'Altostratus',
    appearance: 'An even grey sheet. The sun is a dim patch and casts no shadow.',
    meaning: 'Rain and a freshening wind often follow within 6 hours, sooner if it lowers.',
  },
  stratus: {
    name: 'Stratus',
    appearance: 'A low, flat grey layer that can hide cliff tops.',
    meaning: 'Drizzle, and it can sink into fog. Fix your position while you can still see.',
  },
  stratocumulus: {
    name: 'Stratocumulus',
    appearance: 'Low grey lumps or rolls, about a fist wide, often with gaps.',
    meaning: 'Often little change for some hours, with light rain and small gusts under the darker parts.',
  },
  cumulus: {
    name: 'Cumulus',
    appearance: 'Separate bright heaps with flat bases and crisp tops.',
    meaning: 'Gusts and shifts near each cloud. Heaps that grow taller than wide can bring showers and squalls.',
  },
  'clear-sky': {
    name: 'Clear sky',
    appearance: 'Blue, with little or no cloud.',
    meaning: 'A sea breeze may build by day and mist by night. It can blow hard under a clear sky.',
  },
};

const SKY_FAMILY_DESCRIPTIONS: Readonly<Record<SkyFamily, SkyDescription>> = {
  'rain-or-storm': {
    name: 'Rain or storm cloud',
    meaning: 'Expect rain and poor visibility, and be ready for squalls.',
  },
  high: { name: 'High cloud', meaning: 'If it thickens and the barometer falls, a front may arrive within a day.' },
  middle: { name: 'Mid-level cloud', meaning: 'If it thickens or lowers, rain and more wind may follow within hours.' },
  'low-layer': { name: 'Low layer cloud', meaning: 'Drizzle is possible, and visibility can drop quickly.' },
  fair: { name: 'Clear sky or cumulus', meaning: 'Expect gusts near any cloud, and watch for heaps that grow tall.' },
};

const UNCERTAIN_DESCRIPTION: SkyDescription = {
  name: 'Hard to tell',
  meaning: 'No type stands out. Compare the sky with the descriptions.',
};

export const REJECTION_MESSAGES: Readonly<
  Record<Exclude<SkyInterpretation['outcome'], 'sky'>, { title: string; message: string }>
> = {
  dark: { title: 'Too dark', message: 'The scanner needs daylight. Check that nothing covers the lens.' },
  blank: { title: 'The picture is blank', message: 'It shows no detail. Wipe the lens and try again.' },
  overexposed: { title: 'Overexposed', message: 'Point the camera away from the sun and try again.' },
  'no-sky': { title: 'No sky in this picture', message: 'Fill the frame with sky, clear of sails and rigging.' },
  unreadable: { title: 'Couldn’t read this file', message: 'Take a new photo, or choose another one.' },
  'too-large': { title: 'This picture is too large', message: 'Take a new photo, or choose another one.' },
};

/** A model is never certain, so the text stays between '<1%' and '99%'. */
export function formatProbability(probability: number): string {
  return probability < 0.01 ? '<1%' : `${Math.min(99, Math.round(probability * 100))}%`;
}

/** What leads the result: the user's choice, the likely type, its family, or that neither is known. */
export function describeLead(
  { lead, candidates: [candidate], family }: SkyAssessment,
  chosenType: SkyType | null,
): SkyDescription & { readonly probability?: number } {
  if (chosenType) return SKY_TYPE_DESCRIPTIONS[chosenType];
  if (lead === 'type' && candidate)
    return { ...SKY_TYPE_DESCRIPTIONS[candidate.label], probability: candidate.probability };
  return lead === 'family'
    ? { ...SKY_FAMILY_DESCRIPTIONS[family.label], probability: family.probability }
    : UNCERTAIN_DESCRIPTION;
}

/** null when the chance is small, or cumulonimbus already leads the result. */
export function describeStormChance(assessment: SkyAssessment, chosenType: SkyType | null): string | null {
  const isLeading = describeLead(assessment, chosenType).name === SKY_TYPE_DESCRIPTIONS.cumulonimbus.name;
  return assessment.isCumulonimbusPossible && !isLeading
    ? `${formatProbability(assessment.cumulonimbusProbability)} chance of cumulonimbus`
    : null;
}

export function describeScanEntry(
  assessment: SkyAssessment,
  chosenType: SkyType | null,
): { title: string; text: string } {
  const { name, meaning, probability } = describeLead(assessment, chosenType);
  const candidates = assessment.candidates.map(
    (candidate) => `${SKY_TYPE_DESCRIPTIONS[candidate.label].name} ${formatProbability(candidate.probability)}`,
  );
  const lines = [
    describeStormChance(assessment, chosenType),
    (chosenType ?? probability) && meaning,
    `Scanner: ${candidates.join(', ')}`,
  ];
  const source = chosenType ? 'by eye' : probability && formatProbability(probability);
  return { title: `Sky: ${[name, source].filter(Boolean).join(', ')}`, text: lines.filter(Boolean).join('\n') };
}
