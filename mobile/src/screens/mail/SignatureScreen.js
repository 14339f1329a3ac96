import { zodResolver } from '@hookform/resolvers/zod';
import { signatureSchema } from '@inro/rules/mail.js';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useApiMutation, useApiQuery } from '../../api/hooks.js';
import { fetchSender, saveSignature } from '../../api/mail.js';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FieldError, FormField } from '../../components/Field.js';
import { goBack, Header } from '../../components/Header.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { mailKeys } from '../../mail/queryKeys.js';
import { useOnline, useWorkspace } from '../../session/context.js';

function SignatureForm({ signature }) {
  const { t } = useTranslation();
  const { queryClient } = useWorkspace();
  const online = useOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signatureSchema),
    defaultValues: { signature },
  });
  const saving = useApiMutation(saveSignature, {
    onSuccess: (saved) =>
      queryClient.setQueriesData({ queryKey: mailKeys.sender }, (sender) => ({ ...sender, ...saved })),
  });
  useEffect(() => {
    if (saving.isSuccess) goBack();
  }, [saving.isSuccess]);
  return (
    <ScrollBody>
      <FormField
        control={control}
        name="signature"
        label={t('mail.signature')}
        invalid={t('mail.signatureTooLong')}
        multiline
        rows={6}
      />
      <FieldError>{saving.error && describeError(t, saving.error)}</FieldError>
      <Button
        label={t('common.save')}
        busy={saving.isPending}
        disabled={!online}
        onPress={handleSubmit((values) => saving.mutate(values))}
      />
      <DiscardGuard unsaved={formState.isDirty && !saving.isSuccess} />
    </ScrollBody>
  );
}

export function SignatureScreen() {
  const { t } = useTranslation();
  const sender = useApiQuery(mailKeys.sender, fetchSender);
  return (
    <Screen header={<Header title={t('mail.signature')} subtitle={t('mail.signatureHint')} />}>
      <QueryView query={sender}>{({ signature }) => <SignatureForm signature={signature} />}</QueryView>
    </Screen>
  );
}
