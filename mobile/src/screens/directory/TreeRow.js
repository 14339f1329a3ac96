import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { PersonRow } from '../../directory/PersonRow.js';
import { UnitSquare } from '../../directory/UnitSquare.js';
import { space } from '../../theme/tokens.js';

const STEP = 18;
// Deeper levels keep this indent, so that names still have room; the squares' colours tell them apart.
const MOST_STEPS = 4;
const TO_PARENTS_SQUARE = 30;

const indentOf = (depth) => space.card + STEP * Math.min(depth, MOST_STEPS);

export function TreeRow({ row }) {
  const { t } = useTranslation();
  const { kind, depth, onPress } = row;
  if (kind === 'unit') {
    return (
      <Row
        label={t('directory.unitWithCount', { name: row.name, count: row.headCount })}
        aria-expanded={row.isOpen}
        leading={
          <>
            <Icon name={row.isOpen ? 'chevron-down' : 'chevron-right'} tone="secondary" />
            <UnitSquare depth={depth} />
          </>
        }
        title={row.name}
        value={row.headCount.toLocaleString()}
        onPress={onPress}
        style={{ paddingLeft: indentOf(depth) }}
      />
    );
  }

  const style = { paddingLeft: indentOf(depth - 1) + TO_PARENTS_SQUARE };
  if (kind === 'person') return <PersonRow person={row} style={style} />;
  if (kind === 'more') return <Row title={t('directory.showMore')} tone="accent" onPress={onPress} style={style} />;
  if (kind === 'failed') {
    return (
      <Row
        title={t('common.retry')}
        subtitle={t('common.couldNotLoad')}
        tone="accent"
        onPress={onPress}
        style={style}
      />
    );
  }
  return <Row leading={<ActivityIndicator aria-hidden size={20} />} subtitle={t('common.loading')} style={style} />;
}
