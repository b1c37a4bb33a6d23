import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** Tokens are random, so a fast unsalted hash is enough to make a leaked database useless. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
