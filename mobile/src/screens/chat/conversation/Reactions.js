import { REACTIONS } from '@inro/rules/chat.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChat, useReportFailure } from '../../../chat/useChat.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useOnline, useUser } from '../../../session/context.js';
import { makeStyles } from '../../../theme/index.js';

const ICONS = {
  like: 'thumb-up',
  love: 'heart',
  done: 'check-bold',
  looking: 'eye',
  smile: 'emoticon',
  thanks: 'hands-pray',
};

/** Each reaction's `count` on a message, whether it `isOwn`, and the props of a control that toggles it. */
function useReactions(message, onToggle) {
  const chat = useChat();
  const user = useUser();
  const online = useOnline();
  const report = useReportFailure();
  return REACTIONS.map((name) => {
    const userIds = message.reactions?.[name] ?? [];
    const isOwn = userIds.includes(user.id);
    function onPress() {
      onToggle?.();
      chat.react(message.id, name, !isOwn).catch(report);
    }
    return {
      name,
      count: userIds.length,
      isOwn,
      toggle: { role: 'checkbox', 'aria-checked': isOwn, disabled: !online, onPress },
    };
  });
}

export function ReactionChips({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const given = useReactions(message).filter(({ count }) => count > 0);
  return given.map(({ name, count, isOwn, toggle }) => (
    <Touchable key={name} label={`${t(`chat.reactions.${name}`)} ${count}`} {...toggle} style={styles.chipTarget}>
      <View style={[styles.chip, isOwn && styles.own]}>
        <Icon name={ICONS[name]} size={14} tone={isOwn ? 'onFill' : 'accent'} />
        <Text variant="meta" bold tone={isOwn ? 'onFill' : 'accent'}>
          {count}
        </Text>
      </View>
    </Touchable>
  ));
}

export function ReactionPicker({ message, onPicked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {useReactions(message, onPicked).map(({ name, isOwn, toggle }) => (
        <Touchable
          key={name}
          label={t(`chat.reactions.${name}`)}
          {...toggle}
          style={[styles.choice, isOwn && styles.own]}
        >
          <Icon name={ICONS[name]} size={22} tone={isOwn ? 'onFill' : 'accent'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  // The target is as tall as a thumb needs, while the chip takes up less of the bubble.
  chipTarget: { minHeight: size.touch, justifyContent: 'center', marginTop: -6, marginBottom: -9 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: size.touch,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  picker: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 12, marginBottom: 6 },
  choice: { padding: 12, borderRadius: radius.round, backgroundColor: colors.inset },
  own: { backgroundColor: colors.primary },
}));
