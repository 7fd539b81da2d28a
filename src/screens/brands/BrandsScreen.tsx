export function BrandsScreen(): null {
  return null;
}
