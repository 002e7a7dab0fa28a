//! Admission control for CPU-bound work, so that a flood of it cannot starve other requests.

use std::num::NonZeroUsize;
use std::sync::Arc;
use std::thread::available_parallelism;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

const CORES_PER_WORKER: usize = 4;
const RETRY_DELAY: Duration = Duration::from_secs(2);

/// Runs work on at most a quarter of the cores, with a bounded number of waiting requests.
pub struct BlockingQueue {
    waiter_permits: Semaphore,
    worker_permits: Arc<Semaphore>,
}

pub struct BlockingPermit(OwnedSemaphorePermit);

impl BlockingQueue {
    pub fn new(max_waiter_count: usize) -> Self {
        let core_count = available_parallelism().map_or(1, NonZeroUsize::get);
        Self {
            waiter_permits: Semaphore::new(max_waiter_count),
            worker_permits: Arc::new(Semaphore::new(core_count.div_ceil(CORES_PER_WORKER))),
        }
    }

    /// Waits for a worker, or refuses at once with 429 when the queue is full.
    pub async fn acquire_permit(&self) -> ApiResult<BlockingPermit> {
        let _waiter_permit = self
            .waiter_permits
            .try_acquire()
            .map_err(|_| ApiError::too_many_requests("rate_limited", RETRY_DELAY))?;
        let worker_permit = Arc::clone(&self.worker_permits).acquire_owned().await;
        worker_permit
            .map(BlockingPermit)
            .map_err(ApiError::internal)
    }
}

impl BlockingPermit {
    pub async fn run_task<T: Send + 'static>(
        self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        tokio::task::spawn_blocking(move || {
            // The thread owns the permit, because it keeps running if the request is cancelled.
            let _worker_permit = self.0;
            task()
        })
        .await
        .map_err(ApiError::internal)?
    }
}

#[cfg(test)]
mod tests {
    use futures::FutureExt;

    use super::*;

    #[tokio::test]
    async fn full_queue_refuses_without_waiting() {
        let queue = BlockingQueue::new(1);
        queue.worker_permits.forget_permits(usize::MAX);
        let mut waiter = Box::pin(queue.acquire_permit());
        assert!((&mut waiter).now_or_never().is_none());

        let result = queue.acquire_permit().now_or_never().unwrap();

        assert_eq!(result.err().unwrap().code(), "rate_limited");
    }
}
