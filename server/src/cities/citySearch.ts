import { getDistanceKm } from '@/core/distance';
import type { City } from '@/core/schemas/cities';
import type { Branch } from '@/core/schemas/stores';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { getPhoneticKey, normalizeCityName, removeArticles } from './cityNames';
import { readReferenceRows } from '../referenceData';

const MAX_RESULT_COUNT = 20;
const MIN_PHONETIC_KEY_LENGTH = 2;
const MAX_BRANCH_DISTANCE_KM = 100;

const cityRowSchema = z.object({
  country_code: z.string(),
  name_en: z.string(),
  name_ar: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  population: z.coerce.number(),
  aliases: z.string(),
});

interface CityEntry {
  city: City;
  nameKeys: string[];
  /** The keys of each name from each of its words on, so that "Khaimah" finds Ras Al Khaimah. */
  suffixKeys: string[];
  phoneticKeys: string[];
}

/** Returns a name with and without its articles. Spaces are removed: أبو ظبي is also أبوظبي. */
function listKeys(normalizedName: string): string[] {
  return [normalizedName, removeArticles(normalizedName)].map((name) => name.replaceAll(' ', ''));
}

function listWordSuffixes(normalizedName: string): string[] {
  return normalizedName.split(' ').map((_word, index, words) => words.slice(index).join(' '));
}

function toCityEntry(row: z.infer<typeof cityRowSchema>): CityEntry {
  const { name_ar: nameAr, name_en: nameEn, country_code: countryCode, lat, lng } = row;
  const names = [nameAr, nameEn, ...row.aliases.split(';')].filter(Boolean).map(normalizeCityName);
  return {
    city: { nameAr, nameEn, countryCode, lat, lng },
    nameKeys: uniq(names.flatMap(listKeys)),
    suffixKeys: uniq(names.flatMap(listWordSuffixes).flatMap(listKeys)),
    phoneticKeys: names.map(getPhoneticKey).filter((key) => key.length >= MIN_PHONETIC_KEY_LENGTH),
  };
}

/** Reads the bundled cities on first use, the most populous first. */
const readCityEntries = once(() =>
  sortBy(readReferenceRows('cities.csv', cityRowSchema), (row) => -row.population).map(toCityEntry),
);

export function listCities(): City[] {
  return readCityEntries().map((entry) => entry.city);
}

function listExactMatches(normalizedName: string): CityEntry[] {
  const keys = listKeys(normalizedName);
  return readCityEntries().filter((entry) => keys.some((key) => entry.nameKeys.includes(key)));
}

function listPrefixMatches(normalizedName: string): CityEntry[] {
  const prefixes = listKeys(normalizedName);
  return readCityEntries().filter((entry) =>
    entry.suffixKeys.some((key) => prefixes.some((prefix) => key.startsWith(prefix))),
  );
}

function listPhoneticMatches(normalizedName: string): CityEntry[] {
  const key = getPhoneticKey(normalizedName);
  return readCityEntries().filter((entry) => entry.phoneticKeys.includes(key));
}

/** Returns exact matches, then prefix matches. With neither, returns names that sound the same. */
export function searchCities(query: string): City[] {
  const name = normalizeCityName(query);
  if (name === '') return [];
  const matches = union(listExactMatches(name), listPrefixMatches(name));
  const entries = matches.length > 0 ? matches : listPhoneticMatches(name);
  return entries.slice(0, MAX_RESULT_COUNT).map((entry) => entry.city);
}

/** Returns the nearby city that `branch.city` names, else the nearest one. */
export function findBranchCity(branch: Branch): City | undefined {
  function findNearestCity(entries: CityEntry[]): City | undefined {
    const city = minBy(entries, (entry) => getDistanceKm(branch, entry.city))?.city;
    return city && getDistanceKm(branch, city) <= MAX_BRANCH_DISTANCE_KM ? city : undefined;
  }
  const namedEntries = listExactMatches(normalizeCityName(branch.city));
  return findNearestCity(namedEntries) ?? findNearestCity(readCityEntries());
}
