import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeProvider';
import { GUTTER, radii } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { InsideSheetContext } from './SheetContext';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  title?: string;
  isTall?: boolean;
  isClosing: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

export function Sheet({ title, isTall = false, isClosing, onDismiss, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isClosing, onDismiss]);

  return (
    <View
      aria-hidden={isClosing}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? 'none' : 'auto' }]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
        handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
        onClose={onDismiss}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
        >
          {title !== undefined && (
            <View className="flex-row items-center pb-1 pl-4 pr-1.5">
              <Text role="heading" variant="sectionTitle" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} color="tertiary" label={t('common.close')} onPress={onDismiss} />
            </View>
          )}
          <InsideSheetContext value>{children}</InsideSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
