import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { Schemas } from '../../api/types';
import { Icon, type IconSource } from '../../components/Icon';
import type { ColorRole } from '../../theme/tokens';

type Condition = Schemas['WeatherCondition'];

const ICONS: Record<Condition, { source: IconSource; color: ColorRole }> = {
  sunny: { source: Sun, color: 'gold' },
  partly_cloudy: { source: CloudSun, color: 'gold' },
  cloudy: { source: Cloud, color: 'tertiary' },
  fog: { source: CloudFog, color: 'tertiary' },
  showers: { source: CloudSunRain, color: 'info' },
  rain: { source: CloudRain, color: 'info' },
  storm: { source: CloudLightning, color: 'info' },
  snow: { source: Snowflake, color: 'info' },
};

export const CONDITIONS = Object.keys(ICONS) as Condition[];

export function ConditionIcon({ condition, size }: { condition: Condition; size: number }) {
  return <Icon {...ICONS[condition]} size={size} />;
}
