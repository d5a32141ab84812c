import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useDictionary } from '@/hooks/use-app-store';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { useProjectView } from '@/hooks/use-project-view';
import { useIsComposerOpen } from '@/hooks/use-task-detail';
import { createThemedStyles } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';
import { FLOATING_BUTTON_SIZE } from '@/theme/window-layout';

export function FloatingAddButton(): ReactElement | null {
  const strings = useDictionary();
  const styles = useStyles();
  const { openComposer } = useProjectView();
  const isComposerOpen = useIsComposerOpen();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isComposerOpen || isKeyboardVisible) return null;
  return (
    <IconButton
      icon="add"
      label={strings.tasks.addTask}
      variant="primary"
      onPress={openComposer}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.xl,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    boxShadow: shadows.popover,
  },
}));
