import { randomUUID } from 'node:crypto';

import type {
  Brand,
  Campaign,
  Channel,
  Config,
  Conversion,
  Funding,
  Notification,
  Passkey,
  PostbackLogEntry,
  User,
  Withdrawal,
} from '@/api/types';
import type { components } from '@/api/schema';

export type Topic = components['schemas']['Topic'];
export type PayoutMode = 'complete' | 'fail' | 'payThenTimeOut';
export type ConversionState =
  'pending' | 'awaiting_funds' | 'available' | 'processing' | 'paid' | 'rejected' | 'voided';

/** The fields of a campaign that are stored rather than derived. */
export type CampaignFields = Required<
  Omit<Campaign, 'brand' | 'linkId' | 'paymentRecord' | 'totals'>
>;

/** The fields of a campaign that a click locks. */
export type Terms = Pick<Campaign, 'commissionValue' | 'cookieDays' | 'holdDays'>;

export interface Tracking {
  secret: string;
  previousSecret: { value: string; expiresAt: string } | null;
  wrongSecretSeenAt: string | null;
  log: PostbackLogEntry[];
}

export interface CampaignRow extends CampaignFields {
  brand: Brand;
  requestId: string | null;
  tracking: Tracking;
}

export interface ClickRow {
  id: string;
  channel: Channel;
  clickedAt: string;
  terms: Terms;
}

export interface LinkRow {
  id: string;
  code: string;
  campaign: CampaignRow;
  promoter: User;
  clicks: ClickRow[];
  createdAt: string;
  isDeleted: boolean;
}

export interface ConversionRow extends Pick<
  Conversion,
  | 'id'
  | 'source'
  | 'saleAmount'
  | 'refundedAmount'
  | 'commission'
  | 'currency'
  | 'occurredAt'
  | 'approvableAt'
  | 'approvedAt'
  | 'cancellationCause'
  | 'rejectionReason'
  | 'voidedAt'
> {
  link: LinkRow;
  state: ConversionState;
  channel: Channel;
  terms: Terms;
  orderRef: string;
  refundRefs: string[];
}

export interface WithdrawalRow extends Withdrawal {
  conversions: ConversionRow[];
  /** Set when the provider paid and then timed out, so the retry cannot fail. */
  retryAt: string | null;
}

export interface Stream {
  userId: string;
  token: string;
  send: (topic: Topic) => void;
  sendKeepAlive: () => void;
  close: () => void;
}

/** Everything that the fake server stores. Each list is ordered newest first. */
export class State {
  config: Config = {
    latestVersion: '1.0.0',
    minVersion: '1.0.0',
    supportEmail: 'support@vouchmint.example',
  };
  clockOffsetMs = 0;
  payoutMode: PayoutMode = 'complete';

  users: User[] = [];
  sessions: { token: string; user: User }[] = [];
  codes: { email: string; code: string; expiresAt: string }[] = [];
  passkeys: { user: User; credentialId: string; passkey: Passkey }[] = [];
  challengeIds = new Set<string>();
  streams = new Set<Stream>();
  notifications: { userId: string; notification: Notification }[] = [];

  brands: Brand[] = [];
  brandsByReceipt = new Map<string, Brand>();
  campaigns: CampaignRow[] = [];
  links: LinkRow[] = [];
  conversions: ConversionRow[] = [];
  fundings: Funding[] = [];
  withdrawals: WithdrawalRow[] = [];
  filesById = new Map<string, Blob>();

  constructor(
    readonly publicUrl: string,
    readonly onCodeSent?: (email: string, code: string) => void,
  ) {}

  /** The server's time, in the ISO 8601 form that sorts chronologically as text. */
  get now(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  /** Stores `file` and returns its URL. */
  saveFile(file: Blob): string {
    const id = randomUUID();
    this.filesById.set(id, file);
    return `${this.publicUrl}/files/${id}`;
  }
}
