import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type Language, LANGUAGES } from '@/domain/schemas';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { ICON_SIZE } from '@/theme/metrics';

import { rowStyles } from './row-styles';
import { SettingsCard } from './SettingsCard';

/** Each name is in its own language, so that a user who cannot read the current one can switch back. */
const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };

function LanguageRow({ language }: { language: Language }): ReactElement {
  const { updateSettings } = useActions();
  const isSelected = useAppState((state) => state.settings.language === language);
  return (
    <Touchable
      role="radio"
      aria-label={LANGUAGE_NAMES[language]}
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={() => updateSettings({ language })}
      style={rowStyles.row}
    >
      <AppText variant={isSelected ? 'strongBody' : 'body'} style={rowStyles.label}>
        {LANGUAGE_NAMES[language]}
      </AppText>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={ICON_SIZE.lg}
        color={isSelected ? 'accent' : 'strongBorder'}
      />
    </Touchable>
  );
}

export function LanguageCard(): ReactElement {
  const strings = useDictionary();
  return (
    <SettingsCard icon="language" title={strings.settings.language} role="radiogroup">
      {LANGUAGES.map((language) => (
        <LanguageRow key={language} language={language} />
      ))}
    </SettingsCard>
  );
}
