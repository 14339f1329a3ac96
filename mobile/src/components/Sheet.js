import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../session/Cover.js';
import { makeStyles } from '../theme/index.js';
import { motion, size } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { FloatingBarContext } from './Screen.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const RISE = SlideInDown.duration(motion.expand).easing(Easing.bezier(0, 0, 0.58, 1));

/** Shown for as long as it is rendered. Its content scrolls, unless `tall` leaves the height to a list. */
export function Sheet({ title, label = title, hint, tall, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + size.header }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <Animated.View entering={RISE} style={[styles.sheet, tall && styles.tall]}>
          <View style={styles.handle} />
          {title && (
            <View style={styles.heading}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              {hint && (
                <Text variant="caption" tone="secondary">
                  {hint}
                </Text>
              )}
            </View>
          )}
          {tall ? (
            <FloatingBarContext value={0}>{children}</FloatingBarContext>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={{ marginBottom: bottom }}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <Cover />
    </Modal>
  );
}

export function SheetAction({ icon, leading, label, hint, destructive, trailing, ...props }) {
  const styles = useStyles();
  const tone = destructive ? 'error' : 'text';
  return (
    <Touchable {...props} style={styles.action}>
      {icon ? <Icon name={icon} size={24} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  tall: { flex: 1, backgroundColor: colors.page },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 8,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  heading: { gap: 2, paddingHorizontal: space.sheet, paddingBottom: 10 },
  content: { paddingHorizontal: space.sheet, paddingBottom: space.sheet },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: size.row,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  words: { flex: 1 },
}));
