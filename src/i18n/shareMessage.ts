import type { TFunction } from 'i18next';

import { getPrice, sortByPrice } from '@/core/offerPrices';
import type { Offer, Part } from '@/core/schemas/parts';

import type { Formatter } from './formatter';
import { isolateLtr, MISSING_VALUE } from './text';

function buildPartLink(part: Part, offer: Offer | null): string {
  const link = `samoola://parts/${encodeURIComponent(part.id)}`;
  return offer ? `${link}?offerId=${encodeURIComponent(offer.id)}` : link;
}

/** Describes one offer or, for a null `sharedOffer`, the part with its cheapest offer. */
export function buildShareMessage(
  t: TFunction,
  { getName, formatMoney }: Formatter,
  part: Part,
  sharedOffer: Offer | null,
): string {
  const offer = sharedOffer ?? sortByPrice(part.offers)[0];
  const [oeNumber] = part.oeNumbers;
  return [
    getName(part),
    `${t('parts.oeNumber')}: ${oeNumber ? isolateLtr(oeNumber) : MISSING_VALUE}`,
    `${t('offers.fields.price')}: ${formatMoney(offer ? getPrice(offer) : null)}`,
    `${t('offers.fields.store')}: ${offer ? getName(offer.store) : MISSING_VALUE}`,
    `${t('offers.fields.branch')}: ${offer ? getName(offer.branch) : MISSING_VALUE}`,
    buildPartLink(part, sharedOffer),
  ].join('\n');
}
