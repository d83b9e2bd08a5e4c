import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { MAX_QUERY_LENGTH, type EntrySummary } from '../../api/dictionary';
import { useSheet } from '../../components/sheets/SheetContext';
import { Text, type TextProps } from '../../components/Text';
import { splitJapaneseRuns } from '../../lib/splitJapaneseRuns';
import { useColors } from '../../theme/ThemeProvider';
import { LookupSheet } from './search/LookupSheet';
import { useOpenWord } from './useOpenWord';

/** Underlines would clutter a text with a higher ratio of Japanese characters. */
const MAX_UNDERLINED_RATIO = 0.5;

/** Without a long-press handler, the press that selects text also calls `onPress`. */
function ignoreLongPress() {}

/** Users' text in which a tap on Japanese opens the dictionary in a sheet. */
export function LookupText({ children, ...props }: TextProps & { children: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openSheet = useSheet();
  const openWord = useOpenWord();
  const runs = useMemo(() => splitJapaneseRuns(children, MAX_QUERY_LENGTH), [children]);
  const japaneseLength = runs.reduce((sum, run) => sum + (run.isJapanese ? run.text.length : 0), 0);
  const isUnderlined = japaneseLength <= children.length * MAX_UNDERLINED_RATIO;

  async function lookUpText(query: string) {
    const entry = await openSheet<EntrySummary>({
      title: t('dictionary.title'),
      isTall: true,
      render: (close) => <LookupSheet query={query} onOpen={close} />,
    });
    if (entry) openWord(entry);
  }

  return (
    <Text selectable {...props}>
      {runs.map(({ text, isJapanese }, index) =>
        isJapanese ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => lookUpText(text)}
            onLongPress={ignoreLongPress}
            style={{
              textDecorationLine: isUnderlined ? 'underline' : 'none',
              textDecorationStyle: 'dotted',
              textDecorationColor: colors.tertiary,
            }}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
