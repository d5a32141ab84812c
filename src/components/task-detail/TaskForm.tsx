import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translateTaskErrors } from '@/components/tasks/field-errors';
import type { RowLayout } from '@/components/tasks/row-layout';
import { STATUS_ICONS } from '@/components/tasks/status-icons';
import { AppText } from '@/components/ui/AppText';
import { PropertyGroup, PropertyRow } from '@/components/ui/PropertyRows';
import { TextField } from '@/components/ui/TextField';
import { MAX_MEMO_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import { isLeaf, type TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { useTaskEditor, useTaskEditorState } from '@/hooks/use-task-detail';
import { SPACING } from '@/theme/metrics';

import { ScheduleFields } from './ScheduleFields';
import { StatusSelector } from './StatusSelector';

/** The fields that Save writes. */
export function TaskForm({ node, layout }: { node: TaskNode; layout: RowLayout }): ReactElement {
  const strings = useDictionary();
  const { edit } = useTaskEditor();
  const edits = useTaskEditorState((state) => state.edits);
  const submitCount = useTaskEditorState((state) => state.submitCount);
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
        submitCount={submitCount}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {isLeaf(node) ? (
        <StatusSelector status={status} layout={layout} onChange={(nextStatus) => edit({ status: nextStatus })} />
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
      <ScheduleFields
        node={node}
        draftDates={{ startDate, endDate }}
        error={errors.dates}
        submitCount={submitCount}
        onChange={edit}
      />
      <TextField
        label={strings.tasks.memo}
        placeholder={strings.tasks.memoPlaceholder}
        text={memo}
        onChangeText={(text) => edit({ memo: text })}
        maxCharacterCount={MAX_MEMO_LENGTH}
        error={errors.memo}
        submitCount={submitCount}
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  derivedStatus: { gap: SPACING.xs + SPACING.xxs },
});
