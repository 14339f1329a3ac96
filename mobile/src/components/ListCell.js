import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList's `CellRendererComponent`. Without it, the list throws when a removed row's measurement arrives late. */
export function ListCell({ index: _index, onLayout, ...props }) {
  const report = useRef(null);
  useImperativeHandle(report, () => onLayout);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
