import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest of `token` as base64url. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function generateDigitCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
