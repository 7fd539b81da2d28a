export function CustomerEditorScreen(): null {
  return null;
}
