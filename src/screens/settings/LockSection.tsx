export function LockSection(): null {
  return null;
}
