import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@inro/rules/accounts.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useApiMutation } from '../../api/hooks.js';
import { changePassword } from '../../api/users.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldError, FormField } from '../../components/Field.js';
import { goBack, Header } from '../../components/Header.js';
import { NewPasswordField } from '../../components/NewPasswordField.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/Toast.js';
import { useOnline } from '../../session/context.js';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  // The cache would otherwise keep both passwords for some minutes.
  const changing = useApiMutation(changePassword, { invalidates: [['devices']], gcTime: 0 });

  function onSuccess() {
    showToast({ icon: 'check', message: t('settings.password.changed') });
    goBack();
  }
  const submit = handleSubmit((passwords) => changing.mutate(passwords, { onSuccess }));

  return (
    <Screen header={<Header title={t('settings.password.title')} />}>
      <ScrollBody>
        <Card padded>
          <Text tone="secondary">{t('settings.password.hint')}</Text>
          <FormField
            control={control}
            name="currentPassword"
            label={t('settings.password.current')}
            invalid={t('auth.passwordNeeded')}
            secret
            autoComplete="current-password"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <NewPasswordField control={control} name="newPassword" onSubmitEditing={submit} />
          <FieldError>{changing.error && describeError(t, changing.error)}</FieldError>
          <Button label={t('common.save')} busy={changing.isPending} disabled={!useOnline()} onPress={submit} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
