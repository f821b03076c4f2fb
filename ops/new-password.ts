import { randomBytes } from 'node:crypto';

// Made here and printed once, so that no password is typed where a shell's history would keep it.
export function newPassword(): string {
  return randomBytes(12).toString('base64url');
}
