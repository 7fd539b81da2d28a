export function splitIntoCases(
  qty: number,
  unitsPerCase: number,
): { caseCount: number; looseUnitCount: number } {
  return { caseCount: Math.floor(qty / unitsPerCase), looseUnitCount: qty % unitsPerCase };
}
