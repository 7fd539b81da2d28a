import { ApiError } from '../services/api/errors';
import { createLocale } from './createLocale';
import { MESSAGES } from './messages';

/** Maps each message to the sorted names of its placeholders. */
function listPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]));
}

describe('a locale', () => {
  it.each([
    ['en', '€1,234.50'],
    ['es', '1234,50\u00a0€'],
  ])('formats an amount in %s as %s', (language, expected) => {
    expect(createLocale(language).formatMoney(123_450)).toBe(expected);
  });

  it('shows no code for an error that it has no text for', () => {
    expect(createLocale('en').describeError(new ApiError('internal_error', 'detail'))).toBe(
      'Something went wrong. Try again.',
    );
  });

  it.each(['$& and $1', '%{name}', '{{name}}'])('inserts the value "%s" as text', (name) => {
    expect(createLocale('en').getText('ordering.brandFilter', { name })).toBe(`Brand: ${name}`);
  });

  it.each(Object.entries(MESSAGES))(
    'has the same placeholders in both languages of %s',
    (_area, { en, es }) => {
      expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
    },
  );
});
