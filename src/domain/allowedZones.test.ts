import { applyZoneChange } from './allowedZones';

describe('applyZoneChange', () => {
  it('adds a zone and keeps the others', () => {
    expect(applyZoneChange(['canarias'], { zone: 'peninsula', isAllowed: true })).toEqual([
      'peninsula',
      'canarias',
    ]);
  });

  it('removes a zone', () => {
    expect(applyZoneChange(['peninsula', 'canarias'], { zone: 'canarias', isAllowed: false })).toEqual([
      'peninsula',
    ]);
  });

  it('does not list a zone twice', () => {
    expect(applyZoneChange(['canarias'], { zone: 'canarias', isAllowed: true })).toEqual(['canarias']);
  });
});
