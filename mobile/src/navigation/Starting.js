import { View } from 'react-native';
import { Mark } from '../components/Mark.js';
import { makeStyles } from '../theme/index.js';

/** Continues the splash screen while the session is checked. */
export function Starting() {
  return (
    <View style={useStyles().page}>
      <Mark size={120} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
