import { MINUTE } from '@inro/rules/limits.js';
import { Image } from 'expo-image';
import { useApiQuery } from '../api/hooks.js';
import { fetchPicture } from '../api/pictures.js';

/** All images. expo-image would otherwise cache them on disk. */
export const Picture = ({ label = '', ...props }) => (
  <Image alt={label} accessibilityLabel={label} {...props} cachePolicy="memory" />
);

/** A query for an image of our server. Its data is a Picture's `source`. */
export const usePicture = (picturePath, options) =>
  useApiQuery(['pictures'], fetchPicture, picturePath, { staleTime: Infinity, gcTime: MINUTE, ...options });

export const forgetPictures = () => Image.clearMemoryCache();
