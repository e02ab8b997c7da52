import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

const MISSING = 'Screenshot missing';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  uri: string;
  /** Left out inside a control that has a name of its own. */
  label?: string;
  /** Has room to say in words that the file is missing. */
  roomy?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A screenshot, or a placeholder if its file cannot be read. */
export function Picture({ uri, label = '', roomy, style, ...image }: Props) {
  const styles = useStyles();
  // Lists reuse this component for other pictures, so it remembers which one failed.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View accessible role="img" aria-label={MISSING} style={[styles.frame, style]}>
        <Icon name="image-off-outline" size={roomy ? 32 : 22} />
        {roomy && (
          <Text variant="caption" align="center">
            {MISSING}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <Image
        {...image}
        source={{ uri }}
        recyclingKey={uri}
        // A disk cache would keep a copy after the trade is deleted.
        cachePolicy="memory"
        accessible={!!label}
        accessibilityLabel={label}
        accessibilityIgnoresInvertColors
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
}));
