import { phoneKinds } from '@inro/rules/contacts.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { Field } from '../../components/Field.js';

/** The rows of a list field, which always end in a `blank` one to type in. Emptying a row removes its entry. */
function useRows(control, name, blank, isFilled) {
  const { field, fieldState } = useController({ control, name });
  const rows = field.value.every(isFilled) ? [...field.value, blank] : field.value;
  return {
    rows,
    isInvalid: (position) => Boolean(fieldState.error?.[position] ?? fieldState.error?.message),
    setRow: (position, changed) => field.onChange(rows.map((row, other) => (other === position ? changed : row))),
  };
}

const numbered = (label, position) => (position === 0 ? label : `${label} ${position + 1}`);

export function NumberFields({ control }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const { rows, isInvalid, setRow } = useRows(control, 'numbers', { number: '', kind: 'work' }, (row) => row.number);
  return (
    <>
      {rows.map(({ number, kind }, position) => (
        <View key={position} style={styles.row}>
          <Field
            label={numbered(t('contacts.phone'), position)}
            inputMode="tel"
            value={number}
            onChangeText={(typed) => setRow(position, { number: typed, kind })}
            error={isInvalid(position) && t('contacts.phoneInvalid')}
            style={styles.number}
          />
          <View style={styles.kind}>
            <Chip opens label={t(`contacts.kinds.${kind}`)} onPress={() => setAsking(position)} />
          </View>
        </View>
      ))}
      {asking !== null && (
        <ChoiceSheet
          title={t('contacts.kind')}
          choices={phoneKinds.map((value) => ({ value, label: t(`contacts.kinds.${value}`) }))}
          value={rows[asking].kind}
          onChoose={(kind) => setRow(asking, { ...rows[asking], kind })}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

export function EmailFields({ control }) {
  const { t } = useTranslation();
  const { rows, isInvalid, setRow } = useRows(control, 'emails', '', Boolean);
  return rows.map((address, position) => (
    <Field
      key={position}
      label={numbered(t('contacts.email'), position)}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      value={address}
      onChangeText={(typed) => setRow(position, typed)}
      error={isInvalid(position) && t('contacts.emailInvalid')}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  number: { flex: 1 },
  kind: { minWidth: 94, marginTop: 6, alignItems: 'flex-start' },
});
