import { enabledConnectors } from '@inro/rules/connectors.js';
import { formatPhone } from '@inro/rules/phones.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPerson } from '../../api/directory.js';
import { useApiQuery } from '../../api/hooks.js';
import { useDial } from '../../calls/useDial.js';
import { useOpenDirectChat } from '../../chat/useOpenDirectChat.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { ProfileHeader, RoundAction } from '../../components/ProfileHeader.js';
import { QueryView } from '../../components/QueryView.js';
import { FactRow } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { usePolicy, useSession, useUser } from '../../session/context.js';

function Facts({ facts }) {
  const known = facts.filter((fact) => fact.text);
  if (known.length === 0) return null;
  return (
    <Card>
      {known.map(({ text, ...fact }) => (
        <FactRow key={fact.label + text} {...fact}>
          {text}
        </FactRow>
      ))}
    </Card>
  );
}

function usePhoneFacts({ phones, mobiles }) {
  const { t } = useTranslation();
  const region = useSession((state) => state.tenant?.region);
  const dial = useDial();
  return phones.map((number) => ({
    icon: mobiles.includes(number) ? 'cellphone' : 'phone-outline',
    label: t(mobiles.includes(number) ? 'directory.mobile' : 'directory.phone'),
    text: formatPhone(number, region),
    onPress: () => dial(number),
  }));
}

function Profile({ person }) {
  const { t } = useTranslation();
  const policy = usePolicy();
  const user = useUser();
  const openDirectChat = useOpenDirectChat();
  const phones = usePhoneFacts(person);
  const [isChoosingNumber, setChoosingNumber] = useState(false);

  const hasMail = enabledConnectors(policy, 'mail').length > 0;
  const writeMail = () => router.push({ pathname: '/mail/compose', params: { to: person.email } });
  const call = phones.length > 1 ? () => setChoosingNumber(true) : phones[0]?.onPress;

  return (
    <ScrollBody>
      {person.status === 'left' && <Banner icon="account-off-outline" message={t('directory.hasLeft')} />}
      <ProfileHeader
        name={person.name}
        lines={[person.reading, [person.title, person.unit].filter(Boolean).join(' · ')]}
      >
        <RoundAction icon="phone-outline" label={t('directory.call')} disabled={!call} onPress={call} />
        {policy.features.chat && (
          <RoundAction
            icon="chat-outline"
            label={t('common.places.chat')}
            disabled={!person.userId || person.userId === user.id}
            onPress={() => openDirectChat(person.userId)}
          />
        )}
        {hasMail && (
          <RoundAction
            icon="email-outline"
            label={t('common.places.mail')}
            disabled={!person.email}
            onPress={writeMail}
          />
        )}
      </ProfileHeader>
      <Facts
        facts={[
          ...phones,
          { icon: 'deskphone', label: t('directory.extension'), text: person.extension },
          {
            icon: 'email-outline',
            label: t('directory.email'),
            text: person.email,
            onPress: hasMail ? writeMail : undefined,
          },
          {
            icon: 'chat-outline',
            label: t('common.places.chat'),
            text: policy.features.chat && !person.userId && t('directory.noAccount'),
          },
        ]}
      />
      <Facts
        facts={[
          { icon: 'sitemap-outline', label: t('directory.unit'), text: person.unitPath.join(' › ') },
          { icon: 'domain', label: t('directory.company'), text: person.company },
        ]}
      />
      {isChoosingNumber && (
        <Sheet title={t('directory.callName', { name: person.name })} onClose={() => setChoosingNumber(false)}>
          {phones.map(({ icon, label, text, onPress }) => (
            <SheetAction
              key={text}
              icon={icon}
              label={text}
              hint={label}
              onPress={() => {
                setChoosingNumber(false);
                onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </ScrollBody>
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams();
  const query = useApiQuery(['directory', 'person'], fetchPerson, personId);
  return (
    <Screen header={<Header title={t('common.places.directory')} />}>
      <QueryView query={query}>{(person) => <Profile person={person} />}</QueryView>
    </Screen>
  );
}
