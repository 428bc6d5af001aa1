//! The request cycle that APNs and FCM have in common.

use std::time::{Duration, SystemTime};

use chrono::TimeDelta;
use reqwest::header::{HeaderValue, RETRY_AFTER};
use reqwest::{RequestBuilder, StatusCode};
use serde::de::DeserializeOwned;

use super::access_token::{AccessToken, AccessTokenCache};
use super::{PushAddress, PushError, PushErrorKind, PushMessage};

/// Bounds `Retry-After`, so that one faulty response cannot turn a device's alerts off.
const MAX_RETRY_DELAY: Duration = Duration::from_hours(24);

/// The parts of sending a message that differ between providers.
pub trait PushProtocol {
    /// The default value stands for a body that is absent or not the provider's JSON.
    type ErrorBody: DeserializeOwned + Default;

    async fn create_access_token(&self) -> anyhow::Result<AccessToken>;

    fn build_request(
        &self,
        access_token: &str,
        address: &PushAddress,
        message: &PushMessage,
    ) -> RequestBuilder;

    fn classify_refusal(
        status: StatusCode,
        retry_after: Option<TimeDelta>,
        body: Self::ErrorBody,
    ) -> PushError;
}

pub struct PushClient<P> {
    protocol: P,
    access_tokens: AccessTokenCache,
}

impl<P: PushProtocol> PushClient<P> {
    pub fn new(protocol: P) -> Self {
        Self { protocol, access_tokens: AccessTokenCache::default() }
    }

    /// Repeats the request once, with a new access token, if the provider reports an expired one.
    pub async fn send_message(
        &self,
        address: &PushAddress,
        message: &PushMessage,
    ) -> Result<(), PushError> {
        match self.send_request(address, message).await {
            Err(error) if error.kind == PushErrorKind::AccessTokenExpired => {
                self.send_request(address, message).await
            }
            result => result,
        }
    }

    async fn send_request(
        &self,
        address: &PushAddress,
        message: &PushMessage,
    ) -> Result<(), PushError> {
        let new_token = self.protocol.create_access_token();
        let access_token = self.access_tokens.get_token(new_token).await?;
        let request = self.protocol.build_request(&access_token, address, message);
        let response = request.send().await?;
        let status = response.status();
        let retry_after = response.headers().get(RETRY_AFTER).and_then(parse_retry_after);
        // Read after a success too: a connection is reused only once its response is consumed.
        let error_body = response.json().await.unwrap_or_default();
        if status.is_success() {
            return Ok(());
        }

        let error = P::classify_refusal(status, retry_after, error_body);
        if error.kind == PushErrorKind::AccessTokenExpired {
            self.access_tokens.discard_token(&access_token).await;
        }
        Err(error)
    }
}

/// The header holds a number of seconds or an HTTP date.
fn parse_retry_after(value: &HeaderValue) -> Option<TimeDelta> {
    let text = value.to_str().ok()?;
    let delay = match text.parse() {
        Ok(seconds) => Duration::from_secs(seconds),
        Err(_) => httpdate::parse_http_date(text)
            .ok()?
            .duration_since(SystemTime::now())
            .unwrap_or_default(),
    };
    TimeDelta::from_std(delay.min(MAX_RETRY_DELAY)).ok()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_seeded_config;

    fn parse_header(text: &str) -> Option<TimeDelta> {
        parse_retry_after(&text.parse().unwrap())
    }

    #[test]
    fn retry_after_accepts_an_http_date() {
        let date = httpdate::fmt_http_date(SystemTime::now() + Duration::from_mins(90));
        assert_eq!(parse_header(&date).unwrap().num_hours(), 1);
    }

    #[test]
    fn retry_after_in_the_past_is_no_delay() {
        let delay = parse_header("Wed, 21 Oct 2015 07:28:00 GMT");
        assert_eq!(delay, Some(TimeDelta::zero()));
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn retry_after_seconds_are_capped_at_a_day(seconds in prop_oneof![0..90_000_i64, 0_i64..]) {
            let expected_delay = TimeDelta::seconds(seconds.min(86_400));
            prop_assert_eq!(parse_header(&seconds.to_string()), Some(expected_delay));
        }

        #[test]
        fn a_malformed_retry_after_is_ignored(text in "[-A-Za-z][ -~]{0,30}") {
            prop_assert_eq!(parse_header(&text), None);
        }
    }
}
