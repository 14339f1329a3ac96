import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { Icon } from '../components/Icon.js';
import { Row } from '../components/Row.js';
import { usePolicy } from '../session/context.js';
import { RoleSheet, UnitSheet } from './FilterSheets.js';
import { isEveryone, useDirectoryFilter } from './useDirectoryFilter.js';

const PRESETS = { company: null, everyone: {} };
const LEADS_ON = {
  role: 'button',
  'aria-checked': undefined,
  trailing: <Icon name="chevron-right" tone="secondary" />,
};

function FilterRow() {
  const { t } = useTranslation();
  const current = useDirectoryFilter();
  const { filter, unit, company, isOverridden, setFilter } = current;
  const [sheet, setSheet] = useState(null);
  const sheetProps = { filter, onChange: setFilter, onClose: () => setSheet(null) };
  const describe = (named) =>
    isEveryone(named.filter)
      ? t('directory.everyone')
      : [named.unit?.name, named.filter.role].filter(Boolean).join(' · ');

  return (
    <>
      <Row
        icon="filter-outline"
        tint="violet"
        title={t('directory.defaultFilter')}
        value={describe(current)}
        chevron
        onPress={() => setSheet('choices')}
      />
      {sheet === 'choices' && (
        <ChoiceSheet
          title={t('directory.defaultFilter')}
          hint={t('directory.defaultFilterHint')}
          value={isOverridden ? isEveryone(filter) && 'everyone' : 'company'}
          choices={[
            { value: 'company', icon: 'domain', label: t('directory.companyDefault'), hint: describe(company) },
            { value: 'everyone', icon: 'account-multiple-outline', label: t('directory.everyone') },
            {
              value: 'unit',
              icon: 'sitemap-outline',
              label: t('directory.units.choose'),
              hint: unit?.name,
              ...LEADS_ON,
            },
            {
              value: 'role',
              icon: 'badge-account-outline',
              label: t('directory.roles.choose'),
              hint: filter.role,
              ...LEADS_ON,
            },
          ]}
          onChoose={(choice) => (choice in PRESETS ? setFilter(PRESETS[choice]) : setSheet(choice))}
          onClose={sheetProps.onClose}
        />
      )}
      {sheet === 'unit' && <UnitSheet {...sheetProps} />}
      {sheet === 'role' && <RoleSheet {...sheetProps} />}
    </>
  );
}

/** The row of Settings that sets which people the directory opens on. */
export const DefaultFilterRow = () => (usePolicy().features.directory ? <FilterRow /> : null);
