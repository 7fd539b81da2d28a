export function FirstSteps(): null {
  return null;
}
