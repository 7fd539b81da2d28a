export function BannersScreen(): null {
  return null;
}
