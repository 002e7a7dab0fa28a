import type { AxiosRequestConfig } from 'axios';
import { createContext, use } from 'react';

import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { EventStream } from './eventStream';
import type { Passkeys } from './passkeys';
import type { Push } from './push';
import type { SystemAppearance } from './systemAppearance';
import type { TokenStore } from './tokenStore';
import type { Uploads } from './uploads';

// Only types are re-exported, so that importing this module loads no native module.
export type { Billing, BillingResult, Plan } from './billing';
export type { Connectivity } from './connectivity';
export type { EventStream } from './eventStream';
export type { Passkeys, WebAuthnJson } from './passkeys';
export type { Push, PushMessage, PushPermission } from './push';
export type { Credentials } from './tokenStore';
export type { PickedImage, Uploads } from './uploads';

/** Everything that differs between a release, the development preview and a test. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  /** This app's page in the platform's store. */
  storeUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  billing: Billing;
  connectivity: Connectivity;
  eventStream: EventStream;
  passkeys: Passkeys;
  push: Push;
  systemAppearance: SystemAppearance;
  tokenStore: TokenStore;
  uploads: Uploads;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
