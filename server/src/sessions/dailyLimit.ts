import type { ErrorCode } from '@/core/schemas/errors';
import { DAY_MS } from '@/core/time';

import { HttpError } from '../http/errors';

const WINDOW_MS = DAY_MS;

/** How many records a session can create in any 24 hours. */
export interface DailyLimit {
  maxCount: number;
  /** What is counted, in the plural. */
  recordName: string;
  errorCode: ErrorCode;
}

/** Returns the timestamp of 24 hours before `now`. */
export function getWindowStart(now: Date): string {
  return new Date(now.getTime() - WINDOW_MS).toISOString();
}

/** Throws `errorCode` with `retryAt` when `maxCount` of `records` are from the last 24 hours. */
export function assertBelowDailyLimit(
  { maxCount, recordName, errorCode }: DailyLimit,
  records: { createdAt: string }[],
  now: Date,
): void {
  const limitingTimestamp = records
    .map((record) => record.createdAt)
    .sort()
    .at(-maxCount);
  if (!limitingTimestamp || limitingTimestamp <= getWindowStart(now)) return;
  const retryTime = Date.parse(limitingTimestamp) + WINDOW_MS;
  throw new HttpError(errorCode, `A session is limited to ${maxCount} ${recordName} in 24 hours`, {
    details: { retryAt: new Date(retryTime).toISOString() },
    retryAfterSeconds: Math.ceil((retryTime - now.getTime()) / 1000),
  });
}
