import { parseStoreUrl } from './storeUrl';

describe('parseStoreUrl', () => {
  it.each([
    ['shop.example.com', 'https://shop.example.com'],
    [' HTTPS://Shop.Example.com/ ', 'https://shop.example.com'],
    ['shop.example.com:8443', 'https://shop.example.com:8443'],
    ['https://shop.example.com:443/granel//?page=1#top', 'https://shop.example.com/granel'],
  ])('converts %j to %s', (text, value) => {
    expect(parseStoreUrl(text)).toEqual({ value });
  });

  it.each([
    [' ', 'required'],
    ['http://shop.example.com', 'insecure'],
    [' HTTP://shop.example.com', 'insecure'],
    ['ftp://shop.example.com', 'invalid'],
    ['https://marta:secret@shop.example.com', 'invalid'],
    ['marta@shop.example.com', 'invalid'],
    ['my shop', 'invalid'],
    ['https://', 'invalid'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseStoreUrl(text)).toEqual({ error });
  });
});
