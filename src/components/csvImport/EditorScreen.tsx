import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';

const MODES = ['single', 'csv'] as const;
type Mode = (typeof MODES)[number];

/** A screen with two forms: one for a single row and one for pasted CSV. */
export function EditorScreen({ title, forms }: { title: string; forms: Record<Mode, ReactNode> }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>('single');
  const options = MODES.map((value) => ({ value, label: t(`csvImport.modes.${value}`) }));
  return (
    <Screen title={title}>
      <View className="px-4 pb-2">
        <SegmentedControl options={options} value={mode} onChange={setMode} />
      </View>
      {forms[mode]}
    </Screen>
  );
}
