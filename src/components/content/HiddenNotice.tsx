import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Labels hidden content for the two who can still open it: its author and moderators. */
export function HiddenNotice({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon={EyeOff}
      title={t('content.statuses.hidden')}
      message={t('content.hiddenMessage')}
      className={className}
    />
  );
}
