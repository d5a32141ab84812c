import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';

/** `value` and `maxLength` are omitted because both interrupt Japanese input while it is being converted. */
export interface AppTextInputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  /** The form's current text. The input is uncontrolled: changing this does not change what it shows. */
  text: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ text, style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // When the color or size of the text changes, React Native writes `defaultValue` into the input again.
  const appearanceKey = `${isDark}:${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ appearanceKey, text });
  if (snapshot.appearanceKey !== appearanceKey) setSnapshot({ appearanceKey, text });

  return (
    <TextInput
      defaultValue={snapshot.text}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // In landscape, Android would otherwise replace the screen with the keyboard's own editor.
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    // Always the Japanese font, so that it does not change during composition.
    fontFamily: FONT_FAMILIES.regular.japanese,
    fontSize: TEXT_VARIANTS.input.fontSize,
    color: colors.text,
    includeFontPadding: false,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
