import { useDevice, useSession } from './context.js';

/** `copy(text)`, or null while the policy forbids copying: offer no Copy action then. */
export function useCopy() {
  const { clipboard } = useDevice();
  return useSession((state) => state.policy?.copyPasteAllowed) ? clipboard.write : null;
}
