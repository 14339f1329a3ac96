import { parseUrl } from '@inro/rules/hosts.js';
import { useTranslation } from 'react-i18next';
import { ancestorsOf, treeOf } from '../../browser/tabs.js';
import { useTabs } from '../../browser/useTabs.js';
import { Card } from '../../components/Card.js';
import { RemovableRow } from './RemovableRow.js';
import { titleOf } from './titles.js';

/** Every open tab, with pop-ups under their parents. */
export function TabList({ onSelected }) {
  const { t } = useTranslation();
  const { tabs, activeId, select, close } = useTabs();
  return (
    <Card>
      {treeOf(tabs).map((tab) => {
        const [parent] = ancestorsOf(tabs, tab);
        return (
          <RemovableRow
            key={tab.id}
            icon={parent ? 'subdirectory-arrow-right' : 'web'}
            depth={tab.depth}
            selected={tab.id === activeId}
            title={titleOf(t, tab)}
            subtitle={parent ? t('browser.popUpOf', { name: titleOf(t, parent) }) : parseUrl(tab.address)?.hostname}
            onPress={() => {
              select(tab.id);
              onSelected?.();
            }}
            removeLabel={t('browser.closeNamed', { name: titleOf(t, tab) })}
            onRemove={() => close(tab.id)}
          />
        );
      })}
    </Card>
  );
}
