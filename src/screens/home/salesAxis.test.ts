import { createLocale } from '../../locales/createLocale';
import { calculateAxisMaxCents, formatAxisLabel } from './salesAxis';

it.each([
  [0, 'en', '€100'],
  [100_01, 'en', '€150'],
  [999_99, 'en', '€1k'],
  [2_867_45, 'en', '€3k'],
  [3_000_00, 'en', '€3k'],
  [1_200_00, 'es', '1,5 mil €'],
  [99_999_999_99, 'en', '€100M'],
])('labels the axis for a best day of %i cents in %s as %s', (cents, language, expectedLabel) => {
  expect(formatAxisLabel(calculateAxisMaxCents([0, cents]), createLocale(language))).toBe(expectedLabel);
});
