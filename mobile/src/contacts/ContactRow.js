import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar.js';
import { Icon } from '../components/Icon.js';
import { Row } from '../components/Row.js';

export function ContactRow({ contact: { id, name, company, title, cardImageRef } }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name || t('contacts.unnamed')}
      subtitle={[company !== name && company, title].filter(Boolean).join(' · ')}
      trailing={cardImageRef && <Icon name="card-account-details-outline" size={20} tone="secondary" />}
      onPress={() => router.push(`/contacts/${id}`)}
    />
  );
}
