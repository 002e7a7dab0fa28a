import type { Channel } from '@/api/types';

import type { UserOptions } from '../scenario';
import { TEST_LOGINS } from './logins';

export interface DemoPromoter {
  profile: UserOptions & { email: string };
  /** Multiplies each campaign's `dailyClickCount`. */
  trafficWeight: number;
  /** Each click takes one of these at random, so a repeat raises a channel's share. */
  channels: Channel[];
  deletedDaysAgo?: number;
}

export const DEMO_PROMOTERS: DemoPromoter[] = [
  {
    profile: { email: TEST_LOGINS.promoter, displayName: 'Maya Chen' },
    trafficWeight: 1,
    channels: ['instagram', 'instagram', 'instagram', 'tiktok', 'tiktok', 'whatsapp', 'direct'],
  },
  {
    profile: { email: TEST_LOGINS.both },
    trafficWeight: 0.35,
    channels: ['instagram', 'email', 'direct'],
  },
  {
    profile: { email: 'diego@example.com', displayName: 'Diego Alvarez', country: 'MX' },
    trafficWeight: 0.3,
    channels: ['youtube', 'youtube', 'x'],
  },
  {
    profile: {
      email: 'lena@example.com',
      displayName: 'Lena Vogt',
      country: 'DE',
      currency: 'EUR',
    },
    trafficWeight: 0.2,
    channels: ['website', 'email'],
  },
  {
    profile: { email: 'hanako@example.com', displayName: '山田 花子', country: 'JP' },
    trafficWeight: 0.12,
    channels: ['x', 'tiktok'],
  },
  {
    profile: { email: 'noah@example.com', displayName: 'Noah Bell' },
    trafficWeight: 0.15,
    channels: ['facebook', 'whatsapp'],
    deletedDaysAgo: 6,
  },
];
