import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { countCharacters } from '@/domain/text';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

const COUNTER_THRESHOLD_RATIO = 0.8;
export const MULTILINE_HEIGHT = 112;

interface TextFieldProps extends AppTextInputProps {
  label: string;
  maxCharacterCount?: number;
  error?: string;
  /** `heading` is a large borderless input. It and `unlabeled` give `label` only to screen readers. */
  appearance?: 'labeled' | 'unlabeled' | 'heading';
}

export function TextField({
  label,
  text,
  maxCharacterCount,
  error,
  appearance = 'labeled',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(text);
  const isNearLimit = maxCharacterCount !== undefined && characterCount >= maxCharacterCount * COUNTER_THRESHOLD_RATIO;

  return (
    <View style={styles.field}>
      {appearance === 'labeled' && (
        <AppText aria-hidden variant="strongBody">
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        text={text}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          appearance === 'heading' ? styles.heading : [styles.box, inputProps.multiline && styles.multiline],
          isFocused && styles.focused,
          error !== undefined && (appearance === 'heading' ? styles.invalidHeading : styles.invalidBox),
          style,
        ]}
        {...inputProps}
      />
      {(error !== undefined || isNearLimit) && (
        <View style={styles.footer}>
          <View style={styles.error}>{error !== undefined && <FieldError message={error} />}</View>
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

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs + SPACING.xxs },
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.nested,
  },
  multiline: {
    minHeight: MULTILINE_HEIGHT,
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
