import type { Zone } from '../services/api/schema';

/** An empty `allowedZones` means that the customer has no restriction. */
export function isZoneAllowed(zone: Zone, allowedZones: readonly Zone[]): boolean {
  return allowedZones.length === 0 || allowedZones.includes(zone);
}
