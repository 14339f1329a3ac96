import { useTranslation } from 'react-i18next';
import { Sheet, SheetAction } from './Sheet.js';

/** Asks before something that cannot be undone. `action` names it. */
export function ConfirmSheet({ action, icon = 'trash-can-outline', onConfirm, ...sheet }) {
  const { t } = useTranslation();
  function confirm() {
    sheet.onClose();
    onConfirm();
  }
  return (
    <Sheet {...sheet}>
      <SheetAction icon="close" label={t('common.cancel')} onPress={sheet.onClose} />
      <SheetAction destructive icon={icon} label={action} onPress={confirm} />
    </Sheet>
  );
}
