import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 4500;
/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: ToastContent) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns `showToast`. A new toast replaces the current one. */
export const useToast = () => useContext(ToastContext);

function Toast({ toast, onDismiss }: { toast: ToastContent; onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        className="min-h-12 flex-row items-center gap-3 rounded-control bg-primary px-4"
        style={{ boxShadow: shadows.floating }}
      >
        <Text color="background" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-11 min-w-11 justify-center"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text weight="bold" color="background" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
