import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const CONTACT_ICONS = { phone: Phone, email: Mail, web: ExternalLink };

interface JobContactProps {
  contact: string;
  link: Schemas['ContactLink'];
}

export function ContactRow({ contact, link }: JobContactProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <DetailRow
      icon={CONTACT_ICONS[link.type]}
      label={t('jobs.fields.contact')}
      value={contact}
      onPress={() => openUrl(link.url)}
    />
  );
}

export function ContactBar({ link }: Pick<JobContactProps, 'link'>) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <BottomBar>
      <Button
        icon={CONTACT_ICONS[link.type]}
        label={t(`jobs.contactActions.${link.type}`)}
        onPress={() => openUrl(link.url)}
      />
    </BottomBar>
  );
}
