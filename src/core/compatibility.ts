import { matchesVinPattern } from './vin';

/** The vehicles that one Compatibility row covers. `modelKey` comes from `VehicleResolver`. */
export interface CompatibilityRule {
  modelKey: string;
  yearFrom: number;
  yearTo: number;
  vinPattern: string | null;
}

export interface VehicleIdentity {
  modelKey: string;
  year: number;
  vin: string;
}

/** The only rule that makes a part "Confirmed" for a vehicle. Both year bounds are inclusive. */
export function isCompatible(rule: CompatibilityRule, vehicle: VehicleIdentity): boolean {
  return (
    rule.modelKey === vehicle.modelKey &&
    vehicle.year >= rule.yearFrom &&
    vehicle.year <= rule.yearTo &&
    (!rule.vinPattern || matchesVinPattern(vehicle.vin, rule.vinPattern))
  );
}
