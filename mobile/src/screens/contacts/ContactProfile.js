import { enabledConnectors } from '@inro/rules/connectors.js';
import { formatPhone } from '@inro/rules/phones.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDial } from '../../calls/useDial.js';
import { Card, SectionTitle } from '../../components/Card.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { ProfileHeader, RoundAction } from '../../components/ProfileHeader.js';
import { FactRow } from '../../components/Row.js';
import { usePolicy, useSession } from '../../session/context.js';
import { BusinessCard, useContactPicture } from './BusinessCard.js';

const PHONE_ICONS = { mobile: 'cellphone', fax: 'fax' };

const compose = (to) => router.push({ pathname: '/mail/compose', params: { to } });

export function ContactProfile({ contact }) {
  const { t } = useTranslation();
  const dial = useDial();
  const region = useSession((state) => state.tenant?.region);
  const hasMail = enabledConnectors(usePolicy(), 'mail').length > 0;
  const photo = useContactPicture(contact.photoRef, contact.version);
  const [choice, setChoice] = useState(null);

  const numbers = contact.numbers.map(({ number, kind }) => ({
    icon: PHONE_ICONS[kind] ?? 'phone-outline',
    label: t(`contacts.kinds.${kind}`),
    text: formatPhone(number, region),
    onPress: kind === 'fax' ? undefined : () => dial(number),
  }));
  const emails = contact.emails.map((text) => ({
    icon: 'email-outline',
    label: t('contacts.email'),
    text,
    onPress: hasMail ? () => compose(text) : undefined,
  }));
  const facts = [
    ...numbers,
    ...emails,
    ...contact.addresses.map((text) => ({ icon: 'map-marker-outline', label: t('contacts.address'), text })),
    { icon: 'text', label: t('contacts.notes'), text: contact.notes },
  ].filter(({ text }) => text);

  /** Goes straight to the only number or address, and asks where there are several. */
  function action(icon, title, candidates) {
    const ways = candidates.filter(({ onPress }) => onPress);
    const choices = ways.map(({ icon, label, text }, value) => ({ value, icon, label: text, hint: label }));
    const ask = () => setChoice({ title, choices, onChoose: (position) => ways[position].onPress() });
    return (
      <RoundAction
        icon={icon}
        label={title}
        disabled={ways.length === 0}
        onPress={ways.length > 1 ? ask : ways[0]?.onPress}
      />
    );
  }

  return (
    <>
      <ProfileHeader
        name={contact.name || t('contacts.unnamed')}
        picture={photo.data}
        lines={[contact.reading, contact.title, [contact.company, contact.department].filter(Boolean).join(' · ')]}
      >
        {action('phone-outline', t('contacts.call'), numbers)}
        {hasMail && action('email-outline', t('common.places.mail'), emails)}
      </ProfileHeader>
      {facts.length > 0 && (
        <Card>
          {facts.map(({ text, ...fact }, position) => (
            <FactRow key={position} {...fact}>
              {text}
            </FactRow>
          ))}
        </Card>
      )}
      {contact.cardImageRef && (
        <>
          <SectionTitle>{t('contacts.businessCard')}</SectionTitle>
          <BusinessCard fileId={contact.cardImageRef} version={contact.version} />
        </>
      )}
      {choice && <ChoiceSheet {...choice} onClose={() => setChoice(null)} />}
    </>
  );
}
