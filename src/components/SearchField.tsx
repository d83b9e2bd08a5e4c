import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';

const FRAME_CLASSES = 'min-h-12 flex-row items-center gap-2.5 rounded-control bg-muted px-3.5';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className={FRAME_CLASSES}>
      <Icon source={Search} size={20} color="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          size={20}
          color="tertiary"
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
          className="-mr-3.5"
        />
      )}
    </View>
  );
}

/** Looks like a search field and opens the screen that has the real one. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className={FRAME_CLASSES}>
      <Icon source={Search} size={20} color="tertiary" />
      <Text variant="prose" color="tertiary" numberOfLines={1} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
