import app from './app.json';
import brand from './brand.json';
import campaignDetail from './campaignDetail.json';
import campaigns from './campaigns.json';
import categories from './categories.json';
import channels from './channels.json';
import commission from './commission.json';
import common from './common.json';
import components from './components.json';
import conversions from './conversions.json';
import dashboard from './dashboard.json';
import discover from './discover.json';
import earnings from './earnings.json';
import editor from './editor.json';
import funding from './funding.json';
import linkSheet from './linkSheet.json';
import linkStats from './linkStats.json';
import links from './links.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import payoutAccount from './payoutAccount.json';
import paywall from './paywall.json';
import profile from './profile.json';
import recordSale from './recordSale.json';
import settings from './settings.json';
import setup from './setup.json';
import statements from './statements.json';
import tabs from './tabs.json';
import update from './update.json';
import validation from './validation.json';
import welcome from './welcome.json';

export const en = {
  app,
  brand,
  campaignDetail,
  campaigns,
  categories,
  channels,
  commission,
  common,
  components,
  conversions,
  dashboard,
  discover,
  earnings,
  editor,
  funding,
  linkSheet,
  linkStats,
  links,
  notifications,
  onboarding,
  payoutAccount,
  paywall,
  profile,
  recordSale,
  settings,
  setup,
  statements,
  tabs,
  update,
  validation,
  welcome,
};
