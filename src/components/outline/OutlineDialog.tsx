import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Dialog } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { findErrorRange, splitLines, type TextRange } from '@/domain/outline/outline-lines';
import type { DateAnswer, OutlineError, OutlineOptions } from '@/domain/outline/outline-types';
import { canAddOutline, parseOutline } from '@/domain/outline/parse-outline';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { createThemedStyles } from '@/hooks/use-theme';
import { useConfirmLeave } from '@/hooks/use-unsaved-changes';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { OutlinePreview } from './OutlinePreview';
import { usePreviewText } from './use-preview-text';

const MAX_WIDTH = 920;
/** The panes shrink from this height when the window or the keyboard leaves less. */
const PANES_HEIGHT = 520;

interface OutlineDialogProps extends OverlayProps {
  projectId: string;
  onAdded?: (firstTaskId: string) => void;
}

/** A keystroke adds at most one line. */
function isMultilinePaste(previousText: string, text: string): boolean {
  return splitLines(text).length > splitLines(previousText).length + 1;
}

export function OutlineDialog({ projectId, onAdded, onClose }: OutlineDialogProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { isCompact, isShort } = useWindowLayout();
  const { addOutline } = useActions();
  const confirmLeave = useConfirmLeave();
  const today = useAppState((state) => state.today);
  const [text, setText] = useState('');
  const [dateAnswer, setDateAnswer] = useState<DateAnswer | null>(null);
  const [includesCaption, setIncludesCaption] = useState(false);
  // Cleared at the next edit or cursor move, because a controlled selection would hold the cursor in place.
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();
  const inputRef = useRef<TextInput>(null);
  const previewText = usePreviewText(text);
  const options: OutlineOptions = { dateChoice: { today, answer: dateAnswer }, includesCaption };
  const previewedOutline = parseOutline(previewText, options);
  // On a phone the keyboard leaves too little room for the example before a paste, and for the preview after it.
  const hasRoomForKeyboard = !isCompact && !isShort;

  function changeText(newText: string): void {
    if (!hasRoomForKeyboard && isMultilinePaste(text, newText)) Keyboard.dismiss();
    setText(newText);
    setRequestedSelection(undefined);
  }

  function selectError(error: OutlineError): void {
    inputRef.current?.focus();
    setRequestedSelection(findErrorRange(text, error));
  }

  async function saveOutline(): Promise<boolean> {
    // The preview can be behind the field.
    const outline = parseOutline(text, options);
    const firstTask = canAddOutline(outline) ? await addOutline(projectId, outline.entries) : null;
    if (firstTask) onAdded?.(firstTask.id);
    return firstTask !== null;
  }

  const submitOutline = useSingleFlight(async () => {
    if (await saveOutline()) onClose();
  });
  const requestClose = (): void => confirmLeave({ hasUnsavedChanges: text.trim() !== '', save: saveOutline }, onClose);

  return (
    <Dialog
      title={strings.outline.title}
      onDismiss={requestClose}
      maxWidth={MAX_WIDTH}
      isScrollable={false}
      footer={
        <View style={!isCompact && styles.wideFooter}>
          <FooterButtons
            secondary={{ label: strings.common.cancel, onPress: requestClose }}
            primary={{
              label: strings.outline.submit(previewedOutline.entries.length),
              testID: 'outline-submit',
              disabled: !canAddOutline(previewedOutline),
              onPress: submitOutline,
            }}
          />
        </View>
      }
    >
      <View style={[styles.panes, !isCompact && styles.widePanes]}>
        <View style={styles.inputPane}>
          {!isShort && (
            <AppText aria-hidden variant="strongBody" isScaleLimited>
              {strings.outline.input}
            </AppText>
          )}
          <AppTextInput
            ref={inputRef}
            testID="outline-input"
            aria-label={strings.outline.input}
            placeholder={strings.outline.example}
            multiline
            autoFocus={hasRoomForKeyboard}
            text={text}
            smartInsertDelete={false}
            selection={requestedSelection}
            onSelectionChange={() => setRequestedSelection(undefined)}
            onChangeText={changeText}
            style={styles.input}
          />
        </View>
        <View style={isCompact ? styles.compactPreviewPane : styles.previewPane}>
          <OutlinePreview
            outline={previewedOutline}
            includesCaption={includesCaption}
            onChangeIncludesCaption={setIncludesCaption}
            onAnswerDateQuestion={setDateAnswer}
            onSelectError={selectError}
          />
        </View>
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { height: PANES_HEIGHT, flexShrink: 1, gap: SPACING.lg },
  widePanes: { flexDirection: 'row', gap: SPACING.xl },
  inputPane: { flex: 1, gap: SPACING.xs + SPACING.xxs },
  previewPane: { flex: 1 },
  compactPreviewPane: { flex: 1.6 },
  input: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.nested,
    lineHeight: TEXT_VARIANTS.input.lineHeight,
    textAlignVertical: 'top',
  },
  wideFooter: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.xl / 2 },
}));
