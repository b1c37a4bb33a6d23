import type { en } from '../en';
import type { ArabicTranslation } from '../translation';
import { camera } from './camera';
import { common } from './common';
import { countries } from './countries';
import { errors } from './errors';
import { favourites } from './favourites';
import { filters } from './filters';
import { garage } from './garage';
import { location } from './location';
import { offers } from './offers';
import { parts } from './parts';
import { privacy } from './privacy';
import { quotes } from './quotes';
import { search } from './search';
import { settings } from './settings';
import { units } from './units';

export const ar: ArabicTranslation<typeof en> = {
  camera,
  common,
  countries,
  errors,
  favourites,
  filters,
  garage,
  location,
  offers,
  parts,
  privacy,
  quotes,
  search,
  settings,
  units,
};
