import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitBody } from '../../../chat/richText.js';
import { useOpenLink } from '../../../browser/useOpenLink.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { ReactionChips } from './Reactions.js';

const MARKS = {
  sending: { name: 'clock-outline', tone: 'secondary' },
  failed: { name: 'alert-circle', tone: 'error' },
  sent: { name: 'check', tone: 'secondary' },
  read: { name: 'check-all', tone: 'accent' },
};
const FIGURE_SPACE = '\u2007';

/** Blank text about as wide as the stamp, which keeps the end of the last line free for it. */
const roomFor = (stamp, hasMark) =>
  ` ${FIGURE_SPACE.repeat(stamp.replace(/[^ -~]/g, '00').length + (hasMark ? 3 : 0))}`;

function Link({ link, text, onHold }) {
  const openLink = useOpenLink();
  return (
    <Text role="link" tone="accent" onPress={() => openLink(link)} onLongPress={onHold} style={styles.link}>
      {text}
    </Text>
  );
}

function RichText({ body, onHold }) {
  return useMemo(() => splitBody(body), [body]).map((piece, index) => {
    if (piece.link) return <Link key={index} {...piece} onHold={onHold} />;
    if (!piece.isMention) return piece.text;
    return (
      <Text key={index} tone="accent" bold>
        {piece.text}
      </Text>
    );
  });
}

/** A message's words, its reactions, and the stamp with its time. */
export function MessageBody({ message, status, onHold }) {
  const { t } = useTranslation();
  const time = useFormat().time(message.createdAt);
  const { body, deleted, reactions } = message;
  const stamp = message.editedAt ? `${t('chat.edited')} ${time}` : time;
  const mark = !deleted && MARKS[status];
  const hasWords = body !== message.file?.name;
  const isStampInline = hasWords && !reactions;
  // A screen reader cannot long-press the bubble as a whole, since its links and buttons must stay reachable.
  const actions = !deleted && {
    accessibilityActions: [{ name: 'menu', label: t('chat.messageActions') }],
    onAccessibilityAction: onHold,
  };

  return (
    <View>
      {hasWords && (
        <Text tone={deleted ? 'secondary' : 'text'} style={deleted && styles.deleted} {...actions}>
          {deleted ? t('chat.deletedMessage') : <RichText body={body} onHold={onHold} />}
          {isStampInline && <Text variant="meta">{roomFor(stamp, mark)}</Text>}
        </Text>
      )}
      <View style={[styles.foot, isStampInline && styles.onLastLine]}>
        {reactions && <ReactionChips message={message} />}
        <View accessible style={styles.stamp} {...actions}>
          <Text variant="meta" tone="secondary" numberOfLines={1}>
            {stamp}
          </Text>
          {mark && (
            <View role="img" aria-label={t(`chat.status.${status}`)}>
              <Icon size={15} {...mark} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  deleted: { fontStyle: 'italic' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  onLastLine: { position: 'absolute', right: 0, bottom: -1, flexWrap: 'nowrap' },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
});
