use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect};
use uuid::Uuid;

use crate::entities::conversion::{self, Column, ConversionState};
use crate::error::ApiResult;

/// The maximum number of conversions that the ledger holds in memory and moves in one statement.
pub const CHUNK_SIZE: u64 = 1000;

/// Reads the conversions in one state by ascending id, a chunk at a time.
pub(super) struct ConversionChunks {
    state: ConversionState,
    condition: Expr,
    last_id: Uuid,
}

impl ConversionChunks {
    pub fn new(state: ConversionState, condition: Expr) -> Self {
        Self {
            state,
            condition,
            last_id: Uuid::nil(),
        }
    }

    pub async fn fetch_next(
        &mut self,
        db: &impl ConnectionTrait,
    ) -> ApiResult<Option<Vec<conversion::Model>>> {
        let conversions = conversion::Entity::find()
            .filter(self.state.to_condition())
            .filter(self.condition.clone())
            .filter(Column::Id.gt(self.last_id))
            .order_by_asc(Column::Id)
            .limit(CHUNK_SIZE)
            .all(db)
            .await?;
        let Some(last_conversion) = conversions.last() else {
            return Ok(None);
        };
        self.last_id = last_conversion.id;
        Ok(Some(conversions))
    }
}
