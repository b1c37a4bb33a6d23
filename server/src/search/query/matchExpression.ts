import uniq from 'lodash/uniq';

// Builders of FTS5 MATCH expressions. Query text reaches one only through `matchToken`.

export function matchToken(token: string): string {
  return `"${token.replaceAll('"', '""')}"`;
}

/** `expressions` must not be empty. */
function joinExpressions(expressions: string[], operator: 'AND' | 'OR'): string {
  const operands = uniq(expressions);
  const expression = operands.join(` ${operator} `);
  return operands.length === 1 ? expression : `(${expression})`;
}

export function matchAll(expressions: string[]): string {
  return joinExpressions(expressions, 'AND');
}

export function matchAny(expressions: string[]): string {
  return joinExpressions(expressions, 'OR');
}

export function matchExcept(expression: string, exclusions: string[]): string {
  return exclusions.length === 0 ? expression : `(${expression} NOT ${matchAny(exclusions)})`;
}
