import { secondStepSchema } from '@inro/rules/accounts.js';
import { useTranslation } from 'react-i18next';
import { passSecondStep } from '../../api/auth.js';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/Field.js';
import { Text } from '../../components/Text.js';
import { CodeField } from './fields.js';
import { useStepForm } from './useStepForm.js';

export function SecondStepForm({ signIn, onLeave }) {
  const { t } = useTranslation();
  const { challenge, channel } = signIn.secondStep;
  const { control, submit, busy, failure } = useStepForm({
    schema: secondStepSchema,
    defaultValues: { challenge, code: '' },
    action: (values) => signIn.enter(passSecondStep, values),
  });
  return (
    <>
      <Text role="heading" aria-level={2} variant="section">
        {t('auth.secondStep.title')}
      </Text>
      <Text tone="secondary">{t(`auth.secondStep.${channel}`)}</Text>
      <CodeField control={control} onSubmitEditing={submit} />
      <FieldError>{failure}</FieldError>
      <Button label={t('auth.signIn')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('auth.secondStep.leave')} onPress={onLeave} />
    </>
  );
}
