import { addClipboardListener, getStringAsync, setStringAsync } from 'expo-clipboard';

/** On iOS there is no module of ours: the clipboard is overwritten, and a config plugin trims the menus. */
export const createClipboard = (nativeContainer) => ({
  write: (text) => (nativeContainer ? nativeContainer.copySensitive(text) : setStringAsync(text)),
  clear: () => (nativeContainer ? nativeContainer.clearClipboard() : setStringAsync('')),
  onCopy(listener) {
    const subscription = addClipboardListener(async () => (await getStringAsync()) && listener());
    return () => subscription.remove();
  },
  blockShortcuts: (blocked) => nativeContainer?.blockShortcuts(blocked),
  /** Takes Share and other apps' actions off the selection menu of the text or field with this view tag. */
  confine: (viewTag) => nativeContainer?.confineText(viewTag),
});
