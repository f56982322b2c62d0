import { PICKUP_CODE_LENGTH } from '@quadside/core/orders';
import { getRandomValues } from 'expo-crypto';

export function generatePickupCode(): string {
  // With 32 random bits for each digit, the modulo bias is negligible.
  const values = getRandomValues(new Uint32Array(PICKUP_CODE_LENGTH));
  return Array.from(values, (value) => value % 10).join('');
}
