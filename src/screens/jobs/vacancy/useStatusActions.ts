import CircleOff from 'lucide-react-native/icons/circle-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import type { MenuAction } from '../../../components/sheets/useActionMenu';
import { useToast } from '../../../components/Toast';
import type { Vacancy } from '../../../lib/vacancy';

/**
 * The menu action that closes or reopens a job or an order. After the last day there is none: an
 * edit of the date reopens it. `setStatus` rejects with the request's error, as `unwrap()` does.
 */
export function useStatusActions(
  vacancy: Vacancy,
  setStatus: (status: Schemas['VacancyStatus']) => Promise<unknown>,
): MenuAction[] {
  const { t } = useTranslation();
  const showToast = useToast();
  if (vacancy.status === 'hidden' || vacancy.daysLeft < 0) return [];
  const nextStatus = vacancy.status === 'open' ? 'closed' : 'open';

  async function changeStatus() {
    await setStatus(nextStatus);
    showToast({ message: t(`jobs.vacancy.statusChanged.${nextStatus}`) });
  }

  const icon = nextStatus === 'closed' ? CircleOff : RotateCcw;
  return [{ label: t(`jobs.vacancy.changeStatus.${nextStatus}`), icon, onPress: changeStatus }];
}
