import { preferenceChoices } from '@inro/rules/accounts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useApiMutation } from '../../api/hooks.js';
import { savePreferences } from '../../api/users.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { Row } from '../../components/Row.js';
import { useToast } from '../../components/Toast.js';
import { useLocalPrefs, useOnline, useRuntime, useUser } from '../../session/context.js';

function ChoiceRow({ title, choices, value, onChoose, ...row }) {
  const [choosing, setChoosing] = useState(false);
  const { label } = choices.find((choice) => choice.value === value);
  return (
    <>
      <Row title={title} value={label} chevron onPress={() => setChoosing(true)} {...row} />
      {choosing && (
        <ChoiceSheet
          title={title}
          choices={choices}
          value={value}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function GestureModeRow() {
  const { t } = useTranslation();
  const { localPrefs } = useRuntime();
  const choices = ['full', 'simple'].map((value) => ({
    value,
    label: t(`settings.gestureMode.${value}`),
    hint: t(`settings.gestureMode.${value}Hint`),
  }));
  return (
    <ChoiceRow
      icon="gesture-swipe"
      tint="blue"
      title={t('settings.gestureMode.title')}
      choices={choices}
      value={useLocalPrefs((prefs) => prefs.gestureMode)}
      onChoose={(gestureMode) => localPrefs.setState({ gestureMode })}
    />
  );
}

/** A preference that the server keeps, so that it follows the person to another phone. */
export function PreferenceRow({ name, ...row }) {
  const { t } = useTranslation();
  const { store } = useRuntime().session;
  const showToast = useToast();
  const saving = useApiMutation(savePreferences, {
    onSuccess: (preferences) => store.setState(({ user }) => ({ user: user && { ...user, preferences } })),
    onError: (error) => showToast({ message: describeError(t, error) }),
  });
  return (
    <ChoiceRow
      title={t(`settings.${name}.title`)}
      choices={preferenceChoices[name].map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
      value={useUser().preferences[name] ?? 'system'}
      onChoose={(value) => saving.mutate({ [name]: value })}
      disabled={!useOnline()}
      {...row}
    />
  );
}
