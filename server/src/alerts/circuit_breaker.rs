//! Suspends a provider during an outage.
//!
//! A push that times out is not repeated, so sending to every device during an outage would lose
//! every alert.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::Iterable;
use tracing::warn;

use super::batch::PushAttempt;
use crate::push::{PushErrorKind, PushProvider};

/// Fewer failures may concern only those devices, which must not delay the alerts of the others.
const MIN_OUTAGE_FAILURE_COUNT: usize = 10;

#[derive(Default)]
pub struct CircuitBreaker {
    suspended_until: HashMap<PushProvider, DateTime<Utc>>,
}

impl CircuitBreaker {
    pub fn is_suspended(&self, provider: PushProvider) -> bool {
        self.suspended_until.contains_key(&provider)
    }

    /// Called once per poll, so a suspension lasts at least until the next poll.
    pub fn resume_providers(&mut self, now: DateTime<Utc>) {
        self.suspended_until.retain(|_, until| now < *until);
    }

    /// Suspends each provider that deferred, or did not answer, most of its `attempts`.
    pub fn suspend_failing_providers(&mut self, attempts: &[PushAttempt], now: DateTime<Utc>) {
        for provider in PushProvider::iter() {
            let provider_attempts =
                attempts.iter().filter(|attempt| attempt.push.address.provider == provider);
            let attempt_count = provider_attempts.clone().count();
            let delays: Vec<_> = provider_attempts.filter_map(get_outage_delay).collect();
            if delays.len() >= MIN_OUTAGE_FAILURE_COUNT
                && delays.len() > attempt_count / 2
                && let Some(longest_delay) = delays.into_iter().max()
            {
                let until = now + longest_delay;
                warn!(%provider, "provider suspended until the first poll after {until}");
                self.suspended_until.insert(provider, until);
            }
        }
    }
}

/// Returns `None` when the attempt shows that the provider is working.
fn get_outage_delay(attempt: &PushAttempt) -> Option<TimeDelta> {
    match attempt.result.as_ref().err()?.kind {
        PushErrorKind::Unconfirmed => Some(TimeDelta::zero()),
        kind => kind.retry_delay(),
    }
}
