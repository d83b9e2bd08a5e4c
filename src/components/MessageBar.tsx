import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SubmitStatus } from './form/SubmitStatus';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface MessageBarProps {
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
  error?: string;
  isOffline?: boolean;
  /** Shown before the input, such as a button that attaches an image. */
  accessory?: ReactNode;
}

/** The input below a thread or a chat. Put it and the list in a `KeyboardSafeView`. */
export function MessageBar(props: MessageBarProps) {
  const { value, onChange, placeholder, sendLabel, canSend, onSend, error, accessory } = props;
  return (
    <View className="gap-1 border-t border-border bg-background px-3 py-2">
      <SubmitStatus isOffline={props.isOffline ?? false} error={error} />
      <View className="flex-row items-end gap-2">
        {accessory}
        <View className="min-h-11 flex-1 flex-row items-center rounded-control bg-muted px-3.5">
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={onChange}
            style={{ maxHeight: 120, paddingVertical: 10 }}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          size={20}
          label={sendLabel}
          color="on-brand"
          isDisabled={!canSend}
          onPress={onSend}
          className={`rounded-control ${canSend ? 'bg-brand' : 'bg-muted'}`}
        />
      </View>
    </View>
  );
}
