import type { Channel } from '@/api/types';
import type { IconName } from '@/components/Icon';

/** The channels that a promoter can choose. The server assigns `direct` and `code` itself. */
export const SHARE_CHANNELS = [
  'instagram',
  'tiktok',
  'whatsapp',
  'youtube',
  'facebook',
  'x',
  'email',
  'website',
] as const satisfies readonly Channel[];

export type ShareChannel = (typeof SHARE_CHANNELS)[number];

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  direct: 'link-variant',
  instagram: 'instagram',
  tiktok: 'music-note',
  whatsapp: 'whatsapp',
  youtube: 'youtube',
  facebook: 'facebook',
  x: 'at',
  email: 'email-outline',
  website: 'web',
  code: 'qrcode',
};
