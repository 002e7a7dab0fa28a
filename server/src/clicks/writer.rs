//! Group commit for clicks.

use std::sync::Arc;
use std::time::{Duration, Instant};

use sea_orm::{ActiveEnum, DatabaseConnection, DbErr, RuntimeErr};
use sqlx::{PgConnection, PgPool};
use tokio::time::sleep;

use crate::batcher::BatchHandler;
use crate::database::{is_transient_error, is_unique_violation};
use crate::entities::click;
use crate::error::ApiResult;

const RETRY_DELAY: Duration = Duration::from_millis(100);
/// A firewall can drop an idle connection silently, and the next click would wait for the timeout.
const MAX_IDLE_DURATION: Duration = Duration::from_mins(1);

/// Keeps a connection outside the pool, so that redirects never wait behind API requests. SeaORM
/// has no handle for a single connection, so this uses its driver.
pub struct ClickWriter {
    pool: PgPool,
    connection: Option<PgConnection>,
    last_used_at: Instant,
}

impl BatchHandler for ClickWriter {
    type Input = click::Model;
    type Output = ();

    async fn process_batch(&mut self, clicks: Vec<click::Model>) -> ApiResult<Vec<()>> {
        self.insert_with_retries(&clicks).await?;
        Ok(vec![(); clicks.len()])
    }
}

impl ClickWriter {
    pub fn new(db: &DatabaseConnection) -> Self {
        Self {
            pool: db.get_postgres_connection_pool().clone(),
            connection: None,
            last_used_at: Instant::now(),
        }
    }

    async fn insert_with_retries(&mut self, batch: &[click::Model]) -> Result<(), DbErr> {
        let mut is_retry = false;
        loop {
            let result = self.insert_batch(batch).await;
            match result.map_err(|error| DbErr::Exec(RuntimeErr::SqlxError(Arc::new(error)))) {
                // An earlier attempt committed, and only its reply was lost.
                Err(error) if is_retry && is_unique_violation(&error) => return Ok(()),
                Err(error) if is_transient_error(&error) => {
                    tracing::warn!(%error, "cannot insert clicks; retrying");
                    sleep(RETRY_DELAY).await;
                }
                result => return result,
            }
            is_retry = true;
        }
    }

    async fn insert_batch(&mut self, batch: &[click::Model]) -> Result<(), sqlx::Error> {
        // The connection is put back only after a success, so an error or a timeout replaces it.
        let mut connection = match self.connection.take() {
            Some(connection) if self.last_used_at.elapsed() < MAX_IDLE_DURATION => connection,
            _ => self.pool.acquire().await?.detach(),
        };
        sqlx::query(include_str!("insert_clicks.sql"))
            .bind(collect_column(batch, |click| click.id))
            .bind(collect_column(batch, |click| click.link_id))
            .bind(collect_column(batch, |click| click.clicked_at))
            .bind(collect_column(batch, |click| click.is_counted))
            .bind(collect_column(batch, |click| click.channel.to_value()))
            .bind(collect_column(batch, |click| {
                click.user_agent_hash.as_slice()
            }))
            .execute(&mut connection)
            .await?;
        self.connection = Some(connection);
        self.last_used_at = Instant::now();
        Ok(())
    }
}

fn collect_column<'a, T>(
    batch: &'a [click::Model],
    get_value: impl Fn(&'a click::Model) -> T,
) -> Vec<T> {
    batch.iter().map(get_value).collect()
}
