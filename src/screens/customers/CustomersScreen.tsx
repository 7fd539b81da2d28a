export function CustomersScreen(): null {
  return null;
}
