import { TextInput } from 'react-native';
import { useSession } from '../session/context.js';
import { useConfinement } from '../session/useConfinement.js';
import { makeStyles, useTheme } from '../theme/index.js';

/** All typing, without a frame. Before sign-in there is no policy, and no work data to protect. */
export function Input({ style, ...props }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const forbidden = useSession((state) => state.policy?.copyPasteAllowed === false);
  const confine = useConfinement(props.onLayout);
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={colors.secondary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      onLayout={confine}
      contextMenuHidden={forbidden}
      style={[styles.input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  input: {
    fontSize: type.body.fontSize,
    color: colors.text,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
