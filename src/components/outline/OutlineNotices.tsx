import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DayRange } from '@/domain/dates';
import type { DateAnswer } from '@/domain/outline/outline-types';
import type { ParsedOutline } from '@/domain/outline/parse-outline';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { DateQuestionField } from './DateQuestionField';

export interface OutlineChoiceProps {
  includesCaption: boolean;
  onChangeIncludesCaption: (includesCaption: boolean) => void;
  onAnswerDateQuestion: (answer: DateAnswer) => void;
}

interface OutlineNoticesProps extends OutlineChoiceProps {
  outline: ParsedOutline;
  /** The range of the previewed tasks. */
  range: DayRange | null;
}

/** Says how the text is read, and offers the choices that change it. */
export function OutlineNotices({
  outline,
  range,
  includesCaption,
  onChangeIncludesCaption,
  onAnswerDateQuestion,
}: OutlineNoticesProps): ReactElement | null {
  const strings = useDictionary().outline;
  const { errors, warnings, exceededLimit, dateQuestion, captionLineNumber } = outline;
  // While there are errors, other notices would push them out of a small window. An included caption can be their cause.
  const showsWarnings = warnings.length > 0 && errors.length === 0;
  const showsCaption = captionLineNumber !== undefined && (errors.length === 0 || includesCaption);
  if (!exceededLimit && !dateQuestion && !showsWarnings && !showsCaption) return null;

  return (
    <View style={styles.notices}>
      {exceededLimit && <Notice isWarning message={strings.limits[exceededLimit]} />}
      {dateQuestion && <DateQuestionField question={dateQuestion} range={range} onAnswer={onAnswerDateQuestion} />}
      {showsWarnings && (
        <Notice message={warnings.map(({ code, subjects }) => strings.warnings[code](subjects)).join('\n')} />
      )}
      {showsCaption && (
        <Notice message={strings.captionFound(captionLineNumber)}>
          <View style={styles.captionSwitch}>
            <SwitchRow label={strings.includeCaption} isOn={includesCaption} onChange={onChangeIncludesCaption} />
          </View>
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, marginBottom: SPACING.sm },
  // The row's own height already separates it from the message and the edge of the notice.
  captionSwitch: { alignSelf: 'stretch', marginVertical: -SPACING.sm },
});
