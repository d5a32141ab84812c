import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog, TWO_COLUMN_MAX_WIDTH } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { summarizeProject } from '@/domain/project-summary';
import { getTaskTree } from '@/domain/records';
import { isWithinDateLimits, previewShift, type ShiftRequest, type ShiftScope } from '@/domain/shift';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { DEFAULT_SHIFT_AMOUNT, getAmountInDays, ShiftAmountField } from './ShiftAmountField';
import { ShiftSummary } from './ShiftSummary';

const SCOPES: readonly ShiftScope[] = ['task', 'taskAndLater', 'project'];
const DIRECTIONS = ['earlier', 'later'] as const;

interface ShiftDialogProps extends OverlayProps {
  projectId: string;
  /** Without it, the dialog shifts the whole project. */
  taskId?: string;
}

/** It opens on the most common request: everything from this task onward, one week later. */
export function ShiftDialog({ projectId, taskId, onClose }: ShiftDialogProps): ReactElement {
  const { shift, common } = useDictionary();
  const { shiftDates } = useActions();
  // A phone in landscape would otherwise hide the summary below the choices.
  const { isShortAndWide: hasTwoColumns } = useWindowLayout();
  const records = useAppState((state) => state.records);
  const [scope, setScope] = useState<ShiftScope>(taskId === undefined ? 'project' : 'taskAndLater');
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('later');
  const [amount, setAmount] = useState(DEFAULT_SHIFT_AMOUNT);
  const [includesCompleted, setIncludesCompleted] = useState(false);

  const task = taskId === undefined ? undefined : records.tasks.get(taskId);
  const dayCount = (getAmountInDays(amount) ?? 0) * (direction === 'later' ? 1 : -1);
  const request: ShiftRequest = { projectId, taskId, scope, dayCount, includesCompleted };
  const preview = previewShift(records, request);
  const canApply =
    dayCount !== 0 &&
    preview.taskCount > 0 &&
    preview.projectRange !== null &&
    isWithinDateLimits(preview.projectRange);

  const applyShift = useSingleFlight(async () => {
    if (await shiftDates(request)) onClose();
  });

  const subject = (
    <AppText color="secondaryText" numberOfLines={2}>
      {task ? task.title : shift.scopes.project}
    </AppText>
  );

  return (
    <Dialog
      maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : undefined}
      title={shift.title}
      onDismiss={onClose}
      footer={
        <FooterButtons
          secondary={{ label: common.cancel, onPress: onClose }}
          primary={{ label: shift.apply, disabled: !canApply, onPress: applyShift }}
        />
      }
    >
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={[styles.stack, hasTwoColumns && styles.choiceColumn]}>
          {!hasTwoColumns && subject}
          {/* First, so that its text field stays above the keyboard without scrolling. */}
          <ShiftAmountField amount={amount} onChange={setAmount} />
          <ChipGroup
            label={shift.direction}
            values={DIRECTIONS}
            selectedValue={direction}
            getLabel={(value) => shift.directions[value]}
            onSelect={setDirection}
          />
          {task && (
            <ChipGroup
              label={shift.scope}
              values={SCOPES}
              selectedValue={scope}
              getLabel={(value) => shift.scopes[value]}
              onSelect={setScope}
            />
          )}
        </View>
        <View style={[styles.summary, hasTwoColumns && styles.summaryColumn]}>
          {hasTwoColumns && subject}
          <SwitchRow label={shift.includeCompleted} isOn={includesCompleted} onChange={setIncludesCompleted} />
          {dayCount !== 0 && (
            <ShiftSummary preview={preview} currentRange={summarizeProject(getTaskTree(records, projectId)).range} />
          )}
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  summary: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  choiceColumn: { flex: 4 },
  summaryColumn: { flex: 3 },
});
