import type { VehicleMake } from '@/core/schemas/vehicles';
import { listSpellings, toModelKey } from '@/core/vehicleResolver';
import flatMap from 'lodash/flatMap';

import { isYear } from './tokenizer';

/** One meaning of a make's or model's name. */
export interface VehicleName {
  makeId: string;
  /** Null for the name of a make. */
  modelKey: string | null;
  /** True for a model's name that is also ordinary text, such as 3, ES or 2008. */
  requiresMake: boolean;
}

/** Indexes every name and alias of `makes` and of their models by `getKey(name)`. */
export function indexVehicleNames(
  makes: VehicleMake[],
  getKey: (name: string) => string,
): Map<string, VehicleName[]> {
  const namesByKey = new Map<string, VehicleName[]>();
  for (const make of makes) {
    for (const entry of [make, ...make.models]) {
      const modelKey = entry === make ? null : toModelKey(make.id, entry.id);
      for (const key of new Set(listSpellings(entry).map(getKey))) {
        const requiresMake = modelKey !== null && (/^(\d{1,2}|\D{1,2})$/.test(key) || isYear(key));
        const name = { makeId: make.id, modelKey, requiresMake };
        namesByKey.set(key, [...(namesByKey.get(key) ?? []), name]);
      }
    }
  }
  return namesByKey;
}

/** Keeps the meanings that fit the makes which the same text names. */
export function selectVehicles(vehicles: VehicleName[], namedMakeIds: string[]): VehicleName[] {
  const namedVehicles = vehicles.filter((vehicle) => namedMakeIds.includes(vehicle.makeId));
  if (namedVehicles.length > 0) return namedVehicles;
  return vehicles.filter((vehicle) => !vehicle.requiresMake);
}

export function listNamedMakeIds(phrases: { vehicles: VehicleName[] }[]): string[] {
  return flatMap(phrases, (phrase) => phrase.vehicles)
    .filter((vehicle) => vehicle.modelKey === null)
    .map((vehicle) => vehicle.makeId);
}
