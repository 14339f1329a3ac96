import { Text as NativeText } from 'react-native';
import { useSession } from '../session/context.js';
import { useConfinement } from '../session/useConfinement.js';
import { makeStyles, useTheme } from '../theme/index.js';

// Manrope has no Japanese, and a phone's fallback font would not be bold.
const BEYOND_MANROPE = /[\u2e80-\uffff]/;

/** All text. `variant` names a type token and `tone` a colour token. `selectable` holds only where policy allows. */
export function Text({ variant = 'body', tone = 'text', bold, centered, selectable, style, children, ...props }) {
  const styles = useStyles();
  const { colors, type } = useTheme();
  const canSelect = useSession((state) => Boolean(selectable && state.policy?.copyPasteAllowed));
  const confine = useConfinement(props.onLayout);
  const needsSystemFont = type[variant].fontFamily && BEYOND_MANROPE.test(children);
  return (
    <NativeText
      {...props}
      selectable={canSelect}
      onLayout={canSelect ? confine : props.onLayout}
      style={[
        styles[variant],
        { color: colors[tone] },
        needsSystemFont && styles.systemHeading,
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}

const useStyles = makeStyles(({ type }) => ({
  ...type,
  systemHeading: { fontFamily: 'System', fontWeight: '800' },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
}));
