import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Screen, ScrollBody } from '../components/Screen.js';
import { StateMessage } from '../components/StateMessage.js';
import { useSession } from '../session/context.js';
import { goToPlace, places } from './places.js';

function OfferedOnly({ route, children }) {
  const { t } = useTranslation();
  const place = places.find(({ name }) => name === route.name.split('/')[0]);
  const isWithdrawn = useSession(({ policy }) => Boolean(place && policy && !place.isOffered(policy)));
  if (!isWithdrawn) return children;
  return (
    <Screen>
      <ScrollBody>
        <StateMessage
          icon={place.icon}
          title={t('shell.withdrawn', { name: t(`common.places.${place.name}`) })}
          hint={t('errors.feature_disabled')}
        >
          <Button label={t('common.goHome')} onPress={() => goToPlace('/')} />
        </StateMessage>
      </ScrollBody>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a place, and every screen under its path, shows only while the policy offers it. */
export const offeredOnly = (props) => <OfferedOnly {...props} />;
