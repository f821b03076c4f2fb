import { createHash } from 'node:crypto';

// Short, because a phone sends and receives fourteen of these with every update.
export function digestOf(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 10);
}

export function jsonDigest(value: unknown): string {
  return digestOf(JSON.stringify(value));
}
