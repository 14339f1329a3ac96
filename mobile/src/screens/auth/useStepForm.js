import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';

/** Runs one `action` at a time, and words its `failure`. `wording` has the step's own sentences, by error code. */
export function useStep(action, wording = {}) {
  const { t } = useTranslation();
  const [{ busy, error }, setProgress] = useState({ busy: false });

  async function run(input) {
    if (busy) return;
    setProgress({ busy: true });
    await action(input).then(
      () => setProgress({ busy: false }),
      (refusal) => setProgress({ busy: false, error: refusal }),
    );
  }
  return { run, busy, failure: error && (wording[error.code] ?? describeError(t, error)) };
}

/** The same for a form, whose checked values go to `action`. */
export function useStepForm({ schema, defaultValues, action, wording }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { run, ...progress } = useStep(action, wording);
  return { ...form, ...progress, submit: form.handleSubmit(run) };
}
