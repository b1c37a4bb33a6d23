import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { getCurrencyDecimals } from '@/core/money';
import type { Language, Money } from '@/core/schemas/common';
import type { Vehicle } from '@/core/schemas/vehicles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';

import { MISSING_VALUE } from './text';

/** Parts, cities, makes and models have two names. Stores and branches may have an Arabic one. */
type NamedRecord = { nameEn: string; nameAr: string } | { name: string; nameAr: string | null };

type NamedVehicle = Pick<Vehicle, 'makeName' | 'modelName' | 'year'>;

export interface Formatter {
  getName(record: NamedRecord): string;
  getCountryName(countryCode: string): string;
  getCurrencySymbol(currency: string): string;
  formatMoney(money: Money | null): string;
  formatDistance(distanceKm: number | null): string;
  /** A negative age, from a phone whose clock is behind, reads as "just now". */
  formatAge(ageMs: number): string;
  /** Rounds up, so that the wait is over when the stated time has passed. */
  formatWait(waitMs: number): string;
  formatVehicle(vehicle: NamedVehicle): string;
  /** Returns the nickname or, without one, the result of `formatVehicle`. */
  getVehicleName(vehicle: Vehicle): string;
  formatBranch(store: NamedRecord, branch: NamedRecord): string;
  formatError(errorCode: string): string;
}

// Constructing an Intl.NumberFormat is slow on Hermes. Digits are 0–9 in both languages.
const getNumberFormat = memoize(
  (decimals: number) =>
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

/** Formats a whole number without decimals, and any other with exactly `decimals`. */
function formatNumber(value: number, decimals: number): string {
  return getNumberFormat(Number.isInteger(value) ? 0 : decimals).format(value);
}

export function formatAmount({ amount, currency }: Money): string {
  return formatNumber(amount, getCurrencyDecimals(currency));
}

export function createFormatter(t: TFunction, language: Language): Formatter {
  function getCurrencySymbol(currency: string): string {
    return t(`units.currencies.${currency}`, { defaultValue: currency });
  }

  function getName(record: NamedRecord): string {
    const defaultName = 'nameEn' in record ? record.nameEn : record.name;
    return language === 'ar' ? (record.nameAr ?? defaultName) : defaultName;
  }

  function formatVehicle({ makeName, modelName, year }: NamedVehicle): string {
    return `${makeName[language]} ${modelName[language]} ${year}`;
  }

  return {
    getCurrencySymbol,
    getName,
    formatVehicle,
    getCountryName: (countryCode) => t(`countries.${countryCode}`, { defaultValue: countryCode }),
    formatMoney(money) {
      if (!money) return MISSING_VALUE;
      const currency = getCurrencySymbol(money.currency);
      return t('units.money', { amount: formatAmount(money), currency });
    },
    formatDistance(distanceKm) {
      if (distanceKm === null) return MISSING_VALUE;
      return t('units.distance', { distance: formatNumber(distanceKm, 1) });
    },
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('units.justNow');
      if (ageMs < HOUR_MS) return t('units.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('units.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
      return t('units.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
    formatWait(waitMs) {
      if (waitMs > HOUR_MS) return t('units.inHours', { count: Math.ceil(waitMs / HOUR_MS) });
      return t('units.inMinutes', { count: Math.max(1, Math.ceil(waitMs / MINUTE_MS)) });
    },
    getVehicleName: (vehicle) => vehicle.nickname ?? formatVehicle(vehicle),
    formatBranch: (store, branch) => `${getName(store)}, ${getName(branch)}`,
    formatError: (errorCode) =>
      t(`errors.codes.${errorCode}`, { defaultValue: t('errors.codes.internal_error') }),
  };
}
