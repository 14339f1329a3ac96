import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/errors.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { Screen, ScrollBody } from '../../../components/Screen.js';
import { AttachSheet } from '../../../files/AttachSheet.js';
import { useCanAttach } from '../../../files/useCanAttach.js';
import { useOnline } from '../../../session/context.js';
import { AttachmentRow } from '../AttachmentRow.js';
import { LabelField } from './LabelField.js';
import { LeaveGuard } from './LeaveGuard.js';
import { OutsideNotice, Recipients } from './Recipients.js';
import { SendFailure } from './SendFailure.js';
import { BodyField, SubjectField } from './TextFields.js';
import { useComposition } from './useComposition.js';

export function Composer({ title, from, initialValues }) {
  const { t } = useTranslation();
  const online = useOnline();
  const canAttach = useCanAttach();
  const { form, keeper, status, sending, discarding } = useComposition(initialValues);
  const { control } = form;
  const { field: attachments, fieldState } = useController({ control, name: 'attachments' });
  const [sheet, setSheet] = useState(null);
  const [scroller, setScroller] = useState(null);

  const busy = sending.isPending || discarding.isPending;
  const isAddressed = initialValues.to.length > 0;
  const send = (options) =>
    form.handleSubmit(
      () => sending.mutate(options),
      () => scroller?.scrollTo({ y: 0 }),
    )();
  const without = (file) => attachments.value.filter(({ id }) => id !== file.id);
  const progress = sending.isPending ? 'sending' : status;

  const header = (
    <Header
      title={title}
      subtitle={['sending', 'saved', 'failed'].includes(progress) ? t(`mail.progress.${progress}`) : from}
    >
      <IconButton
        icon="trash-can-outline"
        label={t('mail.discardDraft')}
        disabled={busy}
        onPress={() => setSheet('discard')}
      />
      {canAttach && (
        <IconButton
          icon="paperclip"
          label={t('mail.attach')}
          disabled={busy || !online}
          onPress={() => setSheet('attach')}
        />
      )}
      <IconButton filled icon="send" label={t('mail.send')} disabled={busy || !online} onPress={() => send({})} />
    </Header>
  );

  return (
    <Screen header={header}>
      {sending.error && <SendFailure error={sending.error} onSend={send} />}
      {discarding.error && <Banner inset kind="error" message={describeError(t, discarding.error)} />}
      <ScrollBody ref={setScroller} style={busy && { pointerEvents: 'none' }}>
        <Card>
          <Recipients
            control={control}
            refused={sending.error?.details?.recipients}
            editable={!busy}
            autoFocus={!isAddressed}
          />
          <SubjectField control={control} editable={!busy} />
          <LabelField control={control} />
          {attachments.value.map((file) => (
            <AttachmentRow key={file.id} file={file} onRemove={() => attachments.onChange(without(file))} />
          ))}
        </Card>
        {fieldState.error && <Banner kind="error" icon="paperclip" message={t('mail.attachmentsTooLarge')} />}
        <OutsideNotice control={control} />
        <BodyField control={control} editable={!busy} autoFocus={isAddressed} />
      </ScrollBody>
      {sheet === 'attach' && (
        <AttachSheet onPick={(file) => attachments.onChange([...without(file), file])} onClose={() => setSheet(null)} />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('mail.discardTitle')}
          hint={t('mail.eraseHint')}
          action={t('common.discard')}
          onConfirm={discarding.mutate}
          onClose={() => setSheet(null)}
        />
      )}
      <LeaveGuard keeper={keeper} status={status} isSending={sending.isPending} />
    </Screen>
  );
}
