/** Makes the page treat the focus as a phone does. */
export function configurePreviewPage(): void {
  // In a browser each Paper menu focuses its button on mount, which scrolls a form down to that button.
  HTMLButtonElement.prototype.focus = () => undefined;

  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
