import { path } from './client.js';

export const listFolder = (http, { folder, q, sort, cursor }) => http.get('/files', { folder, q, sort, cursor });

export const fetchFile = (http, fileId) => http.get(path`/files/${fileId}`);

/** For usePicture. */
export const picturePathOf = (fileId) => path`/files/${fileId}/picture`;

/** `part` is what the document picker gave. A large file on a slow network takes as long as it takes. */
export function uploadFile(http, { name, part, onProgress }) {
  const form = new FormData();
  // React Native percent-encodes the name of a part, so the real one goes beside it.
  form.append('name', name);
  form.append('file', part);
  return http.post('/uploads', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
