use futures::{Stream, StreamExt, stream};
use uuid::Uuid;

use super::csv_format::Cell::{self, Empty, Label, Money, Text, Time};
use super::csv_locale::CsvLocale;
use super::csv_stream::{CsvColumn, CsvStream, encode_pages, stream_pages};
use crate::conversions::dto::PromoterConversionsQuery;
use crate::conversions::queries::{ConversionDetails, list_by_parent};
use crate::conversions::service::list_promoter_conversions;
use crate::entities::conversion::{Column, ConversionState};
use crate::error::ApiResult;
use crate::state::AppState;

type Columns = &'static [CsvColumn<ConversionDetails>];

const LEADING_COLUMNS: Columns = &[
    ("date", |row| Time(row.conversion.occurred_at)),
    ("campaign", |row| Text(row.campaign_title.clone())),
];

const COLUMNS_FOR_BRAND: Columns = &[
    ("promoter", |row| {
        row.promoter_name.clone().map_or(Empty, Text)
    }),
    ("order_ref", |row| Text(row.conversion.order_ref.clone())),
];

const COLUMNS_FOR_PROMOTER: Columns = &[
    ("brand", |row| Text(row.brand_name.clone())),
    ("withdrawal_id", |row| {
        row.conversion
            .withdrawal_id
            .map_or(Empty, |id| Text(id.to_string()))
    }),
];

const TRAILING_COLUMNS: Columns = &[
    ("link_code", |row| Text(row.link_code.clone())),
    ("sale_amount", |row| {
        row.conversion
            .sale_amount
            .map_or(Empty, |amount| Money(amount, row.conversion.currency))
    }),
    ("refunded_amount", |row| {
        Money(row.conversion.refunded_amount, row.conversion.currency)
    }),
    ("commission", |row| {
        Money(row.conversion.commission, row.conversion.currency)
    }),
    ("currency", |row| Text(row.conversion.currency.to_string())),
    ("status", |row| create_status_cell(row.conversion.state)),
    ("approved_at", |row| {
        row.conversion.approved_at.map_or(Empty, Time)
    }),
    ("reason", |row| {
        row.conversion
            .cancellation_reason
            .clone()
            .map_or(Empty, Text)
    }),
    ("id", |row| Text(row.conversion.id.to_string())),
];

pub fn stream_promoter_conversions(
    state: AppState,
    promoter_id: Uuid,
    query: PromoterConversionsQuery,
    locale: CsvLocale,
) -> CsvStream {
    let pages = stream_pages(move |page_query| {
        let state = state.clone();
        async move { list_promoter_conversions(&state, promoter_id, &query, &page_query).await }
    });
    encode_pages(
        pages,
        [LEADING_COLUMNS, COLUMNS_FOR_PROMOTER, TRAILING_COLUMNS].concat(),
        locale,
    )
}

/// The rows are grouped by campaign, in the order of `campaign_ids`.
pub fn stream_brand_conversions(
    state: AppState,
    campaign_ids: Vec<Uuid>,
    locale: CsvLocale,
) -> CsvStream {
    let pages =
        stream::iter(campaign_ids).flat_map(move |id| stream_campaign_pages(state.clone(), id));
    encode_pages(
        pages,
        [LEADING_COLUMNS, COLUMNS_FOR_BRAND, TRAILING_COLUMNS].concat(),
        locale,
    )
}

fn stream_campaign_pages(
    state: AppState,
    campaign_id: Uuid,
) -> impl Stream<Item = ApiResult<Vec<ConversionDetails>>> {
    stream_pages(move |page_query| {
        let state = state.clone();
        async move {
            list_by_parent(
                &state.db,
                Column::CampaignId,
                campaign_id,
                None,
                &page_query,
            )
            .await
        }
    })
}

fn create_status_cell(state: ConversionState) -> Cell {
    use ConversionState::*;

    let status = match state {
        Received | Pending => "pending",
        AwaitingFunds => "awaiting_funds",
        Available | Processing => "approved",
        Paid => "paid",
        Rejected => "rejected",
        Voided => "voided",
    };
    Label(format!("statuses.{status}"))
}
