import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParams = {
  Home: undefined;
  /** With `chartTarget` the project opens on its Gantt tab, at that task if one is named. */
  Project: { projectId: string; chartTarget?: { taskId?: string } };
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
