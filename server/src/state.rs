//! What every handler, job and operator command works with.

use std::ops::Deref;
use std::sync::Arc;

use anyhow::Context;
use object_store::ObjectStore;
use sea_orm::DatabaseConnection;
use tokio::sync::{RwLock, Semaphore};
use tokio_util::sync::CancellationToken;

use crate::batcher::Batcher;
use crate::billing::verifier::ReceiptVerifier;
use crate::blocking::BlockingQueue;
use crate::clicks::{ClickWriter, LinkCache};
use crate::clock::Clock;
use crate::config::Config;
use crate::conversions::attribution::{Attribution, AttributionKey, AttributionLoader};
use crate::conversions::writer::ConversionWriter;
use crate::database;
use crate::entities::{click, conversion};
use crate::events::Events;
use crate::http::RateLimits;
use crate::mail::Mailer;
use crate::payments::PaymentsProvider;
use crate::storage::open_storage;
use crate::withdrawals::service::create_withdrawal_permits;

const MAX_QUEUED_CODES: usize = 256;
const MAX_QUEUED_IMAGES: usize = 16;

/// The outside systems, which each entry point chooses.
#[derive(Clone)]
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub payments: Arc<dyn PaymentsProvider>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
}

#[derive(Clone)]
pub struct AppState(Arc<AppStateInner>);

pub struct AppStateInner {
    pub config: Config,
    pub db: DatabaseConnection,
    pub storage: Box<dyn ObjectStore>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub payments: Arc<dyn PaymentsProvider>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub events: Events,
    pub link_cache: LinkCache,
    pub click_writer: Batcher<click::Model, ()>,
    pub attribution_loader: Batcher<AttributionKey, Option<Attribution>>,
    pub conversion_writer: Batcher<conversion::Model, bool>,
    pub rate_limits: RateLimits,
    pub withdrawal_permits: Semaphore,
    pub code_queue: BlockingQueue,
    pub image_queue: BlockingQueue,
    /// Shared by the running workers; `run_all_jobs` takes it exclusively.
    pub job_lock: RwLock<()>,
    /// Cancelled when the server starts to shut down. Requests in flight continue after that.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub async fn connect(config: Config, dependencies: Dependencies) -> anyhow::Result<Self> {
        let storage = open_storage(&config.storage_url).context("cannot open STORAGE_URL")?;
        let db = database::create_pool(&config)
            .await
            .context("cannot connect to DATABASE_URL")?;
        let timeout = config.dependency_timeout;
        Ok(Self(Arc::new(AppStateInner {
            storage,
            clock: dependencies.clock,
            mailer: dependencies.mailer,
            payments: dependencies.payments,
            receipt_verifier: dependencies.receipt_verifier,
            events: Events::default(),
            link_cache: LinkCache::new(db.clone(), timeout),
            click_writer: Batcher::start(ClickWriter::new(&db), timeout),
            attribution_loader: Batcher::start(AttributionLoader(db.clone()), timeout),
            conversion_writer: Batcher::start(ConversionWriter(db.clone()), timeout),
            rate_limits: RateLimits::new(&config),
            withdrawal_permits: create_withdrawal_permits(&config),
            code_queue: BlockingQueue::new(MAX_QUEUED_CODES),
            image_queue: BlockingQueue::new(MAX_QUEUED_IMAGES),
            job_lock: RwLock::default(),
            shutdown: CancellationToken::new(),
            db,
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = AppStateInner;

    fn deref(&self) -> &AppStateInner {
        &self.0
    }
}
