import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useApiList, useApiMutation } from '../../api/hooks.js';
import { listDevices, revokeDevice } from '../../api/users.js';
import { Banner } from '../../components/Banner.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryList } from '../../components/QueryList.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/Toast.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useOnline } from '../../session/context.js';

const nameOf = (t, device) => device.name ?? t('settings.devices.unnamed');

function DeviceRow({ device, onSignOut }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const name = nameOf(t, device);
  const label = t('settings.devices.signOut', { name });
  return (
    <Row
      icon={device.platform ? 'cellphone' : 'laptop'}
      tint={device.current ? 'blue' : 'steel'}
      title={name}
      trailing={
        !device.current && (
          <IconButton icon="logout" tone="error" label={label} disabled={!online} onPress={onSignOut} />
        )
      }
    >
      <Text variant="caption" tone={device.current ? 'success' : 'secondary'}>
        {device.current
          ? t('settings.devices.current')
          : t('settings.devices.lastActive', { when: format.dateTime(device.lastActiveAt) })}
      </Text>
      <Text variant="meta" tone="secondary">
        {t('settings.devices.since', { date: format.shortDate(device.startedAt) })}
      </Text>
    </Row>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [leaving, setLeaving] = useState(null);
  const devices = useApiList(['devices'], listDevices, {}, { staleTime: 0 });
  const revoking = useApiMutation(revokeDevice, {
    invalidates: [['devices']],
    onSuccess: () => showToast({ icon: 'check', message: t('settings.devices.signedOut') }),
    onError: (error) => showToast({ message: describeError(t, error) }),
  });
  return (
    <Screen header={<Header title={t('settings.devices.title')} />}>
      <Banner inset kind="info" icon="cellphone-remove" message={t('settings.devices.hint')} />
      <QueryList
        query={devices}
        renderRow={(device) => <DeviceRow device={device} onSignOut={() => setLeaving(device)} />}
      />
      {leaving && (
        <ConfirmSheet
          title={t('settings.devices.signOut', { name: nameOf(t, leaving) })}
          hint={t('settings.devices.signOutHint')}
          icon="logout"
          action={t('common.signOut')}
          onConfirm={() => revoking.mutate(leaving.id)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
