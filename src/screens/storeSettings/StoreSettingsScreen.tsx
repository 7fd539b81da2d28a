export function StoreSettingsScreen(): null {
  return null;
}
