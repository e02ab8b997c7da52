import { Icon } from '@/components/Icon';
import { RowContent, rowStyles } from '@/components/RowContent';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { usePreference } from '@/store/usePreference';
import { themedStyles } from '@/theme/themedStyles';
import { darkTheme, lightTheme } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';

import { type Appearance, APPEARANCE_NAMES } from './appearanceNames';
import { HomeSketch } from './HomeSketch';

const SKETCHED = { system: [lightTheme, darkTheme], light: [lightTheme], dark: [darkTheme] };

export function AppearanceCard({ value, subtitle }: { value: Appearance; subtitle?: string }) {
  const styles = useStyles();
  const [chosen, choose] = usePreference('appearance');
  const isChosen = chosen === value;

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => choose(value)}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Stack row aria-hidden style={styles.sketches}>
        {SKETCHED[value].map((theme) => (
          <ThemeContext key={theme.scheme} value={theme}>
            <HomeSketch />
          </ThemeContext>
        ))}
      </Stack>
      <Stack style={[rowStyles.row, styles.caption]}>
        <RowContent title={APPEARANCE_NAMES[value]} subtitle={subtitle} />
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChosen ? 'brand' : 'inkSoft'}
          size={24}
        />
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.brand },
  sketches: { borderBottomWidth: 1, borderColor: colors.line },
  caption: { gap: space.xs },
}));
