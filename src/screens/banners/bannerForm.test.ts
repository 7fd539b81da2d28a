import { parseBannerUrl } from './bannerForm';

describe('parseBannerUrl', () => {
  it.each(['shop.example.com/offers', ' HTTPS://shop.example.com/offers '])('completes "%s"', (text) => {
    expect(parseBannerUrl(text)).toBe('https://shop.example.com/offers');
  });

  it.each([
    '',
    'offers',
    'http://shop.example.com',
    'javascript:alert(1)',
    'shop.example.com/a b',
    'mailto:ana@shop.example.com',
    'ana@shop.example.com',
  ])('refuses "%s"', (text) => {
    expect(parseBannerUrl(text)).toBeUndefined();
  });
});
