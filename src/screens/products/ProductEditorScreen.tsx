export function ProductEditorScreen(): null {
  return null;
}
