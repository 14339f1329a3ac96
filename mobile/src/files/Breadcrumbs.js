import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { makeStyles } from '../theme/index.js';

/** `trail` runs from the top to the open folder, which stays in view. */
export function Breadcrumbs({ trail, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t('files.trail')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.trail}
    >
      {trail.slice(0, -1).map((folder) => (
        <Fragment key={folder.id ?? 'top'}>
          <Touchable onPress={() => onOpen(folder)} style={styles.step}>
            <Text variant="caption" bold tone="accent">
              {folder.name}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={16} tone="secondary" />
        </Fragment>
      ))}
      <Text variant="caption" bold tone="secondary" style={styles.current}>
        {trail.at(-1).name}
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ size }) => ({
  trail: { alignItems: 'center', minHeight: size.touch },
  step: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center', paddingHorizontal: 6 },
  current: { paddingHorizontal: 6 },
}));
