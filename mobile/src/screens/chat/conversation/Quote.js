import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gistOf } from '../../../chat/wording.js';
import { Text } from '../../../components/Text.js';
import { makeStyles } from '../../../theme/index.js';

export function Quote({ title, message, lines = 1, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.quote, style]}>
      {title && (
        <Text variant="caption" bold numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text variant="caption" tone={message.deleted ? 'secondary' : 'text'} numberOfLines={lines}>
        {gistOf(t, message)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  quote: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: radius.small,
    backgroundColor: colors.selected,
  },
}));
