import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { AttachSheet } from '../../files/AttachSheet.js';
import { useCanAttach } from '../../files/useCanAttach.js';
import { BusinessCard } from './BusinessCard.js';

export function BusinessCardField({ control, version }) {
  const { t } = useTranslation();
  const canAttach = useCanAttach();
  const [picking, setPicking] = useState(false);
  const { value: fileId, onChange } = useController({ control, name: 'cardImageRef' }).field;
  return (
    <>
      {fileId && <BusinessCard fileId={fileId} version={version} />}
      {canAttach && (
        <Button
          kind="tonal"
          icon="card-account-details-outline"
          label={t(fileId ? 'contacts.replaceCard' : 'contacts.addCard')}
          onPress={() => setPicking(true)}
        />
      )}
      {fileId && <Button kind="plain" label={t('contacts.removeCard')} onPress={() => onChange(null)} />}
      {picking && <AttachSheet imagesOnly onPick={(file) => onChange(file.id)} onClose={() => setPicking(false)} />}
    </>
  );
}
