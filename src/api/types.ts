import type { components, paths } from './schema';

type Schemas = components['schemas'];
type QueryParameters<Operation extends { parameters: { query?: object } }> = Omit<
  NonNullable<Operation['parameters']['query']>,
  'cursor' | 'limit'
>;

export type Brand = Schemas['BrandResponse'];
export type BrandBalance = Schemas['BrandBalanceResponse'];
export type BrandBalances = Schemas['BrandBalancesResponse'];
export type BrandChecklist = Schemas['BrandChecklistResponse'];
export type Budget = Schemas['BudgetResponse'];
export type Campaign = Schemas['CampaignResponse'];
export type CampaignStats = Schemas['CampaignStatsResponse'];
export type CampaignTotals = Schemas['CampaignTotalsResponse'];
export type ChannelStats = Schemas['ChannelStatsResponse'];
export type Config = Schemas['ConfigResponse'];
export type Conversion = Schemas['ConversionResponse'];
export type DailyStats = Schemas['DailyStatsResponse'];
export type DeletionPreview = Schemas['DeletionPreviewResponse'];
export type Earnings = Schemas['EarningsResponse'];
export type Funding = Schemas['FundingResponse'];
export type Link = Schemas['LinkResponse'];
export type LinkStats = Schemas['LinkStatsResponse'];
export type LinksSummary = Schemas['LinksSummaryResponse'];
export type Money = Schemas['MoneyResponse'];
export type Notification = Schemas['NotificationResponse'];
export type Passkey = Schemas['PasskeyResponse'];
export type PaymentRecord = Schemas['PaymentRecordResponse'];
export type PostbackLogEntry = Schemas['PostbackLogEntryResponse'];
export type PromoterBalance = Schemas['PromoterBalanceResponse'];
export type PromoterStats = Schemas['PromoterStatsResponse'];
export type PublicBrand = Schemas['PublicBrandResponse'];
export type SalePreview = Schemas['SalePreviewResponse'];
export type Session = Schemas['SessionResponse'];
export type Setup = Schemas['SetupResponse'];
export type Statement = Schemas['StatementResponse'];
export type StreamEvent = Schemas['StreamEvent'];
export type User = Schemas['UserResponse'];
export type Withdrawal = Schemas['WithdrawalResponse'];
export type ErrorResponse = Schemas['ErrorResponse'];

export type CreateBrandRequest = Schemas['CreateBrandRequest'];
export type CreateCampaignRequest = Schemas['CreateCampaignRequest'];
export type CreateFundingRequest = Schemas['CreateFundingRequest'];
export type CreateStatementRequest = Schemas['CreateStatementRequest'];
export type MarkReadRequest = Schemas['MarkReadRequest'];
export type PreviewSaleRequest = Schemas['PreviewSaleRequest'];
export type RequestCodeRequest = Schemas['RequestCodeRequest'];
export type SetPayoutEmailRequest = Schemas['SetPayoutEmailRequest'];
export type UpdateBrandRequest = Schemas['UpdateBrandRequest'];
export type UpdateCampaignRequest = Schemas['UpdateCampaignRequest'];
export type UpdateUserRequest = Schemas['UpdateUserRequest'];
export type VerifyCodeRequest = Schemas['VerifyCodeRequest'];

export type AlertCategory = Schemas['AlertCategory'];
export type CampaignStatus = Schemas['CampaignStatus'];
export type Category = Schemas['Category'];
export type Channel = Schemas['Channel'];
export type CommissionType = Schemas['CommissionType'];
export type ConversionEvent = Schemas['ConversionEvent'];
export type ConversionStatus = Schemas['ConversionStatus'];
export type FundingStatus = Schemas['FundingStatus'];
export type NotificationKind = Schemas['NotificationKind'];
export type PauseReason = Schemas['PauseReason'];
export type PlanStatus = Schemas['PlanStatus'];
export type PostbackResult = Schemas['PostbackResult'];
export type Role = Schemas['Role'];
export type StatementKind = Schemas['StatementKind'];
export type WithdrawalStatus = Schemas['WithdrawalStatus'];

export type CampaignFilters = QueryParameters<paths['/campaigns']['get']>;
export type CampaignSort = NonNullable<CampaignFilters['sort']>;
export type PromoterSort = NonNullable<
  QueryParameters<paths['/campaigns/{id}/promoters']['get']>['sort']
>;
