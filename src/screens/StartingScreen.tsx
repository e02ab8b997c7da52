import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { themedStyles } from '@/theme/themedStyles';

/** Carries on from the system's splash until the database has been read. */
export function StartingScreen() {
  return (
    <View role="progressbar" aria-label="Starting Dawnlatch" style={useStyles().ground}>
      <Logo size={128} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
}));
