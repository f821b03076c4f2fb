import { z } from 'zod';

// Raise it when a request, an answer or an entry changes so that the other side would misread it.
export const PROTOCOL = 2;

// It is on every request, and in the details of every error. Protocol 1 had no number.
export const protocolSchema = z.object({ protocol: z.int() }).catch({ protocol: 1 });

export function withProtocol(request: unknown): { protocol: number; request: unknown } {
  return { protocol: PROTOCOL, request };
}

// Says which side to update. Null when they agree.
export function protocolMismatch(caller: number, ground: number): string | null {
  if (caller === ground) return null;
  return caller < ground
    ? 'This version of Chocks is older than the ground’s. Update it: nothing is lost.'
    : 'The ground runs an older version of Chocks. Operations must update it: nothing is lost.';
}

// How a ground of another protocol answers: it turns the request down, or it has no such function.
const MISMATCH_CODES = ['functions/failed-precondition', 'functions/invalid-argument', 'functions/not-found'];

export function mismatchBehind({ code, details }: { code: string; details?: unknown }): string | null {
  if (!MISMATCH_CODES.includes(code)) return null;
  return protocolMismatch(PROTOCOL, protocolSchema.parse(details).protocol);
}
