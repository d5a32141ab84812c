import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { TextField } from '@/components/ui/TextField';
import { MAX_DESCRIPTION_LENGTH, MAX_PROJECT_NAME_LENGTH } from '@/domain/limits';
import { findFieldErrors, type Project, type ProjectFields, projectFieldsSchema } from '@/domain/schemas';
import { normalizeLine } from '@/domain/text';
import { useAppStore, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useConfirmLeave } from '@/hooks/use-unsaved-changes';

import { translateNameError } from './name-error';
import { useConfirmProjectDeletion } from './use-confirm-project-deletion';

const MAX_WIDTH = 600;

interface ProjectEditorProps extends OverlayProps {
  /** Without it the editor creates a project. */
  project?: Project;
}

export function ProjectEditor({ project, onClose }: ProjectEditorProps): ReactElement {
  const strings = useDictionary();
  const { common, projects } = strings;
  const { actions, services } = useAppStore();
  const confirmLeave = useConfirmLeave();
  const confirmDeletion = useConfirmProjectDeletion();
  const [name, setName] = useState(project?.name ?? '');
  const [description, setDescription] = useState(project?.description ?? '');
  const [submitCount, setSubmitCount] = useState(0);

  const fields: ProjectFields = { name: normalizeLine(name), description: description.trim() || undefined };
  const errors = findFieldErrors(projectFieldsSchema, fields);
  const shownErrors = submitCount > 0 ? errors : null;
  const hasUnsavedChanges =
    fields.name !== (project?.name ?? '') || fields.description !== (project?.description || undefined);

  async function saveProject(): Promise<boolean> {
    setSubmitCount((count) => count + 1);
    if (errors) {
      services.haptics.play('error');
      return false;
    }
    const commit = await (project ? actions.updateProject(project.id, fields) : actions.createProject(fields));
    if (commit) services.haptics.play('success');
    return commit !== null;
  }

  const saveAndClose = useSingleFlight(async () => {
    if (await saveProject()) onClose();
  });
  const requestClose = (): void => confirmLeave({ hasUnsavedChanges, save: saveProject }, onClose);

  return (
    <Dialog
      title={project ? projects.editProject : projects.newProject}
      presentation="sheet"
      maxWidth={MAX_WIDTH}
      onDismiss={requestClose}
      footer={
        <FooterButtons
          primary={{ label: common.save, onPress: saveAndClose }}
          secondary={
            project
              ? {
                  label: common.delete,
                  icon: 'delete-outline',
                  variant: 'destructive',
                  onPress: () => confirmDeletion(project, onClose),
                }
              : { label: common.cancel, onPress: requestClose }
          }
        />
      }
    >
      <TextField
        label={projects.name}
        placeholder={projects.namePlaceholder}
        text={name}
        onChangeText={setName}
        maxCharacterCount={MAX_PROJECT_NAME_LENGTH}
        error={translateNameError(shownErrors?.name, strings)}
        submitCount={submitCount}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveAndClose}
      />
      <TextField
        label={projects.description}
        text={description}
        onChangeText={setDescription}
        maxCharacterCount={MAX_DESCRIPTION_LENGTH}
        error={shownErrors?.description && common.tooLong(MAX_DESCRIPTION_LENGTH)}
        submitCount={submitCount}
        multiline
      />
    </Dialog>
  );
}
