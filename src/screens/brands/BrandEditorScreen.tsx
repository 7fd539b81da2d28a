export function BrandEditorScreen(): null {
  return null;
}
