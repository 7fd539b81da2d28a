export function ProductsScreen(): null {
  return null;
}
