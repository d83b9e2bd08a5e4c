import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormStatus } from '../../hooks/useForm';
import { GUTTER } from '../../theme/tokens';
import { BottomBar } from '../BottomBar';
import { Notice } from '../Notice';
import { useConfirmation } from '../sheets/useConfirmation';
import { SubmitButton } from './SubmitButton';

/** Keeps the focused field above the submit bar, which rides on the keyboard. */
const SUBMIT_BAR_CLEARANCE = 120;

interface FormBodyProps {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  async function confirmDiscard() {
    const isConfirmed = await askConfirmation({
      title: t('common.discardDraftTitle'),
      message: t('common.discardDraftMessage'),
      confirmLabel: t('common.discardDraft'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Notice
      icon={FilePen}
      message={t('common.draftRestored')}
      action={{ label: t('common.discardDraft'), onPress: confirmDiscard }}
    />
  );
}

/** The scrolling fields and the submit bar of a form that fills a `Screen`. */
export function FormBody({ form, submitLabel, children }: FormBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BAR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ padding: GUTTER, paddingTop: 8, gap: 18 }}
      >
        {form.isDraftRestored && <RestoredDraftNotice onDiscard={form.discardDraft} />}
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar>
          <SubmitButton form={form} label={submitLabel} canHideFields />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
