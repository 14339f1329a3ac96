import { countCharacters, DRAFT_LENGTH } from '@inro/rules/chat.js';
import { limits } from '@inro/rules/limits.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { completeMention, mentionBeingTyped } from '../../../chat/richText.js';
import { DiscardGuard } from '../../../components/DiscardGuard.js';
import { IconButton } from '../../../components/IconButton.js';
import { Input } from '../../../components/Input.js';
import { Text } from '../../../components/Text.js';
import { useToastsAbove } from '../../../components/Toast.js';
import { AttachSheet } from '../../../files/AttachSheet.js';
import { useCanAttach } from '../../../files/useCanAttach.js';
import { useOnline } from '../../../session/context.js';
import { makeStyles } from '../../../theme/index.js';
import { FileCard } from './Attachment.js';
import { MentionSuggestions } from './MentionSuggestions.js';
import { Quote } from './Quote.js';
import { useCorrection, useNewMessage } from './useComposer.js';

const COUNTED_FROM = 0.9 * limits.messageCharacters;

function Counter({ text }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = countCharacters(text.trim());
  const left = limits.messageCharacters - count;
  if (count < COUNTED_FROM) return null;
  return (
    <Text aria-live="polite" variant="meta" bold tone={left < 0 ? 'error' : 'secondary'} style={styles.counter}>
      {t(left < 0 ? 'chat.charactersOver' : 'chat.charactersLeft', { count: Math.abs(left) })}
    </Text>
  );
}

/** What goes with the text, above it, with a way to drop it. */
function Extra({ dropLabel, onDrop, children }) {
  const styles = useStyles();
  return (
    <View style={styles.extra}>
      <View style={styles.fill}>{children}</View>
      <IconButton icon="close" tone="secondary" label={dropLabel} onPress={onDrop} />
    </View>
  );
}

/** Only the button sends. Enter makes a new line, or confirms a word in a Japanese input method. */
export function Composer({ room, original, edited, onSent, onIntentEnd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const canAttach = useCanAttach() && !edited;
  const { bottom } = useSafeAreaInsets();
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const input = useRef(null);
  const [attaching, setAttaching] = useState(false);
  useToastsAbove();

  function onDone() {
    onIntentEnd();
    onSent();
  }
  const fresh = useNewMessage({ room, original, onDone });
  const correction = useCorrection({ message: edited, onDone: onIntentEnd });
  const { text, change, submit, isReady } = correction ?? fresh;
  const mention = mentionBeingTyped(text);

  const subjectId = (original ?? edited)?.id;
  useEffect(() => {
    // After the menu has closed, or it would take the focus back.
    const frame = subjectId && requestAnimationFrame(() => input.current.focus());
    return () => cancelAnimationFrame(frame);
  }, [subjectId]);

  function mentionPerson(displayName) {
    change(completeMention(text, displayName));
    input.current.focus();
  }

  return (
    <View style={[styles.composer, { marginBottom: isKeyboardUp ? 0 : bottom }]}>
      {mention !== undefined && <MentionSuggestions roomId={room.id} q={mention} onChoose={mentionPerson} />}
      {edited && (
        <Extra dropLabel={t('chat.cancelEdit')} onDrop={correction.cancel}>
          <Quote title={t('chat.editing')} message={edited} />
        </Extra>
      )}
      {original && (
        <Extra dropLabel={t('chat.cancelReply')} onDrop={onIntentEnd}>
          <Quote title={t('chat.replyingTo', { name: original.senderName })} message={original} />
        </Extra>
      )}
      {fresh.file && !edited && (
        <Extra dropLabel={t('common.remove', { name: fresh.file.name })} onDrop={() => fresh.setFile(null)}>
          <FileCard file={fresh.file} />
        </Extra>
      )}
      <Counter text={text} />
      <View style={styles.line}>
        {canAttach && (
          <IconButton icon="paperclip" label={t('chat.attach')} disabled={!online} onPress={() => setAttaching(true)} />
        )}
        <Input
          ref={input}
          multiline
          maxLength={DRAFT_LENGTH}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={change}
          style={styles.input}
        />
        <IconButton
          icon={edited ? 'check' : 'send'}
          tone="onFill"
          label={t(edited ? 'common.save' : 'chat.send')}
          disabled={!online || !isReady}
          onPress={submit}
          style={styles.send}
        />
      </View>
      {attaching && <AttachSheet onPick={fresh.setFile} onClose={() => setAttaching(false)} />}
      <DiscardGuard unsaved={Boolean(correction?.isChanged) || (!online && fresh.text.trim() !== room.draft.trim())} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  composer: { gap: 4, paddingVertical: 8 },
  fill: { flex: 1 },
  extra: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.gutter, paddingRight: 8 },
  counter: { alignSelf: 'flex-end', marginHorizontal: space.sheet },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingHorizontal: 8 },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: 3 * size.touch,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  send: { borderRadius: radius.round, backgroundColor: colors.primary },
}));
