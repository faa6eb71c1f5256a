import { selectionAsync } from 'expo-haptics';

export function playSnapHaptic(): void {
  // A device without a vibration motor rejects the call.
  selectionAsync().catch(() => undefined);
}
