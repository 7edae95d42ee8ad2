import type {
  Backend,
  FileRequest,
  Monitor,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
  ScanOutcome,
} from '@iol/contract';
import type { Language, PasskeyMishap, VerdictColour } from '@iol/domain';
import {
  createContext,
  use,
  type ComponentType,
  type FunctionComponent,
  type JSXElementConstructor,
  type ReactNode,
} from 'react';

export interface SeenCode {
  text: string;
  /** A DataMatrix or QR code, as against a 1D barcode. */
  isMatrix: boolean;
}

export type CameraState =
  { kind: 'starting' | 'denied' | 'unavailable' } | { kind: 'ready'; hasTorch: boolean; canZoom: boolean };

export interface CameraProps {
  torch: boolean;
  zoomed: boolean;
  /** Fires for every frame that holds a code. */
  onCodes(codes: SeenCode[]): void;
  onState(state: CameraState): void;
}

export interface Scanner {
  /** Fills its parent, and asks for permission when it mounts. */
  Camera: ComponentType<CameraProps>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?(): void;
  /** Absent where there are no keyboard scanners. */
  onKeyboardScan?(listener: (code: string) => void): () => void;
}

/** JSON values that outlive a restart. Operations take effect in the order they are asked. */
export interface Cache {
  /** The values whose keys start with the prefix, by key. */
  read<Value>(prefix: string): Promise<Record<string, Value>>;
  write(key: string, value: unknown): Promise<void>;
  erase(keys: string[]): Promise<void>;
}

export interface Documents {
  /** Downloads a file and shows or saves it. Rejects with an `ApiError`. */
  open(request: FileRequest): Promise<void>;
}

/** Why the device gave no credential. `dismissed` also covers having none to offer. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyCreationOptions): Promise<PasskeyAttestation | PasskeyMishap>;
  get(options: PasskeyRequestOptions): Promise<PasskeyAssertion | PasskeyMishap>;
}

export interface Haptics {
  signal(verdict: VerdictColour): void;
}

export interface Locale {
  deviceLanguageTag(): string | undefined;
  /** Tells screen readers which language the app speaks. */
  declare?(language: Language): void;
}

export interface Network {
  onChange(listener: (connected: boolean) => void): () => void;
}

export type { Monitor, PasskeyMishap, ScanOutcome };

export interface Links {
  prefixes: string[];
  /** Where the browser build lives, when not at the root. */
  basePath?: string;
  /** How links reach a phone. A browser has its address bar instead. */
  getInitialURL?(): Promise<string | null | undefined>;
  subscribe?(listener: (url: string) => void): () => void;
}

/** A stack navigator of React Navigation. */
export interface ScreenStack {
  Navigator: JSXElementConstructor<{
    initialRouteName?: string;
    screenOptions: { headerShown: false };
    children: ReactNode;
  }>;
  Screen: ComponentType<{ name: string; component: FunctionComponent<{ route: { name: string; params?: object } }> }>;
}

export interface Ports {
  backend: Backend;
  scanner: Scanner;
  cache: Cache;
  documents: Documents;
  passkeys: Passkeys;
  haptics: Haptics;
  locale: Locale;
  network: Network;
  monitor: Monitor;
  links: Links;
  Stack: ScreenStack;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('Screens run inside createApp');
  return ports;
}
