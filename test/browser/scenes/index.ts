import { FAVOURITE_SCENES } from './favourites';
import { GARAGE_SCENES } from './garage';
import { LOCATION_SCENES } from './location';
import { PART_SCENES } from './parts';
import { QUOTE_FORM_SCENES } from './quoteForm';
import { QUOTE_SCENES } from './quotes';
import { SEARCH_SCENES } from './search';
import { SETTINGS_SCENES } from './settings';

/** Each scene brings the app into one state, for a screenshot or an accessibility check. */
export const SCENES = {
  ...SEARCH_SCENES,
  ...GARAGE_SCENES,
  ...LOCATION_SCENES,
  ...PART_SCENES,
  ...FAVOURITE_SCENES,
  ...QUOTE_FORM_SCENES,
  ...QUOTE_SCENES,
  ...SETTINGS_SCENES,
};
