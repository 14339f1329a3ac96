import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useMailActions } from '../../mail/useMailActions.js';
import { useOnline } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';
import { LabelChip, useLabelOf } from './LabelChip.js';
import { Swipeable } from './Swipeable.js';

function useSwipes(mail, role) {
  const { t } = useTranslation();
  const actions = useMailActions();
  const archive = { icon: 'archive-outline', label: t('mail.archive'), tint: 'teal', run: () => actions.archive(mail) };
  const trash = { icon: 'trash-can-outline', label: t('common.delete'), tint: 'rose', run: () => actions.trash(mail) };
  if (!useOnline()) return {};
  return { start: !['archive', 'all', 'drafts'].includes(role) && archive, end: role !== 'trash' && trash };
}

/** `role` is that of the folder which the list shows. */
export function MailRow({ mail, role, onMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormat().recent(mail.sentAt);
  const label = useLabelOf(mail);
  const swipes = useSwipes(mail, role);
  const { unread, flagged, answered, hasAttachments } = mail;

  const isOutgoing = role === 'sent' || role === 'drafts';
  const person = isOutgoing
    ? mail.to.join(', ') || t('mail.noRecipient')
    : mail.fromName || mail.from || t('mail.noSender');
  const subject = mail.subject || t('mail.noSubject');
  const states = [unread && 'unread', flagged && 'flagged', hasAttachments && 'attachments'].filter(Boolean);
  const spoken = [
    person,
    subject,
    time,
    label?.name,
    ...states.map((state) => t(`mail.filters.${state}`)),
    mail.preview,
  ];
  const open = () => router.push(role === 'drafts' ? `/mail/compose?mode=draft&id=${mail.id}` : `/mail/${mail.id}`);

  return (
    <Swipeable key={mail.id} {...swipes}>
      {(isSwiping) => (
        <Row
          label={spoken.filter(Boolean).join(', ')}
          leading={<Avatar name={person} />}
          onPress={() => isSwiping || open()}
          onLongPress={() => isSwiping || onMenu(mail)}
          style={styles.row}
        >
          <View style={styles.line}>
            <Text numberOfLines={1} bold={unread} style={[styles.words, !unread && styles.read]}>
              {person}
            </Text>
            {answered && <Icon name="reply" size={16} tone="secondary" />}
            {hasAttachments && <Icon name="paperclip" size={16} tone="secondary" />}
            <Text variant="meta" bold={unread} tone={unread ? 'accent' : 'secondary'}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" numberOfLines={1} bold={unread} style={styles.words}>
              {subject}
            </Text>
            {flagged && <Icon name="flag" size={16} tone="error" />}
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.words}>
              {mail.preview}
            </Text>
            {label && <LabelChip label={label} style={styles.label} />}
          </View>
        </Row>
      )}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { alignItems: 'flex-start', paddingVertical: space.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 21 },
  words: { flex: 1 },
  read: { fontWeight: '500' },
  label: { maxWidth: '55%' },
}));
