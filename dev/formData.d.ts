import type { FormPart } from '../src/device/DeviceServices';

// This project checks src/ against the DOM's types, which lack React Native's file descriptor.
declare global {
  interface FormData {
    append(name: string, value: FormPart): void;
  }
}
