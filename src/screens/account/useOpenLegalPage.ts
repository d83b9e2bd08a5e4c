import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLanguage } from '../../store/hooks';

export const LEGAL_PAGES = ['terms', 'rules', 'privacy'] as const;

/** Returns `openLegalPage`, which shows one of the server's pages in the browser. */
export function useOpenLegalPage() {
  const { serverUrl } = useDeviceServices();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (page: (typeof LEGAL_PAGES)[number]) =>
    openUrl(`${serverUrl}/legal/${page}?language=${language}`);
}
