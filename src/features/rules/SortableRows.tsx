import { type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { themedStyles } from '@/theme/themedStyles';
import { motion, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { dropTarget } from './reorder';

interface Props {
  rows: { id: string; content: ReactNode }[];
  onMove: (from: number, to: number) => void;
}

interface RowProps extends Pick<Props, 'onMove'> {
  index: number;
  /** The index of the row that is being dragged. */
  held: SharedValue<number | null>;
  dragged: SharedValue<number>;
  heights: SharedValue<number[]>;
  children: ReactNode;
}

const SLIDE = { duration: motion.quick };

function SortableRow({ index, held, dragged, heights, onMove, children }: RowProps) {
  const styles = useStyles();
  const { surface, brandSoft } = useTheme().colors;

  const drag = Gesture.Pan()
    // Sooner than the screen's scroll view would take the touch.
    .minDistance(1)
    .onStart(() => held.set(index))
    .onUpdate(({ translationY }) => {
      const top = dropTarget(heights.get(), index, -Infinity).distance;
      const bottom = dropTarget(heights.get(), index, Infinity).distance;
      dragged.set(clamp(translationY, top, bottom));
    })
    .onEnd((_, wasDropped) => {
      const { to, distance } = dropTarget(heights.get(), index, wasDropped ? dragged.get() : 0);
      dragged.set(
        withTiming(distance, SLIDE, () => {
          if (to === index) held.set(null);
          else scheduleOnRN(onMove, index, to);
        }),
      );
    });

  const roomMade = useDerivedValue(() => {
    const from = held.get();
    if (from === null) return 0;
    const { to } = dropTarget(heights.get(), from, dragged.get());
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    return isPassed ? Math.sign(from - index) * (heights.get()[from] ?? 0) : 0;
  });

  const place = useAnimatedStyle(() => {
    const isHeld = held.get() === index;
    return {
      zIndex: Number(isHeld),
      backgroundColor: isHeld ? brandSoft : surface,
      transform: [{ translateY: isHeld ? dragged.get() : withTiming(roomMade.get(), SLIDE) }],
    };
  });

  const noteHeight = (height: number) =>
    heights.modify((all) => {
      'worklet';
      all[index] = height;
      return all;
    });

  return (
    <Animated.View
      style={place}
      onLayout={({ nativeEvent }) => noteHeight(nativeEvent.layout.height)}
    >
      <Stack style={styles.content}>{children}</Stack>
      <GestureDetector gesture={drag}>
        <View collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="drag-vertical" />
        </View>
      </GestureDetector>
      <View style={styles.divider} />
    </Animated.View>
  );
}

function RowsInOrder({ rows, onMove }: Props) {
  const held = useSharedValue<number | null>(null);
  const dragged = useSharedValue(0);
  const heights = useSharedValue(rows.map(() => 0));

  return rows.map(({ id, content }, index) => (
    <SortableRow key={id} {...{ index, held, dragged, heights, onMove }}>
      {content}
    </SortableRow>
  ));
}

/** Rows that are dragged by a handle. Offer a way to move them without dragging as well. */
export function SortableRows(props: Props) {
  // A new order mounts afresh, so that no frame shows it with the offsets of the drag.
  return <RowsInOrder key={props.rows.map(({ id }) => id).join()} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  content: { paddingStart: size.touch - space.lg },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.touch,
    paddingStart: space.lg,
    justifyContent: 'center',
  },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.line },
}));
