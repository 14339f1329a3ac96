import { zodResolver } from '@hookform/resolvers/zod';
import { limits } from '@inro/rules/limits.js';
import { lacksMandatoryLabel, outgoingMailSchema } from '@inro/rules/mail.js';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { sendMail } from '../../../api/mail.js';
import { useToast } from '../../../components/Toast.js';
import { createDraftKeeper, toOutgoing } from '../../../mail/draftKeeper.js';
import { reloadMailbox } from '../../../mail/queryKeys.js';
import { usePolicy, useWorkspace } from '../../../session/context.js';

const fitsOneMail = (files) => files.reduce((sum, { size }) => sum + size, 0) <= limits.mailAttachmentBytes;

const formSchemaFor = (policy) =>
  outgoingMailSchema
    .safeExtend({ attachments: z.array(z.any()).refine(fitsOneMail) })
    .refine((mail) => !lacksMandatoryLabel(policy, mail), { path: ['sensitivityLabelId'] });

/** The form of one mail, which saves itself as a draft until it is sent or discarded. */
export function useComposition(initialValues) {
  const { t } = useTranslation();
  const { http, queryClient, device } = useWorkspace();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(formSchemaFor(usePolicy())), defaultValues: initialValues });
  const { getValues, setValue, subscribe } = form;
  const [keeper] = useState(() => createDraftKeeper(http, getValues));
  const { status } = useStore(keeper.store);

  useEffect(() => subscribe({ formState: { values: true }, callback: keeper.noteChange }), [subscribe, keeper]);
  // The phone may end the app in the background, and an idle lock wipes it.
  useEffect(() => device.appState.subscribe((state) => state !== 'active' && keeper.save()), [device, keeper]);
  useEffect(() => () => reloadMailbox(queryClient), [queryClient]);

  const sending = useMutation({
    async mutationFn({ despite }) {
      if (despite === 'alreadySent') {
        await keeper.erase();
        setValue('clientId', randomUUID());
      }
      // A failed send can end the session, so the draft is safe first.
      await keeper.save();
      await sendMail(http, { ...toOutgoing(getValues()), evenIfMaybeSent: despite === 'maybeSent' });
    },
    onSuccess() {
      toast({ icon: 'check', message: t('mail.sent') });
      keeper.close();
    },
  });

  const discarding = useMutation({ mutationFn: keeper.erase, onSuccess: keeper.close });

  return { form, keeper, status, sending, discarding };
}
