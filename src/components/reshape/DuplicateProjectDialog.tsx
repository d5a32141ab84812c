import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SingleDateDialog } from '@/components/dates/SingleDateDialog';
import { translateNameError } from '@/components/projects/name-error';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { Notice } from '@/components/ui/Notice';
import { PropertyGroup, PropertyRow } from '@/components/ui/PropertyRows';
import { TextField } from '@/components/ui/TextField';
import { toEpochDay } from '@/domain/dates';
import { createCopyName, getCopyOffset } from '@/domain/duplicate';
import { MAX_PROJECT_NAME_LENGTH } from '@/domain/limits';
import { summarizeProject } from '@/domain/project-summary';
import { getProject, getTaskTree } from '@/domain/records';
import { findFieldErrors, projectFieldsSchema } from '@/domain/schemas';
import { isWithinDateLimits, shiftRange } from '@/domain/shift';
import { normalizeLine } from '@/domain/text';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { type OverlayProps, useOpenOverlay } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useConfirmLeave } from '@/hooks/use-unsaved-changes';
import { SPACING } from '@/theme/metrics';

interface DuplicateProjectDialogProps extends OverlayProps {
  projectId: string;
  onDuplicated?: (newProjectId: string) => void;
}

export function DuplicateProjectDialog({
  projectId,
  onDuplicated,
  onClose,
}: DuplicateProjectDialogProps): ReactElement {
  const strings = useDictionary();
  const { structure, projects, common, dates, errors } = strings;
  const { duplicateProject } = useActions();
  const openOverlay = useOpenOverlay();
  const confirmLeave = useConfirmLeave();
  const records = useAppState((state) => state.records);
  const initialName = createCopyName(
    getProject(records, projectId).name,
    structure.copySuffix,
    MAX_PROJECT_NAME_LENGTH,
  );
  const [nameText, setNameText] = useState(initialName);
  const [startDate, setStartDate] = useState<string | null>(null);
  const [submitCount, setSubmitCount] = useState(0);

  const name = normalizeLine(nameText);
  const nameErrorCode = findFieldErrors(projectFieldsSchema, { name })?.name;
  const { range } = summarizeProject(getTaskTree(records, projectId));
  const copyRange = range && shiftRange(range, getCopyOffset(range, startDate));
  const isOutOfRange = copyRange !== null && !isWithinDateLimits(copyRange);

  async function saveCopy(): Promise<boolean> {
    setSubmitCount((count) => count + 1);
    const project = nameErrorCode || isOutOfRange ? null : await duplicateProject(projectId, { name, startDate });
    if (project) onDuplicated?.(project.id);
    return project !== null;
  }

  const submitForm = useSingleFlight(async () => {
    if (await saveCopy()) onClose();
  });
  const requestClose = (): void => confirmLeave({ hasUnsavedChanges: name !== initialName, save: saveCopy }, onClose);

  return (
    <Dialog
      title={structure.duplicateProject}
      onDismiss={requestClose}
      footer={
        <FooterButtons
          secondary={{ label: common.cancel, onPress: requestClose }}
          primary={{ label: structure.confirmDuplicate, onPress: submitForm }}
        />
      }
    >
      <TextField
        label={projects.name}
        text={nameText}
        submitCount={submitCount}
        maxCharacterCount={MAX_PROJECT_NAME_LENGTH}
        error={submitCount > 0 ? translateNameError(nameErrorCode, strings) : undefined}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setNameText}
      />
      {copyRange && (
        <View style={styles.dates}>
          <PropertyGroup isInvalid={isOutOfRange}>
            <PropertyRow
              icon="event"
              label={structure.newStartDate}
              value={startDate === null ? structure.sameDates : dates.formatDate(toEpochDay(startDate))}
              onPress={() =>
                openOverlay(SingleDateDialog, {
                  title: structure.newStartDate,
                  date: startDate,
                  onSelect: setStartDate,
                })
              }
            />
          </PropertyGroup>
          {isOutOfRange ? (
            <FieldError key={submitCount} message={errors.dateOutOfRange} />
          ) : (
            <AppText variant="caption" color="secondaryText">
              {structure.copyRange(dates.formatRange(copyRange))}
            </AppText>
          )}
        </View>
      )}
      <Notice message={structure.duplicateProjectNote} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACING.sm },
});
