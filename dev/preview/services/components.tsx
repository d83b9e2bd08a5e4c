import { View } from 'react-native';
import type {
  DatePickerProps,
  LinearGradientProps,
  VideoWebViewProps,
} from '../../../src/device/DeviceServices';

export function LinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: LinearGradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${angle}rad, ${stops.join(', ')})`;
  return (
    <View style={style}>
      <div style={{ position: 'absolute', inset: 0, backgroundImage }} />
      {children}
    </View>
  );
}

/** A page cannot inspect an iframe's navigations, so the sandbox blocks those that leave it. */
export function VideoWebView({ url, onLoad, onError }: VideoWebViewProps) {
  // A browser reports no failed iframe and React does not listen for one; a scenario sends the event.
  function listenForError(frame: HTMLIFrameElement | null) {
    frame?.addEventListener('error', onError);
    return () => frame?.removeEventListener('error', onError);
  }
  return (
    <iframe
      ref={listenForError}
      title={url}
      src={url}
      sandbox="allow-scripts allow-same-origin"
      allowFullScreen
      onLoad={onLoad}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}

export function DatePicker({
  value,
  minimumDate,
  language,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  return (
    <input
      type="date"
      lang={language}
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onSelect(target.value);
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') onDismiss();
      }}
      style={{ colorScheme, color: 'FieldText', padding: 12, borderRadius: 12 }}
    />
  );
}
