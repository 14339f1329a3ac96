import { limits } from '@inro/rules/limits.js';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/Field.js';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('auth.email')}
      invalid={t('auth.emailNeeded')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t('auth.code')}
      invalid={t('auth.codeNeeded', { digits: limits.signInCodes.digits })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
