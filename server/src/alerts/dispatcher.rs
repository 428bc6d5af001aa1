//! The fan-out of one forecast to every registered device.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use futures_util::{StreamExt, stream};
use sea_orm::{DatabaseConnection, DbErr};
use tokio_util::sync::CancellationToken;
use tracing::{info, warn};

use super::batch::{PushAttempt, RecordedPush, record_batch, record_failures};
use super::circuit_breaker::CircuitBreaker;
use super::rule::find_highest_level;
use crate::database::registrations::RecipientFilter;
use crate::forecast::KpBin;
use crate::push::{PushProvider, PushSender};

/// Devices that are recorded in one transaction. A crash loses at most this many pushes.
pub const BATCH_SIZE: usize = 500;
pub const MAX_CONCURRENT_PUSHES: usize = 250;

pub struct AlertDispatcher {
    database: DatabaseConnection,
    sender: PushSender,
    circuit_breaker: CircuitBreaker,
    shutdown: CancellationToken,
}

impl AlertDispatcher {
    pub fn new(
        database: DatabaseConnection,
        sender: PushSender,
        shutdown: CancellationToken,
    ) -> Self {
        Self { database, sender, circuit_breaker: CircuitBreaker::default(), shutdown }
    }

    /// Sends each device at most one push. `bins` must be in time order.
    ///
    /// Each batch is committed before it is sent, so neither a restart nor an overlapping poll
    /// repeats a push. The clock is read for each batch, because a fan-out can take minutes.
    pub async fn send_due_alerts(
        &mut self,
        bins: &[KpBin],
        get_time: impl Fn() -> DateTime<Utc>,
    ) -> Result<(), DbErr> {
        let highest_level = find_highest_level(bins, get_time());
        if highest_level == 0 {
            return Ok(());
        }
        self.circuit_breaker.resume_providers(get_time());

        let mut after_id = 0;
        let mut accepted_count = 0;
        while !self.shutdown.is_cancelled() {
            let filter = RecipientFilter {
                after_id,
                page_size: BATCH_SIZE as u64,
                max_threshold: highest_level,
                providers: self.list_available_providers(),
                now: get_time(),
            };
            let Some(batch) = record_batch(&self.database, &filter, bins).await? else {
                break;
            };
            after_id = batch.last_registration_id;

            let attempts = self.send_pushes(batch.pushes).await;
            let now = get_time();
            log_failures(&attempts);
            record_failures(&self.database, &attempts, now).await?;
            self.circuit_breaker.suspend_failing_providers(&attempts, now);
            accepted_count += attempts.iter().filter(|attempt| attempt.result.is_ok()).count();
        }

        if accepted_count > 0 {
            info!(accepted_count, highest_level, "sent storm alerts");
        }
        Ok(())
    }

    fn list_available_providers(&self) -> Vec<PushProvider> {
        let mut providers = self.sender.list_enabled_providers();
        providers.retain(|provider| !self.circuit_breaker.is_suspended(*provider));
        providers
    }

    async fn send_pushes(&self, pushes: Vec<RecordedPush>) -> Vec<PushAttempt> {
        stream::iter(pushes)
            .map(|push| async move {
                let result = self.sender.send_message(&push.address, &push.message).await;
                PushAttempt { push, result }
            })
            .buffer_unordered(MAX_CONCURRENT_PUSHES)
            .collect()
            .await
    }
}

/// Logs one line per provider and reason instead of one per device.
fn log_failures(attempts: &[PushAttempt]) {
    let mut failure_counts = HashMap::<_, usize>::new();
    for PushAttempt { push, result } in attempts {
        if let Err(error) = result {
            let key = (push.address.provider, &error.reason);
            *failure_counts.entry(key).or_default() += 1;
        }
    }
    for ((provider, reason), device_count) in failure_counts {
        warn!(%provider, device_count, "push failed: {reason}");
    }
}
