import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TaskDraft } from '@/domain/schemas';

export type RootStackParams = {
  Home: undefined;
  /** `chartTarget` opens the Gantt tab, at that task if one is named. `draft` opens a task's detail with its edits. */
  Project: { projectId: string; chartTarget?: { taskId?: string }; draft?: TaskDraft };
  Settings: undefined;
  ImageViewer: { attachmentId: string };
  PdfViewer: { attachmentId: string };
};

export type ProjectTabParams = {
  List: undefined;
  Gantt: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation by declaration merging.
    interface RootParamList extends RootStackParams {}
  }
}
