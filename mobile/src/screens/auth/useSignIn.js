import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../session/context.js';

/**
 * `ask(step, input)` calls a step of api/auth.js. `enter` does the same for a step that can end in a session, on
 * Blocked, or in a `secondStep`, `{challenge, channel}`. Both reject with any other refusal.
 */
export function useSignIn() {
  const { session, device } = useRuntime();
  const { language } = useTranslation().i18n;
  const [secondStep, setSecondStep] = useState(null);
  const ask = (step, input) => step(session.http, { ...input, language });

  async function enter(step, input) {
    try {
      const { token } = await ask(step, { ...input, device: { name: device.name, platform: device.platform } });
      await session.begin(token);
    } catch (error) {
      if (error.code === 'code_required') setSecondStep(error.details);
      else if (error.code === 'contract_inactive') session.onRefusal(error.code);
      else throw error;
    }
  }

  return { ask, enter, secondStep, leaveSecondStep: () => setSecondStep(null) };
}
