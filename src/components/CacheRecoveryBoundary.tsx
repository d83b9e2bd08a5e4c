import { Component, type ReactNode } from 'react';
import type { KeyValueStorage } from '../device/DeviceServices';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { CacheReadContext } from '../hooks/useCachedQuery';

interface BoundaryProps {
  storage: KeyValueStorage;
  children: ReactNode;
}

interface BoundaryState {
  failure: { error: unknown } | null;
}

class Boundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = { failure: null };
  private readonly readKeys = new Set<string>();
  private readonly recordRead = (key: string) => void this.readKeys.add(key);

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  override componentDidCatch() {
    for (const key of this.readKeys) this.props.storage.remove(key);
    this.readKeys.clear();
    this.setState({ failure: null });
  }

  override render() {
    const { failure } = this.state;
    if (failure && this.readKeys.size === 0) throw failure.error;
    if (failure) return null;
    return <CacheReadContext value={this.recordRead}>{this.props.children}</CacheReadContext>;
  }
}

/**
 * When `children` throw after reading cached values, removes those values and mounts the
 * children again. Any other error goes on to the app's `ErrorBoundary`.
 */
export function CacheRecoveryBoundary({ children }: { children: ReactNode }) {
  const { storage } = useDeviceServices();
  return <Boundary storage={storage}>{children}</Boundary>;
}
