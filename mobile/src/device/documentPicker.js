import { getDocumentAsync } from 'expo-document-picker';

export const documentPickerAdapters = () => ({
  documentPicker: {
    /** `{name, size, part}`, where `part` goes into a FormData; null if the person chose nothing. */
    async pick({ imagesOnly }) {
      const { assets } = await getDocumentAsync({ type: imagesOnly ? 'image/*' : '*/*', copyToCacheDirectory: false });
      if (!assets) return null;
      const [{ uri, name, size, mimeType }] = assets;
      return { name, size, part: { uri, name, type: mimeType ?? 'application/octet-stream' } };
    },
  },
});
