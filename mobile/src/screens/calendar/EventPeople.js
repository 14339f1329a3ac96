import { responses } from '@inro/rules/calendar.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Card, SectionTitle } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

const MARKS = {
  accepted: { name: 'check-circle-outline', tone: 'success' },
  tentative: { name: 'help-circle-outline', tone: 'warning' },
  declined: { name: 'close-circle-outline', tone: 'error' },
  pending: { name: 'clock-outline', tone: 'secondary' },
};

const nameOf = ({ name, email }) => name || email;

export function Invitation({ event, disabled, onRespond }) {
  const { t } = useTranslation();
  return (
    <Card padded>
      <Text bold>{t('calendar.invitedBy', { name: nameOf(event.organizer) })}</Text>
      <View role="radiogroup" style={styles.answers}>
        {responses.map((response) => (
          <Button
            key={response}
            role="radio"
            aria-checked={response === event.response}
            kind={response === event.response ? 'filled' : 'tonal'}
            label={t(`calendar.answers.${response}`)}
            disabled={disabled}
            onPress={() => onRespond(response)}
            style={styles.answer}
          />
        ))}
      </View>
    </Card>
  );
}

export function Attendees({ event: { organizer, guests } }) {
  const { t } = useTranslation();
  if (guests.length === 0) return null;
  const row = (person, subtitle, mark) => (
    <Row
      key={`${person.email} ${person.name}`}
      leading={<Avatar name={nameOf(person)} size={38} />}
      title={nameOf(person)}
      subtitle={subtitle}
      trailing={mark && <Icon {...mark} />}
    />
  );
  return (
    <>
      <SectionTitle>{t('calendar.attendees')}</SectionTitle>
      <Card>
        {organizer && row(organizer, t('calendar.organiser'))}
        {guests
          .filter(({ email }) => email !== organizer?.email)
          .map((guest) => row(guest, t(`calendar.responses.${guest.response}`), MARKS[guest.response]))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  answer: { flexGrow: 1, paddingHorizontal: 10 },
});
