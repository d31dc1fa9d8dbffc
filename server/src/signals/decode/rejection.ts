import type { z } from 'zod';
import { describeIssue } from '../../input/reading.ts';

export type RejectionReason =
  | 'tooLarge'
  | 'notJson'
  | 'notSignalMessage'
  | 'malformed'
  | 'failed'
  | 'pastLimit'
  | 'repeated'
  | 'outOfOrder'
  | 'retained'
  | 'wrongTime';

/** Why a message, or one intersection in it, was not used. Returned, since it is routine. */
export class Rejection {
  constructor(
    readonly reason: RejectionReason,
    readonly detail: string,
  ) {}
}

export const malformed = (error: z.ZodError) => new Rejection('malformed', describeIssue(error));

export const failed = (error: unknown) => new Rejection('failed', (error as Error).message);
