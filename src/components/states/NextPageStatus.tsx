import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useColors } from '../../theme/ThemeProvider';
import { Button } from '../Button';

export function NextPageStatus({ nextPage }: Pick<PagedQuery<unknown>, 'nextPage'>) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!nextPage) return null;
  return (
    <View className="items-center p-4">
      {nextPage.hasFailed ? (
        <Button
          variant="secondary"
          isCompact
          label={t('common.retryNextPage')}
          onPress={nextPage.load}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.tertiary} />
      )}
    </View>
  );
}
