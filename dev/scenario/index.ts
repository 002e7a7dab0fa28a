import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '@/api/client';
import type { components } from '@/api/schema';
import type {
  Brand,
  Campaign,
  Channel,
  Conversion,
  CreateBrandRequest,
  CreateCampaignRequest,
  Link,
  UpdateUserRequest,
  User,
} from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';

import { createFetchAdapter } from './fetchAdapter';
import { ServerControls } from './ServerControls';

type Schemas = components['schemas'];
type CampaignFields = Partial<CreateCampaignRequest>;
type CampaignReference = Pick<Campaign, 'id' | 'brandId'>;

export interface Account {
  token: string;
  user: User;
  api: ApiClient;
}

export interface BrandOwner extends Account {
  brand: Brand;
}

/** A published campaign that a promoter has joined. */
export interface Referral {
  owner: BrandOwner;
  promoter: Account;
  campaign: Campaign;
  link: Link;
}

export interface UserOptions extends UpdateUserRequest {
  email?: string;
  /** Sets the account's own address as its payout email. */
  hasPayoutEmail?: boolean;
}

export interface BrandOwnerOptions extends UserOptions {
  brand?: Partial<CreateBrandRequest>;
  hasPlan?: boolean;
}

interface ConversionOptions extends Partial<Schemas['PostbackRequest']> {
  channel?: Channel;
}

const SANDBOX_PLAN_ID = 'brand_monthly';
const DEFAULT_PROFILE = { country: 'US', currency: DEFAULT_CURRENCY };
const DEFAULT_BRAND: CreateBrandRequest = {
  name: 'Ember Roasters',
  website: 'https://ember.example',
  category: 'subscription',
};
const DEFAULT_CAMPAIGN: CreateCampaignRequest = {
  title: 'Fresh beans, monthly',
  destinationUrl: 'https://ember.example/subscribe',
  commissionType: 'percent',
  commissionValue: '12',
};

/** Builds data through the HTTP API, so that the same steps work on the fake and real servers. */
export class Scenario extends ServerControls {
  private readonly adapter = createFetchAdapter(this.connection.fetch);
  private readonly ownersByBrandId = new Map<string, Account>();
  private lastOrderNumber = 10_000;

  /** Returns a typed client, which is signed out without `token`. */
  createClient(token?: string): ApiClient {
    return createApiClient({ baseUrl: this.connection.baseUrl, adapter: this.adapter, token });
  }

  async signIn(email: string): Promise<Account> {
    const api = this.createClient();
    await api.post('/auth/code/request', { body: { email } });
    const code = await this.getCode(email);
    const { token, user } = await api.post('/auth/code/verify', { body: { email, code } });
    return { token, user, api: this.createClient(token) };
  }

  async createUser(options: UserOptions = {}): Promise<Account> {
    const {
      email = `user-${randomUUID().slice(0, 8)}@example.com`,
      hasPayoutEmail,
      ...profile
    } = options;
    const account = await this.signIn(email);
    if (hasPayoutEmail) await account.api.put('/me/payout-email', { body: { email } });
    return { ...account, user: await account.api.patch('/me', { body: profile }) };
  }

  createPromoter(options: UserOptions = {}): Promise<Account> {
    return this.createUser({
      ...DEFAULT_PROFILE,
      displayName: 'Maya Chen',
      roles: ['promoter'],
      hasPayoutEmail: true,
      ...options,
    });
  }

  async createBrandOwner({
    brand: details,
    hasPlan = true,
    ...options
  }: BrandOwnerOptions = {}): Promise<BrandOwner> {
    const owner = await this.createUser({
      ...DEFAULT_PROFILE,
      displayName: 'Sam Okafor',
      roles: ['brand'],
      ...options,
    });
    const brand = await owner.api.post('/brands', { body: { ...DEFAULT_BRAND, ...details } });
    this.ownersByBrandId.set(brand.id, owner);
    return { ...owner, brand: hasPlan ? await this.purchasePlan(owner) : brand };
  }

  uploadLogo(owner: Account, image: Blob): Promise<Brand> {
    const body = new FormData();
    body.append('file', image);
    return owner.api.put('/me/brand/logo', { body });
  }

  /** Activates the owner's plan for 30 days. */
  purchasePlan(owner: Account): Promise<Brand> {
    return owner.api.post('/billing/receipts', {
      body: { receipt: `sandbox:${SANDBOX_PLAN_ID}:${randomUUID()}` },
    });
  }

  createCampaign(owner: Account, fields?: CampaignFields): Promise<Campaign> {
    return owner.api.post('/campaigns', { body: { ...DEFAULT_CAMPAIGN, ...fields } });
  }

