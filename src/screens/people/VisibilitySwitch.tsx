import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Radar from 'lucide-react-native/icons/radar';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateMeMutation } from '../../api/account';
import { Button } from '../../components/Button';
import { useCityPicker } from '../../components/CityPicker';
import { Icon } from '../../components/Icon';
import { useSheet } from '../../components/sheets/SheetContext';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useCurrentUser } from '../../store/hooks';

const CONSENT_POINTS = [
  { key: 'audience', icon: Eye },
  { key: 'rounding', icon: Radar },
  { key: 'blocking', icon: UserRoundX },
  { key: 'erasure', icon: Eraser },
] as const;

function ConsentExplanation({ onAnswer }: { onAnswer: (hasAgreed: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-4">
      {CONSENT_POINTS.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3 pb-2">
          <Icon source={icon} color="secondary" />
          <Text color="secondary" className="flex-1">
            {t(`people.consent.${key}`)}
          </Text>
        </View>
      ))}
      <Button label={t('people.consent.confirm')} onPress={() => onAnswer(true)} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onAnswer(false)} />
    </View>
  );
}

/** Opts the member in, after an explanation, or out. */
export function VisibilitySwitch({ onOptIn }: { onOptIn: () => unknown }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openSheet = useSheet();
  const pickCity = useCityPicker();
  const showToast = useToast();
  const runMemberAction = useMemberAction();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const isDiscoverable = user?.discoverable ?? false;

  async function optIn() {
    const hasAgreed = await openSheet<boolean>({
      title: t('people.consent.title'),
      render: (close) => <ConsentExplanation onAnswer={close} />,
    });
    if (!hasAgreed) return;
    // Members without a position of their own search by city.
    const newCity = user?.city ? undefined : await pickCity();
    await updateMe({ discoverable: true, cityId: newCity?.id }).unwrap();
    onOptIn();
  }

  async function optOut() {
    await updateMe({ discoverable: false }).unwrap();
    showToast({ message: t('people.visibility.optedOut') });
  }

  return (
    <View className="mx-4 border-b border-border">
      <SwitchRow
        title={t('people.visibility.title')}
        description={t(isDiscoverable ? 'people.visibility.on' : 'people.visibility.off')}
        value={isDiscoverable}
        isDisabled={isLoading}
        onChange={(isOn) => runMemberAction(isOn ? optIn : optOut)}
      />
    </View>
  );
}
