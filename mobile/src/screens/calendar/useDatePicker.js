import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useDevice } from '../../session/context.js';
import { useTheme } from '../../theme/index.js';

function PickerSheet({ label, mode, value: initial, onChange, onClose }) {
  const { t } = useTranslation();
  const { Inline } = useDevice().datePicker;
  const { dark } = useTheme();
  const { locale } = useFormat();
  const [value, setValue] = useState(initial);
  function finish() {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <View style={styles.picker}>
        <Inline label={label} mode={mode} value={value} onChange={setValue} locale={locale.code} dark={dark} />
      </View>
      <Button label={t('common.done')} onPress={finish} />
    </Sheet>
  );
}

/** The phone's own picker: call `open({label, mode, value, onChange})`, and render `sheet`. */
export function useDatePicker() {
  const { openDialog } = useDevice().datePicker;
  const [request, setRequest] = useState(null);
  return {
    open(asked) {
      Keyboard.dismiss();
      (openDialog ?? setRequest)(asked);
    },
    sheet: request && <PickerSheet {...request} onClose={() => setRequest(null)} />,
  };
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', marginBottom: 16 } });
