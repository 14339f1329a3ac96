import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors.js';
import { uploadFile } from '../api/files.js';
import { useApiMutation } from '../api/hooks.js';
import { useFormat } from '../i18n/useFormat.js';
import { useDevice } from '../session/context.js';

/** Picks a file on the phone and sends it to the server. `onUploaded` is not called once the caller has gone. */
export function useUpload({ imagesOnly, onUploaded }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { documentPicker } = useDevice();
  const [progress, onProgress] = useState(0);
  const [refusal, setRefusal] = useState(null);
  const upload = useApiMutation(uploadFile);

  function refusalOf({ name, size, part }) {
    if (size > limits.uploadBytes) return t('files.uploadTooLarge', { limit: format.bytes(limits.uploadBytes) });
    return imagesOnly && fileKindOf({ name, mime: part.type }) !== 'image' ? t('files.notAnImage') : null;
  }

  async function start() {
    const picked = await documentPicker.pick({ imagesOnly });
    if (!picked) return;
    setRefusal(refusalOf(picked));
    onProgress(0);
    if (!refusalOf(picked)) upload.mutate({ ...picked, onProgress }, { onSuccess: (file) => onUploaded(file) });
  }

  return {
    start,
    progress,
    sending: upload.isPending ? upload.variables : null,
    failure: refusal ?? (upload.error && describeError(t, upload.error)),
  };
}
