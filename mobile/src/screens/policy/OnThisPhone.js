import { notifyManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useDevice, useLocalPrefs, useSession, useWorkspace } from '../../session/context.js';

const KNOWN = { token: { icon: 'key-outline', tint: 'violet' }, localPrefs: { icon: 'tune', tint: 'steel' } };

async function readDisk({ keystore, prefsStorage }) {
  const names = await prefsStorage.getAllKeys();
  const values = await Promise.all([keystore.read(), ...names.map((name) => prefsStorage.getItem(name))]);
  return ['token', ...names]
    .map((name, position) => ({ name, bytes: new TextEncoder().encode(values[position] ?? '').length }))
    .filter(({ bytes }) => bytes > 0);
}

/** Read from the storage itself, so that anything unexpected would show. */
function useDiskContents() {
  const device = useDevice();
  const token = useSession((state) => state.token);
  const prefs = useLocalPrefs((state) => state);
  const [entries, setEntries] = useState([]);
  useEffect(() => void readDisk(device).then(setEntries), [device, token, prefs]);
  return entries;
}

function useLoadedCount() {
  const cache = useWorkspace().queryClient.getQueryCache();
  const subscribe = useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]);
  return useSyncExternalStore(subscribe, () => cache.getAll().filter(({ state }) => state.data !== undefined).length);
}

export function OnThisPhone({ policy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { platform } = useDevice();
  const entries = useDiskContents();
  const loaded = useLoadedCount();
  const describe = (name) =>
    KNOWN[name]
      ? { ...KNOWN[name], title: t(`policy.privacy.${name}`), subtitle: t(`policy.privacy.${name}Hint`) }
      : { icon: 'help', tint: 'rose', title: name };
  return (
    <>
      <SectionTitle>{t('policy.privacy.stored')}</SectionTitle>
      <Card>
        {entries.map(({ name, bytes }) => (
          <Row key={name} {...describe(name)} value={format.bytes(bytes)} />
        ))}
        {platform === 'android' && policy.features.browser && (
          <Row
            icon="web"
            tint="blue"
            title={t('policy.privacy.siteData')}
            subtitle={t('policy.privacy.siteDataHint')}
          />
        )}
      </Card>
      <SectionTitle>{t('policy.privacy.inMemory')}</SectionTitle>
      <Card>
        <Row
          icon="memory"
          tint="teal"
          title={t('policy.privacy.loaded', { count: loaded })}
          subtitle={t('policy.privacy.loadedHint', { count: policy.sessionIdleMinutes })}
        />
        <Row
          icon="content-copy"
          tint="blue"
          title={t('policy.fields.copyPasteAllowed')}
          subtitle={t(`policy.rules.copyPasteAllowed.${policy.copyPasteAllowed}`)}
        />
      </Card>
    </>
  );
}
