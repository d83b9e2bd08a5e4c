import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '../../api/notifications';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { QueryScrollView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMemberAction } from '../../hooks/useMemberAction';

const KINDS = ['reply', 'message', 'moderation'] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const query = useCachedQuery(['notificationSettings'], useGetNotificationSettingsQuery());
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  return (
    <Screen title={t('me.rows.NotificationSettings')}>
      <QueryScrollView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {(settings) => (
          <View className="gap-1 px-4">
            <Notice icon={BellOff} message={t('notifications.inAppOnly')} className="my-2" />
            {KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                title={t(`notifications.kinds.${kind}.title`)}
                description={t(`notifications.kinds.${kind}.description`)}
                value={settings[kind]}
                isDisabled={query.isFromCache}
                onChange={(value) =>
                  runMemberAction(() => updateSettings({ ...settings, [kind]: value }).unwrap())
                }
              />
            ))}
          </View>
        )}
      </QueryScrollView>
    </Screen>
  );
}
