import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Synchronous storage that persists across restarts. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SplashScreen {
  hide(): void;
}

export interface Speech {
  /** Interrupts any current utterance. Resolves when the text is queued, not when it ends. */
  speakJapanese(text: string): Promise<'spoken' | 'no_voice'>;
  stop(): void;
}

/** A local image file. It is serialisable, so a draft can hold it. */
export interface PickedImage {
  uri: string;
  fileName: string;
  type: string;
}

export interface PickImagesOptions {
  source: 'camera' | 'library';
  /** The maximum image count, 1 or more. The camera returns one image. */
  limit: number;
}

type PickImagesResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** A file value for `FormData.append`. React Native reads the file at `uri` during the upload. */
export type FormPart = Blob | { uri: string; name: string; type: string };

export interface ImagePicker {
  pickImages(options: PickImagesOptions): Promise<PickImagesResult>;
  createFormPart(image: PickedImage): Promise<FormPart>;
}

/**
 * `denied`: no permission, and a request may still prompt.
 * `blocked`: only the system settings can grant the permission.
 * `disabled`: location services are off or unavailable.
 */
export type PositionResult =
  | { status: 'located'; lat: number; lng: number }
  | { status: 'denied' | 'blocked' | 'disabled' | 'timeout' };

export interface Geolocation {
  /** Never prompts, so it reports a missing permission as `denied`, never as `blocked`. */
  getPositionIfPermitted(): Promise<PositionResult>;
  /** Prompts for the permission if the system still allows it. */
  requestPosition(): Promise<PositionResult>;
}

export interface LinearGradientProps {
  colors: (string | number)[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The web view fills its parent. */
export interface VideoWebViewProps {
  url: string;
  /** Decides on each top-level navigation and each new window. */
  isNavigationAllowed: (url: string) => boolean;
  onLoad: () => void;
  onError: () => void;
}

/** The picker is shown while mounted: a dialog on Android, inline on iOS. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  language: string;
  colorScheme: 'light' | 'dark';
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface DeviceComponents {
  LinearGradient: ComponentType<LinearGradientProps>;
  VideoWebView: ComponentType<VideoWebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** Everything that the app takes from a native module. The entry point supplies it. */
export interface DeviceServices {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** A lower-case ISO 639 code without a region, such as `vi` or `ja`. */
  systemLanguage: string;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  splashScreen: SplashScreen;
  speech: Speech;
  imagePicker: ImagePicker;
  geolocation: Geolocation;
  components: DeviceComponents;
}
