import type { Zone } from '../services/api/schema';
import { ZONES } from './enums';

export interface ZoneChange {
  zone: Zone;
  isAllowed: boolean;
}

export function applyZoneChange(allowedZones: readonly Zone[], change: ZoneChange): Zone[] {
  return ZONES.filter((zone) => (zone === change.zone ? change.isAllowed : allowedZones.includes(zone)));
}
