import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchRoles, fetchUnits } from '../api/directory.js';
import { useApiList } from '../api/hooks.js';
import { QueryList } from '../components/QueryList.js';
import { Row } from '../components/Row.js';
import { SearchField, useSearch } from '../components/SearchField.js';
import { Sheet } from '../components/Sheet.js';
import { UnitSquare } from './UnitSquare.js';

function PickerSheet({ kind, fetchPage, input, rowProps, onPick, onClose }) {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const query = useApiList(['directory', kind], fetchPage, { ...input, q }, { placeholderData: keepPreviousData });

  function pick(item) {
    onClose();
    onPick(item);
  }

  return (
    <Sheet tall title={t(`directory.${kind}.choose`)} onClose={onClose}>
      <SearchField placeholder={t(`directory.${kind}.search`)} {...field} />
      <QueryList
        query={query}
        filtered={q !== ''}
        empty={{ icon: 'sitemap-outline', title: t(`directory.${kind}.none`), hint: t('directory.emptyHint') }}
        keyExtractor={(item) => item.id ?? item.name}
        renderRow={(item) => (
          <Row
            title={item.name}
            value={item.headCount.toLocaleString()}
            onPress={() => pick(item)}
            {...rowProps?.(item)}
          />
        )}
      />
    </Sheet>
  );
}

const unitRowProps = ({ path }) => ({
  leading: <UnitSquare depth={path.length - 1} />,
  subtitle: path.slice(0, -1).join(' › '),
});

export const UnitSheet = ({ filter, onChange, onClose }) => (
  <PickerSheet
    kind="units"
    fetchPage={fetchUnits}
    rowProps={unitRowProps}
    onPick={(unit) => onChange({ ...filter, unitId: unit.id })}
    onClose={onClose}
  />
);

export const RoleSheet = ({ filter, status, onChange, onClose }) => (
  <PickerSheet
    kind="roles"
    fetchPage={fetchRoles}
    input={{ unitId: filter.unitId, status }}
    onPick={(role) => onChange({ ...filter, role: role.name })}
    onClose={onClose}
  />
);
