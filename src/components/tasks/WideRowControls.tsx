import { type ReactElement, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { DURATION, OPACITY, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { TaskMenuButton } from './TaskMenuButton';

interface WideRowControlsProps {
  taskId: string;
  title: string;
  /** Without it the row has no drag handle. */
  onDragStart?: () => void;
}

/** The menu button and the drag handle. They mount after the row's content, which therefore appears sooner. */
export function WideRowControls({ taskId, title, onDragStart }: WideRowControlsProps): ReactElement {
  const strings = useDictionary();
  const { showToast } = useActions();
  const isMounted = useDeferredValue(true, false);
  return (
    <View style={[styles.controls, onDragStart && styles.withHandle]}>
      {isMounted && <TaskMenuButton taskId={taskId} title={title} label={strings.common.menuFor(title)} />}
      {isMounted && onDragStart && (
        // Screen readers reorder through the row's actions instead.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => showToast({ message: ({ tasks }) => tasks.dragHint })}
          onLongPress={onDragStart}
          delayLongPress={DURATION.longPress}
          style={({ pressed }) => [styles.handle, pressed && styles.pressedHandle]}
        >
          <Icon name="drag-indicator" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: TOUCH_TARGET_SIZE, flexDirection: 'row' },
  withHandle: { width: 2 * TOUCH_TARGET_SIZE, marginRight: -SPACING.xs },
  handle: { flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressedHandle: { opacity: OPACITY.pressed },
});
