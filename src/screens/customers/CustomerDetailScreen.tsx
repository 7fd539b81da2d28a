export function CustomerDetailScreen(): null {
  return null;
}
