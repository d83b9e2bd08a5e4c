import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../DeviceServices';

// The id names the file on disk: changing it orphans what users have stored.
export const storage: KeyValueStorage = createMMKV({ id: 'hasu' });
