import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { translateTaskErrors } from '@/components/tasks/field-errors';
import { STATUS_ICONS } from '@/components/tasks/status-icons';
import { AppText } from '@/components/ui/AppText';
import { PropertyGroup, PropertyRow } from '@/components/ui/PropertyRows';
import { MULTILINE_HEIGHT, TextField } from '@/components/ui/TextField';
import { MAX_MEMO_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import { isLeaf, type TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { useTaskEditor, useTaskEditorState } from '@/hooks/use-task-detail';
import { SPACING } from '@/theme/metrics';

import { ScheduleFields } from './ScheduleFields';
import { StatusSelector } from './StatusSelector';

/** A longer memo scrolls inside its field, which keeps the caret above the keyboard and the attachments within reach. */
const MEMO_MAX_HEIGHT = 420;
const MEMO_LABEL_HEIGHT = 32;

interface TaskFormProps {
  node: TaskNode;
  /** The height in which the form scrolls. The keyboard reduces it. */
  visibleHeight: number;
  /** Called with the memo's offset in the form when it gains focus, and with null when it loses it. */
  onMemoFocusChange: (memoOffset: number | null) => void;
}

/** The fields that Save writes. */
export function TaskForm({ node, visibleHeight, onMemoFocusChange }: TaskFormProps): ReactElement {
  const strings = useDictionary();
  const { edit } = useTaskEditor();
  const memoMaxHeight = Math.min(MEMO_MAX_HEIGHT, visibleHeight - MEMO_LABEL_HEIGHT);
  const memoOffset = useRef(0);
  const edits = useTaskEditorState((state) => state.edits);
  const errors = translateTaskErrors(
    useTaskEditorState((state) => state.errors),
    strings,
  );
  const { title, status, startDate, endDate, memo } = { ...node.task, ...edits };

  return (
    <View style={styles.form}>
      <TextField
        appearance="heading"
        label={strings.tasks.title}
        placeholder={strings.tasks.titlePlaceholder}
        text={title}
        onChangeText={(text) => edit({ title: text })}
        maxCharacterCount={MAX_TASK_TITLE_LENGTH}
        error={errors.title}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {isLeaf(node) ? (
        <StatusSelector status={status} onChange={(nextStatus) => edit({ status: nextStatus })} />
      ) : (
        <View style={styles.derivedStatus}>
          <PropertyGroup>
            <PropertyRow
              icon={STATUS_ICONS[node.status]}
              label={strings.tasks.status}
              value={strings.statuses[node.status]}
            />
          </PropertyGroup>
          <AppText variant="caption" color="secondaryText">
            {strings.tasks.derivedStatusNote}
          </AppText>
        </View>
      )}
      <ScheduleFields node={node} draftDates={{ startDate, endDate }} error={errors.dates} onChange={edit} />
      <View onLayout={(event) => (memoOffset.current = event.nativeEvent.layout.y)}>
        <TextField
          label={strings.tasks.memo}
          placeholder={strings.tasks.memoPlaceholder}
          text={memo}
          onChangeText={(text) => edit({ memo: text })}
          maxCharacterCount={MAX_MEMO_LENGTH}
          error={errors.memo}
          multiline
          onFocus={() => onMemoFocusChange(memoOffset.current)}
          onBlur={() => onMemoFocusChange(null)}
          style={{ minHeight: Math.min(MULTILINE_HEIGHT, memoMaxHeight), maxHeight: memoMaxHeight }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  derivedStatus: { gap: SPACING.xs + SPACING.xxs },
});
