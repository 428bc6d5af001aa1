//! A provider's bearer token, shared by concurrent requests.

use std::time::{Duration, Instant};

use tokio::sync::Mutex;

use super::{PushError, PushErrorKind};

/// A failure is cached too, so that a batch of pushes does not repeat it once per device.
const FAILURE_LIFETIME: Duration = Duration::from_secs(5);

pub struct AccessToken {
    pub value: String,
    /// How long the token is used before it is renewed.
    pub lifetime: Duration,
}

#[derive(Default)]
pub struct AccessTokenCache {
    entry: Mutex<Option<CacheEntry>>,
}

struct CacheEntry {
    /// The token, or the reason why none could be created.
    result: Result<String, String>,
    created_at: Instant,
    lifetime: Duration,
}

impl AccessTokenCache {
    /// Awaits `new_token` only when the cache has no current entry.
    pub async fn get_token(
        &self,
        new_token: impl Future<Output = anyhow::Result<AccessToken>>,
    ) -> Result<String, PushError> {
        let mut cached_entry = self.entry.lock().await;
        let entry = match &mut *cached_entry {
            Some(entry) if entry.created_at.elapsed() < entry.lifetime => entry,
            outdated_entry => outdated_entry.insert(CacheEntry::new(new_token.await)),
        };
        entry.result.clone().map_err(|reason| PushError { kind: PushErrorKind::NOT_SENT, reason })
    }

    /// Does nothing if a concurrent request has already replaced `expired_token`.
    pub async fn discard_token(&self, expired_token: &str) {
        let mut cached_entry = self.entry.lock().await;
        cached_entry.take_if(|entry| entry.result.as_deref() == Ok(expired_token));
    }
}

impl CacheEntry {
    fn new(token: anyhow::Result<AccessToken>) -> Self {
        let (result, lifetime) = match token {
            Ok(token) => (Ok(token.value), token.lifetime),
            Err(error) => (Err(format!("no access token: {error:#}")), FAILURE_LIFETIME),
        };
        Self { result, created_at: Instant::now(), lifetime }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    async fn create_token(value: &str, lifetime_seconds: u64) -> anyhow::Result<AccessToken> {
        Ok(AccessToken { value: value.to_owned(), lifetime: Duration::from_secs(lifetime_seconds) })
    }

    #[tokio::test]
    async fn a_token_is_renewed_after_its_lifetime() {
        let cache = AccessTokenCache::default();
        cache.get_token(create_token("old", 0)).await.unwrap();
        assert_eq!(cache.get_token(create_token("new", 600)).await.unwrap(), "new");
    }

    #[tokio::test]
    async fn discarding_a_replaced_token_keeps_the_current_one() {
        let cache = AccessTokenCache::default();
        cache.get_token(create_token("current", 600)).await.unwrap();
        cache.discard_token("old").await;
        assert_eq!(cache.get_token(create_token("new", 600)).await.unwrap(), "current");
    }
}
