import { type ReactElement, useContext, useState } from 'react';
import { View } from 'react-native';

import { countCharacters } from '@/domain/text';
import { useDictionary } from '@/hooks/use-app-store';
import { useFieldScrolling } from '@/hooks/use-field-scrolling';
import { FormViewportContext } from '@/hooks/use-form-viewport';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

const COUNTER_THRESHOLD_RATIO = 0.8;
const MULTILINE_MIN_HEIGHT = 112;
/** Longer text scrolls inside its field, which keeps the rest of the form within reach. */
const MULTILINE_MAX_HEIGHT = 420;
const LABEL_AND_FOOTER_HEIGHT = 56;

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  maxCharacterCount?: number;
  error?: string;
  /** How often the form has been submitted. Each time shows and announces the error again. */
  submitCount?: number;
  /** `heading` is a large borderless input. It and `unlabeled` give `label` only to screen readers. */
  appearance?: 'labeled' | 'unlabeled' | 'heading';
}

/** A field that fits the viewport keeps its caret and its error above the keyboard. */
function getMultilineHeights(viewportHeight: number): { minHeight: number; maxHeight: number } {
  const availableHeight = Math.max(viewportHeight - LABEL_AND_FOOTER_HEIGHT, TOUCH_TARGET_SIZE);
  return {
    minHeight: Math.min(MULTILINE_MIN_HEIGHT, availableHeight),
    maxHeight: Math.min(MULTILINE_MAX_HEIGHT, availableHeight),
  };
}

export function TextField({
  label,
  text,
  maxCharacterCount,
  error,
  submitCount,
  appearance = 'labeled',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const viewport = useContext(FormViewportContext);
  const [height, setHeight] = useState(0);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldScrolling({ error, submitCount, isFocused, height });
  const characterCount = countCharacters(text);
  const isNearLimit = maxCharacterCount !== undefined && characterCount >= maxCharacterCount * COUNTER_THRESHOLD_RATIO;
  const multilineStyle = inputProps.multiline && [styles.multiline, viewport && getMultilineHeights(viewport.height)];

  return (
    <View ref={fieldRef} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.field}>
      {appearance === 'labeled' && (
        <AppText aria-hidden variant="strongBody">
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        text={text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={appearance === 'heading' ? MAX_FONT_SCALE : undefined}
        style={[
          appearance === 'heading' ? styles.heading : [styles.box, multilineStyle],
          isFocused && styles.focused,
          error !== undefined && (appearance === 'heading' ? styles.invalidHeading : styles.invalidBox),
          style,
        ]}
        {...inputProps}
      />
      {(error !== undefined || isNearLimit) && (
        <View style={styles.footer}>
          <View style={styles.error}>{error !== undefined && <FieldError key={submitCount} message={error} />}</View>
          {isNearLimit && (
            <AppText variant="caption" color={characterCount > maxCharacterCount ? 'danger' : 'secondaryText'}>
              {strings.common.characterCount(characterCount, maxCharacterCount)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  field: { gap: SPACING.xs + SPACING.xxs },
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    // The dark control border is too close to the elevated surface of dialogs.
    borderColor: isDark ? colors.strongBorder : colors.border,
    backgroundColor: colors.nested,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TEXT_VARIANTS.input.lineHeight,
    textAlignVertical: 'top',
  },
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    fontFamily: FONT_FAMILIES.semibold.japanese,
    fontSize: TEXT_VARIANTS.dialogTitle.fontSize,
  },
  focused: { borderColor: colors.text },
  invalidBox: { borderWidth: BORDER_WIDTH.thick, borderColor: colors.danger },
  invalidHeading: { borderBottomWidth: BORDER_WIDTH.thick, borderColor: colors.danger },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  error: { flex: 1 },
}));
