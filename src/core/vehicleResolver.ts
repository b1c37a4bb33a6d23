import type { VehicleMake, VehicleModel, VehicleNames } from './schemas/vehicles';
import { normalizeKey } from './text';

export interface VehicleResolver {
  makes: VehicleMake[];
  findMake(makeName: string): VehicleMake | undefined;
  findModel(makeName: string, modelName: string): VehicleModel | undefined;
  /** Returns `<make id>/<model id>`. An unlisted name contributes its normalised text instead. */
  getModelKey(makeName: string, modelName: string): string;
  /** Returns the listed names in both languages. An unlisted name is returned as given. */
  getNames(makeName: string, modelName: string): VehicleNames;
}

interface NamedEntry {
  nameEn: string;
  nameAr: string;
  aliases: string[];
}

export function toModelKey(makeId: string, modelId: string): string {
  return `${makeId}/${modelId}`;
}

/** Returns every name and alias of a make or model. */
export function listSpellings(entry: NamedEntry): string[] {
  return [entry.nameEn, entry.nameAr, ...entry.aliases];
}

export function listNameKeys(entry: NamedEntry): string[] {
  return listSpellings(entry).map(normalizeKey);
}

function indexByName<Entry extends NamedEntry>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.flatMap((entry) => listNameKeys(entry).map((key) => [key, entry])));
}

/** A model is often written with its make, as in "Toyota Camry". */
function removeMakePrefix(modelKey: string, make: VehicleMake): string {
  const prefixes = listNameKeys(make).filter((makeKey) => modelKey.startsWith(makeKey));
  return modelKey.slice(Math.max(0, ...prefixes.map((prefix) => prefix.length)));
}

/** Resolves make and model names, in any listed spelling, against `makes`. */
export function createVehicleResolver(makes: VehicleMake[]): VehicleResolver {
  const makesByName = indexByName(makes);
  const modelsByMake = new Map(makes.map((make) => [make, indexByName(make.models)]));

  function findMake(makeName: string): VehicleMake | undefined {
    return makesByName.get(normalizeKey(makeName));
  }

  function findModel(makeName: string, modelName: string): VehicleModel | undefined {
    const make = findMake(makeName);
    const models = make && modelsByMake.get(make);
    if (!models) return undefined;
    const key = normalizeKey(modelName);
    return models.get(key) ?? models.get(removeMakePrefix(key, make));
  }

  return {
    makes,
    findMake,
    findModel,
    getModelKey(makeName, modelName) {
      const makeId = findMake(makeName)?.id ?? normalizeKey(makeName);
      const modelId = findModel(makeName, modelName)?.id ?? normalizeKey(modelName);
      return toModelKey(makeId, modelId);
    },
    getNames(makeName, modelName) {
      const make = findMake(makeName);
      const model = findModel(makeName, modelName);
      return {
        makeName: { en: make?.nameEn ?? makeName, ar: make?.nameAr ?? makeName },
        modelName: { en: model?.nameEn ?? modelName, ar: model?.nameAr ?? modelName },
        bodyType: model?.bodyType ?? null,
      };
    },
  };
}
