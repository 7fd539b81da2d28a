export function BannerEditorScreen(): null {
  return null;
}
