import { passwordSignInSchema } from '@inro/rules/accounts.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { beginSingleSignOn, logIn } from '../../api/auth.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FieldError, FormField } from '../../components/Field.js';
import { Text } from '../../components/Text.js';
import { useDevice } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';
import { EmailField } from './fields.js';
import { useStep, useStepForm } from './useStepForm.js';

function SingleSignOn({ signIn, tenantCode, kind }) {
  const { t } = useTranslation();
  const { authBrowser } = useDevice();

  async function signOn() {
    const { url, verifier } = await signIn.ask(beginSingleSignOn, { tenantCode, returnUrl: authBrowser.returnUrl });
    const returned = await authBrowser.open(url);
    if (returned) await signIn.enter(logIn, { tenantCode, sso: { result: new URL(returned).search, verifier } });
  }

  const { run, busy, failure } = useStep(signOn, { invalid_credentials: t('auth.ssoRefused') });
  return (
    <>
      <Button kind={kind} icon="key-outline" label={t('auth.sso')} busy={busy} onPress={run} />
      <FieldError>{failure}</FieldError>
    </>
  );
}

function PasswordForm({ signIn, tenantCode }) {
  const { t } = useTranslation();
  const { control, setFocus, getValues, submit, busy, failure } = useStepForm({
    schema: passwordSignInSchema,
    defaultValues: { tenantCode, email: '', password: '' },
    action: (values) => signIn.enter(logIn, values),
  });
  const setPassword = () =>
    router.push({ pathname: '/set-password', params: { tenantCode, email: getValues('email') } });
  return (
    <>
      <EmailField control={control} enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        invalid={t('auth.passwordNeeded')}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FieldError>{failure}</FieldError>
      <Button label={t('auth.signIn')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('auth.noPassword')} onPress={setPassword} style={{ paddingHorizontal: 0 }} />
    </>
  );
}

export function SignInMethods({ signIn, company: { code, signInMethods } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [bySso, byPassword] = ['sso', 'password'].map((method) => signInMethods.includes(method));
  if (!bySso && !byPassword) return <Banner icon="key-outline" message={t('auth.noMethod')} />;
  return (
    <>
      {bySso && <SingleSignOn signIn={signIn} tenantCode={code} kind={byPassword ? 'tonal' : 'filled'} />}
      {bySso && byPassword && (
        <View style={styles.either}>
          <View style={styles.rule} />
          <Text variant="meta" tone="secondary">
            {t('auth.or')}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      {byPassword && <PasswordForm signIn={signIn} tenantCode={code} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  either: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
