import { createContext, useContext, type PropsWithChildren } from 'react';
import type { DeviceServices } from './DeviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function DeviceServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: DeviceServices }>) {
  return (
    <DeviceServicesContext.Provider value={services}>{children}</DeviceServicesContext.Provider>
  );
}

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesProvider ancestor');
  return services;
}
