import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { fetchPerson } from '../../api/directory.js';
import { useApiQuery } from '../../api/hooks.js';
import { shortName } from '../../chat/wording.js';
import { Avatar } from '../../components/Avatar.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { usePolicy, useSession, useUser } from '../../session/context.js';
import { useNow } from '../../session/useNow.js';

function partOfDay(hour) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const { displayName, directoryPersonId } = useUser();
  const company = useSession((state) => state.tenant?.name);
  const enabled = usePolicy().features.directory && directoryPersonId !== null;
  const person = useApiQuery(['directory', 'person'], fetchPerson, directoryPersonId, { enabled }).data;
  const hour = new Date(useNow()).getHours();
  return (
    <Header
      large
      leading={<Avatar name={displayName} size={42} />}
      title={t(`home.greeting.${partOfDay(hour)}`, { name: shortName(displayName) })}
      subtitle={[company, person?.unit].filter(Boolean).join(' · ')}
    >
      <IconButton icon="magnify" label={t('common.search')} onPress={() => router.push('/search')} />
    </Header>
  );
}
