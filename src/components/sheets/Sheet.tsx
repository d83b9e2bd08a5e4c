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
import { CacheRecoveryBoundary } from '../CacheRecoveryBoundary';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { InsideSheetContext } from './SheetContext';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const TALL_SNAP_POINTS = ['92%'];
const CLOSED_INDEX = -1;

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});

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

  // The library skips onClose when a keyboard or height change interrupts the closing animation.
  function dismissWhenClosing(_fromIndex: number, toIndex: number) {
    if (toIndex === CLOSED_INDEX) onDismiss();
  }

  return (
    <View
      collapsable={false}
      aria-hidden={isClosing}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, isClosing ? styles.closing : styles.open]}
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
        onAnimate={dismissWhenClosing}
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
          <InsideSheetContext value>
            <CacheRecoveryBoundary>{children}</CacheRecoveryBoundary>
          </InsideSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
