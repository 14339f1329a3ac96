import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSignInSchema } from '@inro/rules/accounts.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { logIn } from '../../api/auth.js';
import { describeError } from '../../api/errors.js';
import { Button } from '../../components/Button.js';
import { Card, HeroCard } from '../../components/Card.js';
import { FieldError, FormField } from '../../components/Field.js';
import { Mark } from '../../components/Mark.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useRuntime } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { session } = useRuntime();
  const [failure, setFailure] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { tenantCode: '', email: '', password: '' },
  });
  const submit = handleSubmit((credentials) =>
    logIn(session.http, credentials).then(({ token }) => session.begin(token), setFailure),
  );

  return (
    <Screen>
      <ScrollBody>
        <HeroCard style={styles.hero}>
          <Mark />
          <Text role="heading" variant="display" tone="onFill">
            {t('common.appName')}
          </Text>
          <Text tone="onFill">{t('auth.promise')}</Text>
        </HeroCard>
        <Card padded>
          <FormField
            control={control}
            name="tenantCode"
            label={t('auth.companyCode')}
            invalid={t('auth.required')}
            autoCapitalize="characters"
          />
          <FormField
            control={control}
            name="email"
            label={t('auth.email')}
            invalid={t('auth.required')}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormField
            control={control}
            name="password"
            label={t('auth.password')}
            invalid={t('auth.required')}
            secret
            onSubmitEditing={submit}
          />
          <FieldError>{failure && describeError(t, failure)}</FieldError>
          <Button label={t('auth.signIn')} busy={formState.isSubmitting} onPress={submit} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ hero: { gap: 6, marginTop: space.gutter, padding: 22 } }));
