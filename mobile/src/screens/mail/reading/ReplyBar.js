import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { useBottomClearance } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useToastsAbove } from '../../../components/Toast.js';
import { Touchable } from '../../../components/Touchable.js';
import { useOnline, useUser } from '../../../session/context.js';
import { makeStyles } from '../../../theme/index.js';

const ICONS = { reply: 'reply-outline', replyAll: 'reply-all-outline', forward: 'arrow-right-top' };

export function ReplyBar({ mail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const paddingBottom = useBottomClearance();
  useToastsAbove();
  const { email } = useUser();
  const reachedOthers = [...mail.to, ...mail.cc].some((address) => address.toLowerCase() !== email);
  const modes = Object.keys(ICONS).filter((mode) => mode !== 'replyAll' || reachedOthers);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {modes.map((mode) => {
        const tone = mode === 'reply' ? 'onFill' : 'accent';
        return (
          <Touchable
            key={mode}
            disabled={!online}
            onPress={() => router.push(`/mail/compose?mode=${mode}&id=${mail.id}`)}
            style={[styles.button, mode === 'reply' && styles.main]}
          >
            <Icon name={ICONS[mode]} size={18} tone={tone} />
            <Text variant="caption" bold tone={tone}>
              {t(`mail.modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 8, paddingHorizontal: space.gutter },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: size.control,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.selected,
  },
  main: { backgroundColor: colors.primary },
}));
