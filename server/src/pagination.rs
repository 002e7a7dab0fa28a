//! Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, ModelTrait, QueryFilter, QueryOrder, QuerySelect,
    Select,
};
use serde::de::{self, DeserializeOwned};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u64 = 50;
const MAX_LIMIT: u64 = 100;

#[derive(Clone, Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    /// The maximum number of items; 50 by default.
    #[serde(default, deserialize_with = "deserialize_limit")]
    #[param(minimum = 1, maximum = 100)]
    limit: Option<u64>,
}

fn deserialize_limit<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Option<u64>, D::Error> {
    match u64::deserialize(deserializer)? {
        limit @ 1..=MAX_LIMIT => Ok(Some(limit)),
        limit => Err(de::Error::custom(format!(
            "limit must be from 1 to {MAX_LIMIT}, got {limit}"
        ))),
    }
}

impl PageQuery {
    /// For the server's own reads, to which the limit on a request's page size does not apply.
    pub fn new(cursor: Option<String>, limit: u64) -> Self {
        Self {
            cursor,
            limit: Some(limit),
        }
    }

    pub fn limit(&self) -> u64 {
        self.limit.unwrap_or(DEFAULT_LIMIT)
    }

    /// The number of rows to fetch: one more than `limit`, to learn whether another page follows.
    pub fn fetch_limit(&self) -> u64 {
        self.limit() + 1
    }

    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .map(Some)
            .ok_or_else(|| ApiError::invalid_field("cursor", "invalid_value"))
    }

    /// Restricts `select` to this page, by descending UUIDv7. Pass its rows to `Page::from_rows`.
    pub fn apply_to_select<Q>(&self, select: Q, id_column: impl ColumnTrait) -> ApiResult<Q>
    where
        Q: QueryFilter + QueryOrder + QuerySelect,
    {
        let select = select.order_by_desc(id_column).limit(self.fetch_limit());
        Ok(match self.decode_cursor::<Uuid>()? {
            Some(last_id) => select.filter(id_column.lt(last_id)),
            None => select,
        })
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// `null` on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from at most `query.fetch_limit()` rows.
    pub fn from_rows<K: Serialize>(
        mut rows: Vec<T>,
        query: &PageQuery,
        get_key: impl Fn(&T) -> K,
    ) -> Self {
        let limit = query.limit() as usize;
        let has_next_page = rows.len() > limit;
        rows.truncate(limit);
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .map(|row| BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_key(row)).to_string()));
        Self {
            items: rows,
            next_cursor,
        }
    }

    pub fn map<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

/// Fetches one page of `select`, newest first. `id_column` must hold a UUIDv7.
pub async fn fetch_page<E: EntityTrait>(
    db: &impl ConnectionTrait,
    select: Select<E>,
    id_column: E::Column,
    query: &PageQuery,
) -> ApiResult<Page<E::Model>> {
    let rows = query.apply_to_select(select, id_column)?.all(db).await?;
    Ok(Page::from_rows(rows, query, |row| {
        row.get(id_column).unwrap::<Uuid>()
    }))
}

/// Like `fetch_page`, but returns only the ids, for a list whose items come from another query.
pub async fn fetch_id_page<E: EntityTrait>(
    db: &impl ConnectionTrait,
    select: Select<E>,
    id_column: E::Column,
    query: &PageQuery,
) -> ApiResult<Page<Uuid>> {
    let select = query.apply_to_select(select.select_only().column(id_column), id_column)?;
    Ok(Page::from_rows(
        select.into_tuple().all(db).await?,
        query,
        |&id| id,
    ))
}
