import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';

import { normalizeText } from '@/core/text';

import { generatePrice } from './offers';
import { createRandom } from './random';
import { BRANCHES, PART_TYPES, REPLY_NOTES, VEHICLES, type DemoPartType } from './tables';
import type { ReplyInput, StoreQuote } from '../../server/src/quotes/storeSchemas';

const UNKNOWN_PART_PRICE_SAR = 450;

/** Returns the words of three letters or more, without the Arabic article or an English plural. */
function listWords(text: string): string[] {
  const words = normalizeText(text).match(/\p{L}{3,}/gu) ?? [];
  return words.map((word) => word.replace(/^ال|s$/g, ''));
}

/** Returns the part type whose names share the most words with `description`. */
function findPartType(description: string): DemoPartType | undefined {
  function countSharedWords({ names_en, names_ar }: DemoPartType): number {
    const nameWords = [...names_en, ...names_ar].flatMap(listWords);
    return intersection(listWords(description), nameWords).length;
  }
  return maxBy(PART_TYPES.filter(countSharedWords), countSharedWords);
}

/** Returns the reply of the store's nearest branch, or null when it does not sell such a part. */
export function buildReply({ id, description, vehicle, branches }: StoreQuote): ReplyInput | null {
  const branch = BRANCHES.find(({ branch_id }) => branch_id === branches[0]?.branchId);
  const type = findPartType(description);
  if (!branch || (branch.condition !== 'new' && type?.is_sold_used === false)) return null;

  const random = createRandom(`reply ${id} ${branch.branch_id}`);
  const priceFactor =
    VEHICLES.find(({ model }) => model === vehicle?.modelName.en)?.price_factor ?? 1;
  const newPriceSar = (type?.price_sar ?? UNKNOWN_PART_PRICE_SAR) * priceFactor;
  const note = random.pickItem(REPLY_NOTES.filter((row) => row.condition === branch.condition));
  return {
    branchId: branch.branch_id,
    price: generatePrice(newPriceSar, branch, random),
    currency: branch.currency,
    condition: branch.condition,
    note: /\p{Script=Arabic}/u.test(description) ? note.ar : note.en,
  };
}
