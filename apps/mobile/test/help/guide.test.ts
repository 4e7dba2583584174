import { expect, test } from 'vitest';
import { readGuidePages } from '../../scripts/guide-pages.mts';
import bundledPages from '../../src/features/help/guide.generated.json';

test('the bundled guide matches docs/guide; `npm run generate:help` updates it', () => {
  expect(bundledPages).toEqual(readGuidePages());
});