  async publishCampaign(owner: Account, fields?: CampaignFields): Promise<Campaign> {
    const { id } = await this.createCampaign(owner, fields);
    return owner.api.post('/campaigns/{id}/publish', { path: { id } });
  }

  joinCampaign(promoter: Account, { id }: Pick<Campaign, 'id'>): Promise<Link> {
    return promoter.api.post('/campaigns/{id}/join', { path: { id } });
  }

  async createReferral(
    fields?: CampaignFields,
    accounts: Partial<Pick<Referral, 'owner' | 'promoter'>> = {},
  ): Promise<Referral> {
    const owner = accounts.owner ?? (await this.createBrandOwner());
    const promoter = accounts.promoter ?? (await this.createPromoter());
    const campaign = await this.publishCampaign(owner, fields);
    return { owner, promoter, campaign, link: await this.joinCampaign(promoter, campaign) };
  }

  /** Opens the link and returns the response, without following a redirect. */
  async openLink({ code }: Pick<Link, 'code'>, channel?: Channel): Promise<Response> {
    const response = await this.fetchPath(channel ? `/r/${code}?c=${channel}` : `/r/${code}`);
    // Reading the body returns the connection to the pool.
    await response.text();
    return response;
  }

  /** Opens the link and returns the click's id. */
  async createClick(link: Pick<Link, 'code'>, channel?: Channel): Promise<string> {
    const { headers, status } = await this.openLink(link, channel);
    const location = headers.get('Location');
    const clickId = location && new URL(location).searchParams.get('rclid');
    if (!clickId) throw new Error(`GET /r/${link.code} returned ${status} without rclid`);
    return clickId;
  }

  async sendPostback(
    campaign: CampaignReference,
    fields: Partial<Schemas['PostbackRequest']>,
  ): Promise<Schemas['PostbackOutcome']> {
    const orderRef = String(++this.lastOrderNumber);
    const secret = fields.secret ?? (await this.getSecret(campaign));
    return this.createClient().post('/postback/{campaignId}', {
      path: { campaignId: campaign.id },
      body: { orderRef, ...fields, secret },
    });
  }

  async sendRefund(
    campaign: CampaignReference,
    fields: Partial<Schemas['RefundRequest']> & { orderRef: string },
  ): Promise<Schemas['PostbackResponse']> {
    const secret = fields.secret ?? (await this.getSecret(campaign));
    return this.createClient().post('/postback/{campaignId}/refund', {
      path: { campaignId: campaign.id },
      body: { secret, refundRef: randomUUID(), ...fields },
    });
  }

  /** Clicks the referral's link and reports a sale, of 50.00 by default. */
  async createConversion(
    { campaign, link }: Pick<Referral, 'campaign' | 'link'>,
    { channel, ...fields }: ConversionOptions = {},
  ): Promise<Conversion> {
    const clickId = await this.createClick(link, channel);
    const outcome = await this.sendPostback(campaign, { clickId, saleAmount: '50', ...fields });
    if ('test' in outcome) throw new Error('a test postback creates no conversion');
    return outcome;
  }

  approveConversion(owner: Account, { id }: Pick<Conversion, 'id'>): Promise<Conversion> {
    return owner.api.post('/conversions/{id}/approve', { path: { id } });
  }

  rejectConversion(
    owner: Account,
    { id }: Pick<Conversion, 'id'>,
    reason = 'The order was cancelled.',
  ): Promise<Conversion> {
    return owner.api.post('/conversions/{id}/reject', { path: { id }, body: { reason } });
  }

  async fundBrand(owner: Account, amount: string, currency = DEFAULT_CURRENCY): Promise<void> {
    const funding = await owner.api.post('/fundings', { body: { amount, currency } });
    await this.settleFunding(funding, 'complete');
  }

  /** Gives a promoter `amount` to withdraw, from one approved and funded conversion. */
  async createAvailableBalance(
    amount: string,
    options: { currency?: string; promoter?: Account } = {},
  ): Promise<Referral> {
    const { currency = DEFAULT_CURRENCY, promoter } = options;
    const referral = await this.createReferral(
      { commissionType: 'fixed', commissionValue: amount, currency },
      { promoter },
    );
    await this.fundBrand(referral.owner, amount, currency);
    await this.approveConversion(referral.owner, await this.createConversion(referral));
    return referral;
  }

  private async getSecret({ id, brandId }: CampaignReference): Promise<string> {
    const owner = this.ownersByBrandId.get(brandId);
    if (!owner)
      throw new Error(`brand ${brandId} was not created by createBrandOwner; pass secret`);
    return (await owner.api.get('/campaigns/{id}/setup', { path: { id } })).secret;
  }
}
