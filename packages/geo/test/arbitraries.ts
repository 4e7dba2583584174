import fc from 'fast-check';

// fc.double is biased towards tiny magnitudes; scaled integers cover the globe evenly.
const createAngleArbitrary = (limitDeg) =>
  fc.integer({ min: -limitDeg * 1e7, max: limitDeg * 1e7 - 1 }).map((scaledDeg) => scaledDeg / 1e7);

export const positionArbitrary = fc
  .tuple(createAngleArbitrary(90), createAngleArbitrary(180))
  .map(([lat, lon]) => ({ lat, lon }));

export const timestampArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });

export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Tongatapu',
  'Etc/GMT+11',
);
