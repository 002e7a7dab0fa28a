//! Group commit for conversions.

use std::collections::HashSet;

use sea_orm::{ConnectionTrait, DatabaseConnection};
use uuid::Uuid;

use crate::batcher::BatchHandler;
use crate::database::build_statement;
use crate::entities::conversion;
use crate::error::{ApiError, ApiResult};

/// The order prevents a deadlock between two instances that receive the same orders.
const INSERT_CONVERSIONS_SQL: &str = "
    INSERT INTO conversions
    SELECT * FROM json_populate_recordset(NULL::conversions, $1::json) ORDER BY campaign_id, order_ref
    ON CONFLICT (campaign_id, order_ref) DO NOTHING
    RETURNING id";

pub struct ConversionWriter(pub DatabaseConnection);

impl BatchHandler for ConversionWriter {
    type Input = conversion::Model;
    /// False when the campaign already has a conversion with this order reference.
    type Output = bool;

    async fn process_batch(&mut self, conversions: Vec<conversion::Model>) -> ApiResult<Vec<bool>> {
        // One JSON parameter keeps this a single prepared statement for every batch size.
        let json = serde_json::to_string(&conversions).map_err(ApiError::internal)?;
        let rows = self
            .0
            .query_all_raw(build_statement(INSERT_CONVERSIONS_SQL, [json.into()]))
            .await?;
        let inserted_ids = rows
            .iter()
            .map(|row| row.try_get_by("id"))
            .collect::<Result<HashSet<Uuid>, _>>()?;
        Ok(conversions
            .iter()
            .map(|conversion| inserted_ids.contains(&conversion.id))
            .collect())
    }
}
