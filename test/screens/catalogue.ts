import type { ScreenState } from './launches';
import type { AccountName, SampleIds } from './sampleData';
import { enterText, pressButton, selectOption, waitForButton, type Step } from './steps';

export interface Screen {
  name: string;
  path: string;
  /** What to do at `path`, such as opening a sheet. */
  steps?: Step[];
  /** Only `filled` by default. */
  states?: ScreenState[];
  /** How many more screenshots to take of the filled screen, each scrolled further down. */
  scrollCount?: number;
}

const FORM: ScreenState[] = ['filled', 'offline'];
const REQUEST: ScreenState[] = ['submitting', 'failed'];
const DETAIL: ScreenState[] = [...FORM, 'loading', 'error', 'uncached'];
const LIST: ScreenState[] = [...DETAIL, 'empty'];

export function hasState({ states = ['filled'] }: Screen, state: ScreenState) {
  return states.includes(state);
}

/** Lists every screen and sheet under the account that opens it. */
// prettier-ignore
export function listScreens(ids: Partial<SampleIds>): Record<AccountName, Screen[]> {
  const dashboard = `/campaigns/${ids.campaign}/dashboard`;
  const setup = `${dashboard}?section=setup`;
  const newDashboard = `/campaigns/${ids.newCampaign}/dashboard`;
  const sale = `/campaigns/${ids.codeCampaign}/sale`;
  const openActions = pressButton('dashboard.actions.title');
  const pressPause = pressButton('campaigns.pause.action');
  const enterPayoutEmail = enterText('payoutAccount.email', 'payouts@example.com');
  const reviewSale = [
    enterText('recordSale.linkCode.label', ids.linkCode ?? ''),
    enterText('recordSale.saleAmount.label', '48'),
    pressButton('recordSale.review'),
  ];

  return {
    signedOut: [
      { name: 'welcome', path: '/welcome', states: [...FORM, 'update-required'] },
      { name: 'welcome', path: '/welcome', steps: [waitForButton('common.retry')], states: ['unreachable'] },
      { name: 'welcome-request', path: '/welcome', steps: [enterText('welcome.email', 'name@example.com'), pressButton('common.requestCode')], states: REQUEST },
      { name: 'welcome-invalid', path: '/welcome', steps: [pressButton('common.requestCode')] },
      { name: 'sign-in-code', path: '/sign-in/name@example.com', states: FORM },
      { name: 'sign-in-code-invalid', path: '/sign-in/name@example.com', steps: [enterText('welcome.code.label', '123'), pressButton('welcome.code.submit')] },
    ],
    promoter: [
      { name: 'discover', path: '/discover', states: [...LIST, 'update-available', 'unreachable', 'crash'], scrollCount: 1 },
      { name: 'discover-sort-sheet', path: '/discover', steps: [pressButton('discover.sort.title')] },
      { name: 'discover-no-results', path: '/discover', steps: [enterText('discover.search', '0000')] },
      { name: 'brand', path: `/brands/${ids.brand}`, states: DETAIL },
      { name: 'brand-no-campaigns', path: `/brands/${ids.newBrand}` },
      { name: 'campaign', path: `/campaigns/${ids.newCampaign}`, states: DETAIL },
      { name: 'campaign-joined', path: `/campaigns/${ids.campaign}`, scrollCount: 2 },
      { name: 'campaign-paused', path: `/campaigns/${ids.pausedCampaign}` },
      { name: 'link-sheet', path: `/campaigns/${ids.campaign}`, steps: [pressButton('campaignDetail.showLink')] },
      { name: 'link-sheet-code', path: `/campaigns/${ids.codeCampaign}`, steps: [pressButton('campaignDetail.showLink')] },
      { name: 'link-sheet-product', path: `/campaigns/${ids.campaign}`, steps: [pressButton('campaignDetail.showLink'), pressButton('linkSheet.product.add')] },
      { name: 'links', path: '/links', states: LIST, scrollCount: 1 },
      { name: 'link-stats', path: `/links/${ids.link}`, states: DETAIL, scrollCount: 1 },
      { name: 'earnings', path: '/earnings', states: LIST, scrollCount: 1 },
      { name: 'earnings-withdraw-sheet', path: '/earnings', steps: [pressButton('earnings.withdrawAmount')] },
      { name: 'earnings-withdraw-request', path: '/earnings', steps: [pressButton('earnings.withdrawAmount'), pressButton('earnings.withdraw')], states: REQUEST },
      { name: 'earnings-statements-sheet', path: '/earnings', steps: [pressButton('statements.title')] },
      { name: 'conversions', path: '/conversions', states: LIST },
      { name: 'conversions-rejected', path: '/conversions?status=rejected' },
      { name: 'notifications', path: '/notifications', states: LIST },
      { name: 'profile', path: '/profile', states: FORM },
      { name: 'profile-sign-out-sheet', path: '/profile', steps: [pressButton('settings.signOut.action')] },
      { name: 'profile-new-brand', path: '/profile/brand?roles=brand' },
      { name: 'edit-profile', path: '/profile/edit', states: FORM },
      { name: 'edit-profile-country-sheet', path: '/profile/edit', steps: [pressButton('onboarding.profile.country')] },
      { name: 'settings', path: '/settings', scrollCount: 1 },
      { name: 'settings-sign-out-everywhere-sheet', path: '/settings', steps: [pressButton('settings.signOutEverywhere.action')] },
      { name: 'language', path: '/settings/language' },
      { name: 'notification-settings', path: '/settings/notifications', states: FORM },
      { name: 'payout-account', path: '/settings/payout', states: [...FORM, 'empty'] },
      { name: 'payout-account-changed', path: '/settings/payout', steps: [enterPayoutEmail] },
      { name: 'passkeys', path: '/settings/passkeys', states: LIST },
      { name: 'passkeys-remove-sheet', path: '/settings/passkeys', steps: [pressButton('settings.passkeys.removeLabel')] },
      { name: 'delete-account', path: '/settings/delete', states: LIST },
      { name: 'payout-account-code', path: '/settings/payout', steps: [enterPayoutEmail, pressButton('common.requestCode')] },
    ],
    brand: [
      { name: 'campaigns', path: '/campaigns', states: LIST, scrollCount: 2 },
      { name: 'campaigns-sale-sheet', path: '/campaigns', steps: [pressButton('recordSale.title')] },
      { name: 'campaign-role-sheet', path: `/campaigns/${ids.campaign}`, steps: [pressButton('campaignDetail.join')] },
      { name: 'editor', path: `/editor/${ids.campaign}`, states: DETAIL, scrollCount: 2 },
      { name: 'editor-new', path: '/editor', scrollCount: 1 },
      { name: 'editor-draft', path: `/editor/${ids.draftCampaign}`, states: FORM },
      { name: 'editor-archived', path: `/editor/${ids.archivedCampaign}` },
      { name: 'editor-event-sheet', path: `/editor/${ids.draftCampaign}`, steps: [pressButton('editor.conversionEvent.label')] },
      { name: 'editor-cookie-sheet', path: '/editor', steps: [pressButton('editor.cookieDays.label')] },
      { name: 'editor-hold-sheet', path: '/editor', steps: [pressButton('editor.holdDays.label')] },
      { name: 'editor-budget-sheet', path: '/editor', steps: [pressButton('editor.budgetCap.label')] },
      { name: 'editor-currency-sheet', path: '/editor', steps: [pressButton('common.currency')] },
      { name: 'editor-category-sheet', path: '/editor', steps: [pressButton('common.category')] },
      { name: 'editor-discard-sheet', path: '/editor', steps: [selectOption('editor.commission.fixed'), pressButton('common.back')] },
      { name: 'dashboard', path: dashboard, states: DETAIL, scrollCount: 1 },
      { name: 'dashboard-metric-sheet', path: dashboard, steps: [pressButton('components.chart.metric')] },
      { name: 'dashboard-period-sheet', path: dashboard, steps: [pressButton('linkStats.period')] },
      { name: 'dashboard-actions-sheet', path: dashboard, steps: [openActions] },
      { name: 'dashboard-pause-sheet', path: dashboard, steps: [openActions, pressPause] },
      { name: 'dashboard-pause-request', path: dashboard, steps: [openActions, pressPause, pressPause], states: REQUEST },
      { name: 'dashboard-archive-sheet', path: dashboard, steps: [openActions, pressButton('campaigns.archive.action')] },
      { name: 'dashboard-conversions', path: `${dashboard}?section=conversions`, states: FORM, scrollCount: 1 },
      { name: 'dashboard-status-sheet', path: `${dashboard}?section=conversions`, steps: [pressButton('conversions.filter')] },
      { name: 'dashboard-reject-sheet', path: dashboard, steps: [pressButton('dashboard.reject.action')] },
      { name: 'dashboard-promoters', path: `${dashboard}?section=promoters` },
      { name: 'dashboard-paused', path: `/campaigns/${ids.pausedCampaign}/dashboard` },
      { name: 'dashboard-draft', path: `/campaigns/${ids.draftCampaign}/dashboard` },
      { name: 'dashboard-archived', path: `/campaigns/${ids.archivedCampaign}/dashboard` },
      { name: 'dashboard-new', path: newDashboard, scrollCount: 1 },
      { name: 'dashboard-new-conversions', path: `${newDashboard}?section=conversions` },
      { name: 'dashboard-new-promoters', path: `${newDashboard}?section=promoters` },
      { name: 'setup', path: setup, states: FORM, scrollCount: 2 },
      { name: 'setup-new', path: `${newDashboard}?section=setup` },
      { name: 'setup-test-sheet', path: setup, steps: [pressButton('setup.guides.test.title')] },
      { name: 'setup-script-sheet', path: setup, steps: [pressButton('setup.guides.script.title')] },
      { name: 'setup-sale-sheet', path: setup, steps: [pressButton('setup.guides.sale.title')] },
      { name: 'setup-code-sheet', path: `${newDashboard}?section=setup`, steps: [pressButton('setup.guides.linkCode.title')] },
      { name: 'setup-refund-sheet', path: setup, steps: [pressButton('setup.guides.refund.title')] },
      { name: 'setup-rotate-sheet', path: setup, steps: [pressButton('setup.rotate.action')] },
      { name: 'setup-revoke-sheet', path: setup, steps: [pressButton('setup.revoke.action')] },
      { name: 'funding', path: '/earnings', states: LIST, scrollCount: 1 },
      { name: 'funding-sheet', path: '/earnings', steps: [pressButton('funding.fund')] },
      { name: 'notifications-brand', path: '/notifications' },
      { name: 'profile-brand', path: '/profile', states: DETAIL, scrollCount: 1 },
      { name: 'edit-brand', path: '/profile/brand', states: DETAIL },
      { name: 'delete-account-brand', path: '/settings/delete', scrollCount: 1 },
      { name: 'delete-account-sheet', path: '/settings/delete', steps: [pressButton('settings.deleteAccount.action')] },
      { name: 'record-sale', path: sale, states: [...DETAIL, 'camera', 'camera-scanned', 'camera-failed'] },
      { name: 'record-sale-unavailable', path: `/campaigns/${ids.campaign}/sale` },
      { name: 'record-sale-confirm-sheet', path: sale, steps: reviewSale },
      // These two leave a toast on screen.
      { name: 'record-sale-recorded-sheet', path: sale, steps: [...reviewSale, pressButton('recordSale.confirm.action')] },
      { name: 'editor-invalid', path: '/editor', steps: [enterText('editor.commission.label', '1,234'), pressButton('campaigns.publish.action')] },
    ],
    unsubscribed: [
      { name: 'campaigns-both-roles', path: '/campaigns', scrollCount: 1 },
      { name: 'earnings-both-roles', path: '/earnings' },
      { name: 'link-stats-new', path: `/links/${ids.newLink}`, scrollCount: 1 },
      { name: 'paywall', path: '/plans', states: [...DETAIL, 'no-store'], scrollCount: 1 },
    ],
    grace: [
      { name: 'campaigns-plan-grace', path: '/campaigns' },
      { name: 'profile-plan-grace', path: '/profile', scrollCount: 1 },
      { name: 'earnings-no-payout-email', path: '/earnings' },
      { name: 'funding-shortfall', path: '/earnings?view=funding' },
    ],
    expired: [
      { name: 'campaigns-plan-expired', path: '/campaigns', scrollCount: 1 },
      { name: 'dashboard-plan-expired', path: `/campaigns/${ids.expiredCampaign}/dashboard` },
      { name: 'notifications-plan-expired', path: '/notifications' },
      { name: 'earnings-withdrawn', path: '/earnings', scrollCount: 1 },
    ],
    new: [
      { name: 'role-choice', path: '/onboarding', scrollCount: 1 },
      { name: 'onboarding', path: '/onboarding/promoter', states: FORM },
      { name: 'onboarding-invalid', path: '/onboarding/brand', steps: [pressButton('onboarding.submit')], scrollCount: 2 },
    ],
  };
}
