import { randomUUID } from 'expo-crypto';

/** Returns the `id` of a create request, which makes a retry return the same record. */
export function createClientId() {
  return randomUUID();
}
