import { pauseMinutes } from '@inro/rules/calls.js';
import { MINUTE } from '@inro/rules/limits.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { pauseBlocking } from '../api/calls.js';
import { describeError } from '../api/errors.js';
import { useApiMutation } from '../api/hooks.js';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { useToast } from '../components/Toast.js';
import { useFormat } from '../i18n/useFormat.js';
import { useOnline, usePolicy, useWorkspace } from '../session/context.js';
import { useNow } from '../session/useNow.js';
import { pauseQuery } from './callerMemory.js';

function usePause() {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const now = useNow();
  const query = pauseQuery(workspace);
  const until = Date.parse(useQuery(query).data?.pausedUntil);
  const change = useApiMutation(pauseBlocking, {
    onSuccess: (pause) => workspace.queryClient.setQueryData(query.queryKey, pause),
    onError: (error) => toast({ icon: 'alert-circle-outline', message: describeError(t, error) }),
  });
  // The clock ticks by the minute; rounding up never shows a pause that has ended.
  return { until: until > now + MINUTE ? until : null, change };
}

/** The switch, which only the policy moves, and the pause that the person may take from it. */
export function BlockingRows({ lacksPermission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const isOn = usePolicy().blockUnknownCalls;
  const { until, change } = usePause();
  const [isChoosing, setChoosing] = useState(false);
  const pauseRow = until
    ? {
        icon: 'play',
        title: t('calls.resume'),
        subtitle: t('calls.pausedUntil', { when: format.dateTime(until) }),
        onPress: () => change.mutate(0),
      }
    : {
        icon: 'pause',
        title: t('calls.pause'),
        subtitle: t('calls.pauseWhy'),
        chevron: true,
        onPress: () => setChoosing(true),
      };

  return (
    <>
      <Row
        icon="phone-cancel-outline"
        tint="rose"
        title={t('calls.blocking')}
        subtitle={t(isOn ? 'calls.blockingOn' : 'calls.blockingOff')}
        trailing={<Switch disabled value={isOn} aria-label={t('calls.blocking')} />}
      >
        {isOn && lacksPermission && (
          <Text variant="caption" tone="warning" bold>
            {t('calls.permissionNeeded')}
          </Text>
        )}
      </Row>
      {isOn && <Row tint="orange" disabled={!online || change.isPending} {...pauseRow} />}
      {isChoosing && (
        <ChoiceSheet
          title={t('calls.pause')}
          hint={t('calls.pauseHint')}
          choices={pauseMinutes.map((minutes) => ({
            value: minutes,
            icon: 'timer-outline',
            label: t(minutes < 60 ? 'calls.pauseMinutes' : 'calls.pauseHours', { minutes, hours: minutes / 60 }),
          }))}
          onChoose={change.mutate}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
