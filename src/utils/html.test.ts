import { html } from './html';

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`<p>${`<b> & "'`}</p>`.markup).toBe('<p>&#60;b&#62; &#38; &#34;&#39;</p>');
  });

  it('does not escape nested templates twice', () => {
    expect(html`<p>${['&', '<'].map((text) => html`<b>${text}</b>`)}</p>`.markup).toBe(
      '<p><b>&#38;</b><b>&#60;</b></p>',
    );
  });

  it('renders nothing for false and null', () => {
    expect(html`<p>${false}${null}</p>`.markup).toBe('<p></p>');
  });
});
