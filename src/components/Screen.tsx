import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** Shown before the title, such as the logo or an avatar. */
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  /** A tab's root has a larger title and no back button, and the tab bar covers the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The header and the safe area of every screen. */
export function Screen({ title, titleAccessory, actions, isTab = false, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {/* With large text, a tab's actions move below its title instead of truncating it. */}
      <View
        className={`flex-row items-center gap-x-2 py-1.5 pr-1.5 ${isTab ? 'flex-wrap pl-4' : 'pl-1.5'}`}
      >
        {!isTab && (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
        {titleAccessory}
        <View className={isTab ? 'grow' : 'flex-1'}>
          {title !== undefined && (
            <Text role="heading" variant={isTab ? 'screenTitle' : 'sectionTitle'} numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        <View className="min-h-11 flex-row items-center">{actions}</View>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
