import { Icon } from './Icon.js';
import { Sheet, SheetAction } from './Sheet.js';

/** Picks one of `choices`, each `{value, label, icon?, leading?, hint?}`, and closes. */
export function ChoiceSheet({ choices, value: current, onChoose, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {choices.map(({ value, ...choice }) => (
        <SheetAction
          key={String(value)}
          role="radio"
          aria-checked={value === current}
          trailing={value === current && <Icon name="check" tone="accent" />}
          onPress={() => {
            sheet.onClose();
            onChoose(value);
          }}
          {...choice}
        />
      ))}
    </Sheet>
  );
}
