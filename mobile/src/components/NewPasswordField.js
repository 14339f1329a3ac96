import { limits } from '@inro/rules/limits.js';
import { useTranslation } from 'react-i18next';
import { FormField } from './Field.js';

export function NewPasswordField(props) {
  const { t } = useTranslation();
  const rule = t('auth.passwordRule', { least: limits.passwordMinCharacters });
  return (
    <FormField
      label={t('auth.newPassword')}
      placeholder={rule}
      invalid={rule}
      secret
      maxLength={limits.passwordMaxCharacters}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
