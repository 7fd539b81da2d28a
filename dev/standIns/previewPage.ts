const PAGE_STYLES = `
  input, textarea { outline: none; }

  /* A covered screen keeps its layout. Under display: none each row measures 0, and FlashList renders them all. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** Makes the page treat the focus and covered screens as a phone does. */
export function configurePreviewPage(): void {
  // In a browser each Paper menu focuses its button on mount, which scrolls a form down to that button.
  HTMLButtonElement.prototype.focus = () => undefined;

  const style = document.createElement('style');
  style.textContent = PAGE_STYLES;
  document.head.append(style);
}
