import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { useSheet } from './SheetContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Returns `askConfirmation`, which resolves to true only when the user confirms. */
export function useConfirmation() {
  const { t } = useTranslation();
  const openSheet = useSheet();

  return async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, isDestructive } = confirmation;
    const isConfirmed = await openSheet<boolean>({
      title,
      render: (close) => (
        <View className="gap-2 px-4">
          <Text color="secondary" className="pb-3">
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={() => close(false)} />
        </View>
      ),
    });
    return isConfirmed === true;
  };
}
