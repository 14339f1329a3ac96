import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { useSession } from '../../session/context.js';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const status = useSession((state) => state.status);
  if (status !== 'active') return <Redirect href={status === 'held' ? '/blocked' : '/sign-in'} />;
  return (
    <Screen>
      <StateMessage icon="map-marker-question-outline" title={t('common.notFound')} hint={t('errors.not_found')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
