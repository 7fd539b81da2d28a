import { buildFileName, limitImageSize } from './media';

describe('limitImageSize', () => {
  it('scales the longer side down to 2048', () => {
    expect(limitImageSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  });

  it('does not scale a small image up', () => {
    expect(limitImageSize({ width: 1800, height: 1200 })).toEqual({ width: 1800, height: 1200 });
  });
});

describe('buildFileName', () => {
  it.each([
    ['Catálogo 2025/26', 'Catálogo-2025-26.pdf'],
    ['../../terms', 'terms.pdf'],
    ['???', 'file.pdf'],
  ])('turns %s into %s', (title, expectedName) => {
    expect(buildFileName(title, 'pdf')).toBe(expectedName);
  });
});
