/** Shown for a missing value, which is never guessed. */
export const MISSING_VALUE = '—';

export type OptionalText = string | null | undefined | false;

/** Keeps a code or a phone number in order inside Arabic text, where 04465-33450 would flip. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps text in either language from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Joins the present `parts` into one line of details. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');
}

/** Joins the present `parts` into one label for a screen reader. */
export function joinSpokenParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Separates the characters of `code`, so that a screen reader does not read it as a number. */
export function toSpokenCode(code: string): string {
  return (code.match(/[\p{L}\p{N}]/gu) ?? []).join(' ');
}
