import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/IconButton';
import { Picture } from '@/components/Picture';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Screenshot, Trade } from '@/domain/model';
import { useDevice } from '@/store/appStore';
import { space } from '@/theme/tokens';

interface SlideProps {
  screenshot: Screenshot;
  label: string;
  stage: Size<number>;
}

/** Takes the picture's own shape, so that panning stops at its edges. */
function Slide({ screenshot, label, stage }: SlideProps) {
  const [shape, setShape] = useState(1);

  return (
    <Picture
      roomy
      uri={useDevice().screenshots.uriOf(screenshot.fileUri)}
      label={label}
      // Keeps every pixel up to the largest bitmap that Android can draw, and no more.
      contentFit="fill"
      onLoad={({ source }) => setShape(source.width / source.height)}
      style={[styles.slide, fitContainer(shape, stage)]}
    />
  );
}

interface Props {
  trade: Trade;
  firstIndex: number;
  onBack: () => void;
}

export function ScreenshotViewer({
  trade: { instrument, screenshots },
  firstIndex,
  onBack,
}: Props) {
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(firstIndex);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const count = screenshots.length;

  const drawSlide = (screenshot: Screenshot, at: number) => (
    <Slide screenshot={screenshot} label={`Screenshot ${at + 1}`} stage={stage} />
  );

  return (
    <Screen
      scroll={false}
      title={`Screenshot ${index + 1} of ${count}`}
      subtitle={instrument}
      onBack={onBack}
      footer={
        <Stack row gap="sm">
          {count > 1 && (
            <IconButton
              icon="chevron-left"
              label="Previous screenshot"
              variant="outlined"
              disabled={index === 0}
              onPress={() => gallery.current?.setIndex(index - 1)}
            />
          )}
          <Stack fill>
            <Text variant="caption" color="inkSoft" align="center">
              Pinch or double-tap to zoom
            </Text>
          </Stack>
          {count > 1 && (
            <IconButton
              icon="chevron-right"
              label="Next screenshot"
              variant="outlined"
              disabled={index >= count - 1}
              onPress={() => gallery.current?.setIndex(index + 1)}
            />
          )}
        </Stack>
      }
    >
      <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
        <Gallery
          ref={gallery}
          data={screenshots}
          keyExtractor={({ id }) => id}
          renderItem={drawSlide}
          initialIndex={firstIndex}
          gap={space.lg}
          onIndexChange={setIndex}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 }, slide: { backgroundColor: 'transparent' } });
