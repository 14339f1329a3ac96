import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors.js';
import { uploadFile } from '../api/files.js';
import { useApiMutation } from '../api/hooks.js';
import { useFormat } from '../i18n/useFormat.js';
import { useDevice, useRuntime } from '../session/context.js';

/** Picks a file on the phone and sends it to the server. The upload ends when its caller goes. */
export function useUpload({ imagesOnly, onUploaded }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { documentPicker } = useDevice();
  const [progress, onProgress] = useState(0);
  const [refusal, setRefusal] = useState(null);
  const { session } = useRuntime();
  const sending = useRef(null);
  const upload = useApiMutation((_http, file) => {
    sending.current = new AbortController();
    return uploadFile(session.http.until(sending.current.signal), file);
  });
  useEffect(() => () => sending.current?.abort(), []);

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
