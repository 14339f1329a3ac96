import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar.js';
import { Icon } from '../components/Icon.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { useFormat } from '../i18n/useFormat.js';
import { makeStyles } from '../theme/index.js';
import { LabelChip, useLabelOf } from './LabelChip.js';

/** A mail in a list. One that `isOutgoing` shows its recipients in place of its sender. Other props go to the Row. */
export function MailRow({ mail, isOutgoing, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormat().recent(mail.sentAt);
  const label = useLabelOf(mail);
  const { unread, flagged, answered, hasAttachments } = mail;

  const person = isOutgoing
    ? mail.to.slice(0, 5).join(', ') || t('mail.noRecipient')
    : mail.fromName || mail.from || t('mail.noSender');
  const subject = mail.subject || t('mail.noSubject');

  return (
    <Row leading={<Avatar name={person} />} style={styles.row} {...props}>
      <View style={styles.line}>
        <Text numberOfLines={1} bold={unread} style={[styles.words, !unread && styles.read]}>
          {person}
        </Text>
        {answered && <Icon name="reply" size={16} tone="secondary" />}
        {hasAttachments && <Icon name="paperclip" size={16} tone="secondary" label={t('mail.filters.attachments')} />}
        {unread && <Icon name="circle" size={9} tone="accent" label={t('mail.filters.unread')} />}
        <Text variant="meta" bold={unread} tone={unread ? 'accent' : 'secondary'}>
          {time}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" numberOfLines={1} bold={unread} style={styles.words}>
          {subject}
        </Text>
        {flagged && <Icon name="flag" size={16} tone="error" label={t('mail.filters.flagged')} />}
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.words}>
          {mail.preview}
        </Text>
        {label && <LabelChip label={label} style={styles.label} />}
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { alignItems: 'flex-start', paddingVertical: space.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 21 },
  words: { flex: 1 },
  read: { fontWeight: '500' },
  label: { maxWidth: '55%' },
}));
