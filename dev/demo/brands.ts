// Fictional brands. Their addresses use the reserved `.example` domain.
import type { CreateBrandRequest, CreateCampaignRequest } from '@/api/types';

import type { UserOptions } from '../scenario';
import { TEST_LOGINS } from './logins';

export interface DemoCampaign {
  fields: CreateCampaignRequest;
  /** Absent for a draft. */
  publishedDaysAgo?: number;
  pausedDaysAgo?: number;
  archivedDaysAgo?: number;
  /** Today's clicks on the link of a promoter whose `trafficWeight` is 1. */
  dailyClickCount: number;
  conversionRate: number;
  saleAmounts?: string[];
}

export interface DemoBrand {
  owner: UserOptions & { email: string };
  details: CreateBrandRequest;
  logoFile?: string;
  campaigns: DemoCampaign[];
  lastFundedDaysAgo?: number;
  lastRenewedDaysAgo?: number;
  deletedDaysAgo?: number;
}

export const DEMO_BRANDS: DemoBrand[] = [
  {
    owner: { email: TEST_LOGINS.brand, displayName: 'Sam Okafor' },
    details: { name: 'Ember Roasters', website: 'https://ember.example', category: 'subscription' },
    logoFile: 'ember.png',
    campaigns: [
      {
        fields: {
          title: 'Gift boxes',
          description: 'Three single origins and a hand-thrown mug, wrapped and ready to give.',
          destinationUrl: 'https://ember.example/gifts',
          category: 'product',
          commissionType: 'percent',
          commissionValue: '10',
        },
        publishedDaysAgo: 88,
        archivedDaysAgo: 55,
        dailyClickCount: 8,
        conversionRate: 0.05,
        saleAmounts: ['64', '89'],
      },
      {
        fields: {
          title: 'Cold brew kits',
          description: 'A carafe, a steel filter and a bag of our coarse chocolate blend.',
          destinationUrl: 'https://ember.example/cold-brew',
          category: 'product',
          commissionType: 'percent',
          commissionValue: '8',
        },
        publishedDaysAgo: 87,
        pausedDaysAgo: 30,
        dailyClickCount: 6,
        conversionRate: 0.04,
        saleAmounts: ['42', '58'],
      },
      {
        fields: {
          title: 'Grinder pre-orders',
          description: 'Our first hand grinder, with steel burrs and forty settings.',
          destinationUrl: 'https://ember.example/grinder',
          category: 'product',
          conversionEvent: 'sale',
          commissionType: 'fixed',
          commissionValue: '10',
          holdDays: 1,
          budgetCap: '60',
        },
        publishedDaysAgo: 86,
        dailyClickCount: 12,
        conversionRate: 0.1,
      },
      {
        fields: {
          title: 'Office coffee plans',
          description: 'Weekly deliveries and a loaned grinder for teams of ten or more.',
          destinationUrl: 'https://ember.example/office',
          category: 'service',
          commissionType: 'fixed',
          commissionValue: '40',
        },
        dailyClickCount: 0,
        conversionRate: 0,
      },
      {
        fields: {
          title: 'Tasting bar visits',
          description: 'Send people to our roastery for a flight of three coffees.',
          terms: 'Guests show your code at the counter. One reward for each party.',
          destinationUrl: null,
          acceptsLinkCodes: true,
          category: 'local',
          conversionEvent: 'visit',
          commissionType: 'fixed',
          commissionValue: '3',
          holdDays: 2,
        },
        publishedDaysAgo: 81,
        dailyClickCount: 2,
        conversionRate: 0.12,
      },
      {
        fields: {
          title: 'Fresh beans, monthly',
          description:
            'Small-batch coffee, roasted on Monday and at the door by Thursday. Subscribers choose their roast and can skip any month.',
          terms: 'First orders from new customers only. No paid search ads on our name.',
          destinationUrl: 'https://ember.example/subscribe',
          conversionEvent: 'sale',
          commissionType: 'percent',
          commissionValue: '12',
          budgetCap: '2000',
        },
        publishedDaysAgo: 78,
        dailyClickCount: 70,
        conversionRate: 0.034,
        saleAmounts: ['38', '50', '50', '64', '80'],
      },
    ],
  },
  {
    owner: {
      email: TEST_LOGINS.both,
      displayName: 'Priya Nair',
      roles: ['promoter', 'brand'],
      hasPayoutEmail: true,
    },
    details: { name: 'Lotus Loft', website: null, category: 'local' },
    logoFile: 'lotus.png',
    campaigns: [
      {
        fields: {
          title: 'Bring a friend',
          description: 'A sunlit yoga studio with small classes every morning and evening.',
          terms: 'Your friend shows your code at the front desk on their first visit.',
          destinationUrl: null,
          acceptsLinkCodes: true,
          conversionEvent: 'visit',
          commissionType: 'fixed',
          commissionValue: '5',
          holdDays: 3,
        },
        publishedDaysAgo: 80,
        dailyClickCount: 4,
        conversionRate: 0.1,
      },
    ],
  },
  {
    owner: { email: 'owner@pacekit.example' },
    details: { name: 'Pacekit', website: 'https://pacekit.example', category: 'app' },
    logoFile: 'pacekit.png',
    campaigns: [
      {
        fields: {
          title: 'Your first 5K',
          description: 'An eight-week running coach that adapts to how each run felt.',
          terms: 'A signup counts once the runner starts a trial.',
          destinationUrl: 'https://pacekit.example/start',
          commissionType: 'fixed',
          commissionValue: '8',
          holdDays: 7,
        },
        publishedDaysAgo: 79,
        dailyClickCount: 18,
        conversionRate: 0.036,
      },
    ],
  },
  {
    owner: { email: 'owner@fernhaus.example' },
    details: { name: 'Fernhaus', website: 'https://fernhaus.example', category: 'product' },
    logoFile: 'fernhaus.png',
    campaigns: [
      {
        fields: {
          title: 'Plants that last',
          description: 'Hardy houseplants in self-watering pots, guaranteed for a year.',
          destinationUrl: 'https://fernhaus.example/shop',
          conversionEvent: 'sale',
          commissionType: 'percent',
          commissionValue: '15',
          cookieDays: 60,
        },
        publishedDaysAgo: 16,
        dailyClickCount: 13,
        conversionRate: 0.025,
        saleAmounts: ['35', '48', '95'],
      },
    ],
  },
  {
    owner: { email: 'owner@tidewell.example' },
    details: { name: 'Tidewell', website: 'https://tidewell.example', category: 'service' },
    logoFile: 'tidewell.png',
    lastFundedDaysAgo: 40,
    lastRenewedDaysAgo: 32,
    campaigns: [
      {
        fields: {
          title: 'A spotless first clean',
          description: 'Insured home cleaners, booked in a minute and paid a living wage.',
          destinationUrl: 'https://tidewell.example/book',
          conversionEvent: 'booking',
          commissionType: 'fixed',
          commissionValue: '12',
          holdDays: 7,
        },
        publishedDaysAgo: 83,
        dailyClickCount: 6,
        conversionRate: 0.05,
      },
    ],
  },
  {
    owner: { email: 'owner@nordvik.example', country: 'DE', currency: 'EUR' },
    details: { name: 'Nordvik Wool', website: 'https://nordvik.example', category: 'product' },
    logoFile: 'nordvik.png',
    campaigns: [
      {
        fields: {
          title: 'Merino for every season',
          description: 'Traceable merino layers, knitted in Portugal and repaired free for life.',
          destinationUrl: 'https://nordvik.example/merino',
          conversionEvent: 'sale',
          commissionType: 'percent',
          commissionValue: '7.5',
          cookieDays: 45,
          holdDays: 21,
        },
        publishedDaysAgo: 82,
        dailyClickCount: 9,
        conversionRate: 0.03,
        saleAmounts: ['79', '120', '168'],
      },
    ],
  },
  {
    owner: { email: 'owner@lingolet.example', country: 'ES', currency: 'EUR' },
    details: { name: 'Lingolet', website: 'https://lingolet.example', category: 'app' },
    logoFile: 'lingolet.png',
    campaigns: [
      {
        fields: {
          title: 'Spanish in ten minutes a day',
          description: 'Short spoken lessons that fit into a commute.',
          destinationUrl: 'https://lingolet.example/get',
          conversionEvent: 'install',
          commissionType: 'fixed',
          commissionValue: '2.50',
          holdDays: 3,
        },
        publishedDaysAgo: 84,
        dailyClickCount: 6,
        conversionRate: 0.09,
      },
    ],
  },
  {
    owner: { email: 'owner@papercrane.example' },
    details: {
      name: 'Paper Crane Books',
      website: 'https://papercrane.example',
      category: 'subscription',
    },
    logoFile: 'papercrane.png',
    lastRenewedDaysAgo: 45,
    campaigns: [
      {
        fields: {
          title: 'A novel in the mail',
          description: 'One translated novel a month, chosen by independent booksellers.',
          destinationUrl: 'https://papercrane.example/club',
          commissionType: 'fixed',
          commissionValue: '6',
        },
        publishedDaysAgo: 85,
        dailyClickCount: 4,
        conversionRate: 0.04,
      },
    ],
  },
  {
    owner: { email: 'owner@voltway.example' },
    details: { name: 'Voltway', website: 'https://voltway.example', category: 'service' },
    lastFundedDaysAgo: Infinity,
    deletedDaysAgo: 70,
    campaigns: [
      {
        fields: {
          title: 'E-bike test rides',
          description: 'A free weekend with an electric bike, delivered to the door.',
          destinationUrl: 'https://voltway.example/ride',
          conversionEvent: 'booking',
          commissionType: 'fixed',
          commissionValue: '4',
        },
        publishedDaysAgo: 89,
        dailyClickCount: 8,
        conversionRate: 0.08,
      },
    ],
  },
];
