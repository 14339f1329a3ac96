import { useDevice } from './context.js';

/** An `onLayout` for text that can be selected: it closes the selection's ways into other apps, such as Share. */
export function useConfinement(onLayout) {
  const { clipboard } = useDevice();
  return (event) => {
    clipboard.confine(event.nativeEvent.target);
    onLayout?.(event);
  };
}
