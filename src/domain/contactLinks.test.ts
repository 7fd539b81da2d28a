import { buildEmailUrl, buildPhoneUrl } from './contactLinks';

describe('buildPhoneUrl', () => {
  it.each([
    ['+34 600 000 142', 'tel:+34600000142'],
    ['(+34) 600-000.142', 'tel:+34600000142'],
    ['600 000 142 / 910 000 000', 'tel:600000142'],
    ['Shop: 910 000 000 ext. 5', 'tel:910000000'],
    ['ask for Inés', undefined],
  ])('turns %s into %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl(phone)).toBe(expectedUrl);
  });
});

describe('buildEmailUrl', () => {
  it('keeps a plain address', () => {
    expect(buildEmailUrl('ines@shop.example')).toBe('mailto:ines@shop.example');
  });

  it('encodes the characters that would start a header', () => {
    expect(buildEmailUrl('a?bcc=b&c@shop.example')).toBe('mailto:a%3Fbcc%3Db%26c@shop.example');
  });
});
