import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';

interface FilterSheetFrameProps {
  onApply: () => void;
  onReset: () => void;
  children: ReactNode;
}

/** The fields of a filter sheet, above its reset and apply buttons. */
export function FilterSheetFrame({ onApply, onReset, children }: FilterSheetFrameProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-4 px-4">
      {children}
      <View className="flex-row gap-2 pt-1">
        <Button
          variant="secondary"
          label={t('common.clearFilters')}
          onPress={onReset}
          className="flex-1"
        />
        <Button label={t('common.search')} onPress={onApply} className="flex-1" />
      </View>
    </View>
  );
}
