import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { TaskPosition } from '@/domain/date-presets';
import { NO_DATES, type TaskDates } from '@/domain/dates';
import { MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import { findFieldErrors, taskFieldsSchema } from '@/domain/schemas';
import { DEFAULT_TASK_FIELDS } from '@/domain/task-rules';
import { normalizeLine } from '@/domain/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAppState, useAppStore, useDictionary } from '@/hooks/use-app-store';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOpenTaskId } from '@/hooks/use-task-detail';
import { createThemedStyles } from '@/hooks/use-theme';
import { useConfirmLeave, useScreenRemovalGuard } from '@/hooks/use-unsaved-changes';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { ComposerDates } from './ComposerDates';
import { translateTaskErrors } from './field-errors';

interface TaskComposerProps {
  target: TaskPosition;
  onAdded?: (taskId: string) => void;
  onClose: () => void;
}

/** Adds tasks one after another: it stays open and focused after each. */
export function TaskComposer({ target, onAdded, onClose }: TaskComposerProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { actions, services } = useAppStore();
  const confirmLeave = useConfirmLeave();
  const parentTitle = useAppState((state) => target.parentId && state.records.tasks.get(target.parentId)?.title);
  const inputRef = useRef<TextInput>(null);
  const [title, setTitle] = useState('');
  const [dates, setDates] = useState(NO_DATES);
  const [submitCount, setSubmitCount] = useState(0);

  const fields = { ...DEFAULT_TASK_FIELDS, ...dates, title: normalizeLine(title) };
  const errors = findFieldErrors(taskFieldsSchema, fields);
  const errorMessages = translateTaskErrors(submitCount > 0 ? errors : null, strings);

  function resetDraft(): void {
    inputRef.current?.clear();
    setTitle('');
    setDates(NO_DATES);
    setSubmitCount(0);
  }

  async function saveDraft(): Promise<boolean> {
    if (errors) {
      setSubmitCount((count) => count + 1);
      services.haptics.play('error');
      return false;
    }
    const task = await actions.addTask({ projectId: target.projectId, parentId: target.parentId, ...fields });
    if (!task) return false;
    resetDraft();
    onAdded?.(task.id);
    return true;
  }

  const addTask = useSingleFlight(async () => {
    if (fields.title !== '') await saveDraft();
    inputRef.current?.focus();
  });
  const draft = { hasUnsavedChanges: fields.title !== '', save: saveDraft };
  const requestClose = (): void => confirmLeave(draft, onClose);
  useAndroidBack(requestClose, useIsFocused());
  useScreenRemovalGuard(draft, resetDraft);

  useEffect(() => {
    inputRef.current?.focus();
  }, [target]);

  // An empty composer closes when the task detail changes, because it can cover the detail's buttons.
  const openTaskId = useOpenTaskId();
  const [initialOpenTaskId] = useState(openTaskId);
  const closeIfEmpty = useEffectEvent(() => {
    if (!draft.hasUnsavedChanges) onClose();
  });
  useEffect(() => {
    if (openTaskId !== initialOpenTaskId) closeIfEmpty();
  }, [openTaskId, initialOpenTaskId]);

  function changeDates(nextDates: TaskDates): void {
    setDates(nextDates);
    inputRef.current?.focus();
  }

  const heading = parentTitle ? strings.tasks.newSubtaskOf(parentTitle) : strings.tasks.newTask;
  return (
    <View role="form" aria-label={heading} style={styles.composer}>
      <View style={styles.header}>
        <AppText variant="strongCaption" color="secondaryText" isScaleLimited numberOfLines={1} style={styles.fill}>
          {heading}
        </AppText>
        <IconButton icon="close" label={strings.common.close} onPress={requestClose} />
      </View>
      <View style={styles.titleRow}>
        <View style={styles.fill}>
          <TextField
            ref={inputRef}
            appearance="unlabeled"
            label={strings.tasks.newTaskTitle}
            placeholder={strings.tasks.titlePlaceholder}
            text={title}
            onChangeText={setTitle}
            submitCount={submitCount}
            maxCharacterCount={MAX_TASK_TITLE_LENGTH}
            error={errorMessages.title}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={addTask}
          />
        </View>
        <Button label={strings.common.add} variant="primary" disabled={fields.title === ''} onPress={addTask} />
      </View>
      <ComposerDates target={target} dates={dates} onChange={changeDates} />
      {errorMessages.dates !== undefined && <FieldError key={submitCount} message={errorMessages.dates} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  composer: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: shadows.popover,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginBottom: SPACING.xs },
}));
