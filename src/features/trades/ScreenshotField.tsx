import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Picture } from '@/components/Picture';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { MAX_SCREENSHOTS } from '@/domain/forms/tradeForm';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

import type { ScreenshotDraft } from './useScreenshotDraft';

export function ScreenshotField({ draft }: { draft: ScreenshotDraft }) {
  const styles = useStyles();
  const count = draft.uris.length;

  return (
    <Field
      label={count ? `Screenshots · ${count} of ${MAX_SCREENSHOTS}` : 'Screenshots (optional)'}
    >
      <Stack gap="sm">
        {draft.message && <Notice icon="image-off-outline" message={draft.message} />}
        <Stack row wrap gap="sm">
          {draft.uris.map((uri, index) => (
            <Touchable
              key={uri}
              role="button"
              aria-label={`Remove screenshot ${index + 1}`}
              onPress={() => draft.remove(index)}
              style={styles.tile}
            >
              <Picture uri={uri} style={styles.tile} />
              <Stack style={styles.cross}>
                <Icon name="close" color="ink" size={14} />
              </Stack>
            </Touchable>
          ))}
          {draft.hasRoom && (
            <Touchable
              role="button"
              aria-label="Add screenshots"
              onPress={() => void draft.add()}
              style={[styles.tile, styles.add]}
            >
              <Icon name="image-plus-outline" color="brand" />
            </Touchable>
          )}
        </Stack>
      </Stack>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: 60, height: 60, borderRadius: radius.sm },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  cross: {
    position: 'absolute',
    top: space.xs,
    end: space.xs,
    padding: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
