import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { Screenshot } from '@/domain/model';
import { useDevice } from '@/store/appStore';
import { radius } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

interface Props {
  screenshots: Screenshot[];
  onOpen: (index: number) => void;
}

/** In pairs. Of an odd number, the first has a row to itself. */
export function ScreenshotGrid({ screenshots, onOpen }: Props) {
  const folder = useDevice().screenshots;
  const cramped = useCramped();
  const isOdd = screenshots.length % 2 === 1;

  return (
    <Stack row wrap gap="sm">
      {screenshots.map(({ id, fileUri }, index) => (
        <Touchable
          key={id}
          role="button"
          aria-label={`Open screenshot ${index + 1}`}
          onPress={() => onOpen(index)}
          style={[styles.tile, isOdd && index === 0 && styles.alone]}
        >
          <Picture roomy={!cramped} uri={folder.uriOf(fileUri)} style={styles.picture} />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: radius.md },
  alone: { flexBasis: '100%' },
  picture: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.md },
});
