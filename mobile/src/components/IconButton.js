import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `filled` is the round create button of a header. */
export function IconButton({ icon, tone, filled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.centred, styles.target, style]}>
      <View style={filled && [styles.centred, styles.circle]}>
        <Icon name={icon} size={filled ? 20 : 24} tone={filled ? 'onFill' : tone} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: size.touch, height: size.touch },
  circle: { width: 34, height: 34, borderRadius: radius.round, backgroundColor: colors.primary },
}));
