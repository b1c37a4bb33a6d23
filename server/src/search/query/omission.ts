import difference from 'lodash/difference';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { hasMatchingPart, type QueryContext } from './context';
import { matchReadingAsHead, namesModel, type Reading } from './reading';
import { restoreSpelling } from './spelling';
import { isAlwaysKind, isRecognised, isYearPhrase, type Phrase } from '../analysis/phrase';

function isCode(phrase: Phrase): boolean {
  return !isRecognised(phrase) && phrase.words.some((word) => /\d/.test(word.forms.normalized));
}

/** False for a position, a year, a code or a fragment, which say nothing of a part on their own. */
function isSubject(phrase: Phrase): boolean {
  if (isRecognised(phrase)) return !isAlwaysKind(phrase, 'attribute') && !isYearPhrase(phrase);
  return phrase.words.every((word) => /^\p{L}{3,}$/u.test(word.forms.normalized));
}

/**
 * Returns the groups of phrases that are kept or omitted together, the most important first.
 * All codes are one group: half of 92101-22310 would match 92102-22310.
 */
function groupByImportance({ phrases, head }: Reading): Phrase[][] {
  const [codes, otherPhrases] = partition(phrases, isCode);
  const sortedPhrases = sortBy(otherPhrases, [
    (phrase) => phrase !== head,
    (phrase) => !namesModel(phrase),
    (phrase) => phrase.vehicles.length === 0,
    (phrase) => !isRecognised(phrase),
  ]);
  return [...sortedPhrases.map((phrase) => [phrase]), codes];
}

/**
 * Returns `reading` with as many of its phrases as one part has. Returns undefined rather than
 * omit the requested part: other parts of the same vehicle are irrelevant.
 */
export function omitPhrases(context: QueryContext, reading: Reading): Reading | undefined {
  let best: Reading = { ...reading, phrases: [], omittedPhrases: reading.phrases };
  for (const group of groupByImportance(reading)) {
    const phrases = [...best.phrases, ...group];
    const candidate = { ...reading, phrases, omittedPhrases: difference(reading.phrases, phrases) };
    if (hasMatchingPart(context, candidate)) best = candidate;
  }
  const hasSubject = best.head ? best.phrases.includes(best.head) : best.phrases.some(isSubject);
  if (!hasSubject) return undefined;
  // Without its first word, "bumper clip" can find other clips, but not a filter with clips.
  const omitsPartTerm = best.omittedPhrases.some((phrase) => isAlwaysKind(phrase, 'part'));
  return !omitsPartTerm || context.index.hasMatch(matchReadingAsHead(best)) ? best : undefined;
}

/** Returns each of `phrases` for display. The halves of a code such as 92101-22310 stay joined. */
export function listPhraseTexts(context: QueryContext, text: string, phrases: Phrase[]): string[] {
  const ranges: { start: number; end: number }[] = [];
  for (const { words } of phrases) {
    const [start, end] = [words[0]?.start ?? 0, words.at(-1)?.end ?? 0];
    const previousRange = ranges.at(-1);
    if (previousRange && /^[-./]$/.test(text.slice(previousRange.end, start))) {
      previousRange.end = end;
    } else {
      ranges.push({ start, end });
    }
  }
  return ranges.map(({ start, end }) => restoreSpelling(context, text.slice(start, end)));
}
