import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { RoleSheet, UnitSheet } from '../../directory/FilterSheets.js';
import { isEveryone, useDirectoryFilter } from '../../directory/useDirectoryFilter.js';
import { useUser } from '../../session/context.js';

export function FilterChips({ status, onStatus }) {
  const { t } = useTranslation();
  const { filter, unit, company, isOverridden, setFilter } = useDirectoryFilter();
  const isAdmin = useUser().role === 'admin';
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <>
      <ChipRow>
        {unit ? (
          <Chip removable label={unit.name} onPress={() => setFilter({ role: filter.role })} />
        ) : (
          <Chip opens label={t('directory.unit')} onPress={() => setSheet('unit')} />
        )}
        {filter.role ? (
          <Chip removable label={filter.role} onPress={() => setFilter({ unitId: filter.unitId })} />
        ) : (
          <Chip opens label={t('directory.role')} onPress={() => setSheet('role')} />
        )}
        <Chip
          opens
          selected={status === 'left'}
          label={t('directory.statusIs', { status: t(`directory.statuses.${status}`) })}
          onPress={() => setSheet('status')}
        />
        {isOverridden && !isEveryone(company.filter) && (
          <Chip icon="restore" label={t('directory.companyDefault')} onPress={() => setFilter(null)} />
        )}
      </ChipRow>
      {sheet === 'unit' && <UnitSheet filter={filter} onChange={setFilter} onClose={close} />}
      {sheet === 'role' && <RoleSheet filter={filter} status={status} onChange={setFilter} onClose={close} />}
      {sheet === 'status' && (
        <ChoiceSheet
          title={t('directory.status')}
          hint={isAdmin ? undefined : t('directory.leaversForAdmins')}
          value={status}
          choices={[
            { value: 'active', icon: 'account-check-outline', label: t('directory.statuses.active') },
            { value: 'left', icon: 'account-off-outline', label: t('directory.statuses.left'), disabled: !isAdmin },
          ]}
          onChoose={onStatus}
          onClose={close}
        />
      )}
    </>
  );
}
