import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Schemas } from '../../../api/types';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { getLocalName } from '../../../lib/getLocalName';
import { useLanguage } from '../../../store/hooks';
import { useColors } from '../../../theme/ThemeProvider';
import { GUTTER } from '../../../theme/tokens';
import { buildLandPath, decodeCoastlines, layOutCityLabels, type Box } from './mapGeometry';

const HEIGHT = 200;
const MAX_CITY_COUNT = 10;
const SCALE_BAR_WIDTH = 50;
/** The distance that the scale bar spans at each zoom level. */
const SCALE_BAR_KM = { near: 10, middle: 25, far: 50 };
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-3-6-11-12-11-20a11 11 0 0 1 22 0C11-12 3-6 0 0Z';

/** The pin, the scale bar and the zoom buttons. */
function listReservedBoxes(width: number): Box[] {
  return [
    { left: width / 2 - 12, top: HEIGHT / 2 - 32, width: 24, height: 32 },
    { left: 0, top: HEIGHT - 36, width: SCALE_BAR_WIDTH + 20, height: 36 },
    { left: width - 54, top: HEIGHT - 98, width: 54, height: 98 },
  ];
}

/** Spans the screen between its gutters. */
export function PlaceMap({ place }: { place: Schemas['Place'] }) {
  const { lat, lng, country } = place;
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const [scaleKm, setScaleKm] = useState(SCALE_BAR_KM.middle);
  const viewport = useMemo(
    () => ({ centre: { lat, lng }, width, height: HEIGHT, kmPerPoint: scaleKm / SCALE_BAR_WIDTH }),
    [lat, lng, width, scaleKm],
  );
  const rings = useMemo(() => decodeCoastlines(country), [country]);
  const landPath = useMemo(() => buildLandPath(rings, viewport), [rings, viewport]);
  const cities = place.nearbyCities.map((city) => ({
    ...city,
    name: getLocalName(city, language),
  }));
  const labels = layOutCityLabels(cities, viewport, listReservedBoxes(width)).slice(
    0,
    MAX_CITY_COUNT,
  );
  const { near, middle, far } = SCALE_BAR_KM;

  return (
    <View className="mx-4 overflow-hidden rounded-card border border-border bg-info-subtle">
      <View accessible role="img" aria-label={t('places.map', { name: place.name })}>
        <Svg width={width} height={HEIGHT}>
          <Rect width={width} height={HEIGHT} fill={colors.info} fillOpacity={0.12} />
          <Path
            d={landPath}
            fill={colors.muted}
            stroke={colors.info}
            strokeOpacity={0.4}
            strokeLinejoin="round"
          />
          {labels.map(({ name, x, y }) => (
            <Circle key={`${name}${x}`} cx={x} cy={y} r={2.5} fill={colors.tertiary} />
          ))}
          <Path
            d={`M12 ${HEIGHT - 16}v5h${SCALE_BAR_WIDTH}v-5`}
            fill="none"
            stroke={colors.secondary}
          />
          <G transform={`translate(${width / 2} ${HEIGHT / 2})`}>
            <Path d={PIN_PATH} fill={colors.brand} stroke={colors.background} strokeWidth={1.5} />
            <Circle cy={-20} r={4} fill={colors.background} />
          </G>
        </Svg>
        {labels.map(({ name, x, box }) => (
          <Text
            key={`${name}${x}`}
            variant="tab"
            color="secondary"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ position: 'absolute', ...box }}
          >
            {name}
          </Text>
        ))}
        <Text
          variant="tab"
          weight="regular"
          color="secondary"
          allowFontScaling={false}
          className="absolute bottom-3.5 left-3 text-center"
          style={{ width: SCALE_BAR_WIDTH }}
        >
          {`${scaleKm} km`}
        </Text>
      </View>
      <View className="absolute bottom-2 right-2 rounded-control border border-border bg-surface">
        <IconButton
          icon={Plus}
          size={18}
          label={t('places.zoomIn')}
          isDisabled={scaleKm === near}
          onPress={() => setScaleKm(scaleKm === far ? middle : near)}
        />
        <IconButton
          icon={Minus}
          size={18}
          label={t('places.zoomOut')}
          isDisabled={scaleKm === far}
          onPress={() => setScaleKm(scaleKm === near ? middle : far)}
          className="border-t border-border"
        />
      </View>
    </View>
  );
}
