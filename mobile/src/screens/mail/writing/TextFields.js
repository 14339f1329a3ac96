import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../../components/Field.js';
import { Input } from '../../../components/Input.js';
import { Text } from '../../../components/Text.js';
import { makeStyles } from '../../../theme/index.js';

/** One line of the card at the top of Compose. */
export function FormLine({ name, error, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, error && styles.withError]}>
      <View style={styles.line}>
        <Text aria-hidden variant="caption" tone="secondary">
          {name}
        </Text>
        {children}
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}

export function SubjectField({ control, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'subject' });
  const name = t('mail.fields.subject');
  return (
    <FormLine name={name} error={fieldState.error && t('mail.tooLong')}>
      <Input aria-label={name} value={field.value} onChangeText={field.onChange} style={styles.subject} {...props} />
    </FormLine>
  );
}

export function BodyField({ control, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'body' });
  // Writing starts above the signature and the quoted mail. After that, the cursor is the writer's.
  const [selection, setSelection] = useState(props.autoFocus ? { start: 0, end: 0 } : undefined);
  return (
    <>
      <FieldError>{fieldState.error && t('mail.tooLong')}</FieldError>
      <Input
        multiline
        scrollEnabled={false}
        aria-label={t('mail.fields.body')}
        placeholder={t('mail.bodyPlaceholder')}
        value={field.value}
        onChangeText={field.onChange}
        selection={selection}
        onFocus={() => setSelection(undefined)}
        style={styles.body}
        {...props}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, type }) => ({
  field: { paddingHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.softBorder },
  withError: { paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  subject: { flex: 1, minHeight: size.control },
  body: {
    flexGrow: 1,
    minHeight: 200,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.softBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
