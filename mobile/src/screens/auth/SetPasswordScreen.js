import { accountSchema, passwordResetSchema } from '@inro/rules/accounts.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPasswordCode, resetPassword } from '../../api/auth.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldError } from '../../components/Field.js';
import { Header } from '../../components/Header.js';
import { NewPasswordField } from '../../components/NewPasswordField.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { CodeField, EmailField } from './fields.js';
import { SecondStepForm } from './SecondStepForm.js';
import { useSignIn } from './useSignIn.js';
import { useStepForm } from './useStepForm.js';

const backToSignIn = () => router.dismissTo('/sign-in');

function AccountForm({ signIn, account, onDone }) {
  const { t } = useTranslation();
  const { control, handleSubmit, submit, busy, failure } = useStepForm({
    schema: accountSchema,
    defaultValues: account,
    action: (values) => signIn.ask(requestPasswordCode, values).then(() => onDone({ account: values, codeIs: 'sent' })),
  });
  const skipSending = handleSubmit((values) => onDone({ account: values, codeIs: 'inHand' }));
  return (
    <>
      <Text tone="secondary">{t('auth.setPassword.hint')}</Text>
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submit} />
      <FieldError>{failure}</FieldError>
      <Button label={t('auth.setPassword.send')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('auth.setPassword.haveCode')} onPress={skipSending} />
    </>
  );
}

function NewPasswordForm({ signIn, account, codeIs, onNoCode }) {
  const { t } = useTranslation();
  const { control, setFocus, submit, busy, failure } = useStepForm({
    schema: passwordResetSchema,
    defaultValues: { ...account, code: '', password: '' },
    action: (values) => signIn.enter(resetPassword, values),
  });
  return (
    <>
      <Text tone="secondary">{t(`auth.setPassword.${codeIs}`, account)}</Text>
      <CodeField control={control} onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <FieldError>{failure}</FieldError>
      <Button label={t('auth.setPassword.save')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('auth.setPassword.noCode')} onPress={onNoCode} />
    </>
  );
}

function Steps() {
  const signIn = useSignIn();
  const { tenantCode, email = '' } = useLocalSearchParams();
  const [{ account, codeIs }, setStep] = useState({ account: { tenantCode, email } });
  if (signIn.secondStep) return <SecondStepForm signIn={signIn} onLeave={backToSignIn} />;
  if (codeIs) {
    return <NewPasswordForm signIn={signIn} account={account} codeIs={codeIs} onNoCode={() => setStep({ account })} />;
  }
  return <AccountForm signIn={signIn} account={account} onDone={setStep} />;
}

/** First-time activation and a forgotten password, which are the same steps. */
export function SetPasswordScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('auth.setPassword.title')} onBack={backToSignIn} />}>
      <ScrollBody>
        <Card padded>
          <Steps />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
