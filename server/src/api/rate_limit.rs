//! A request quota per client address.

use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::sync::Arc;

use axum::extract::{ConnectInfo, Request, State};
use axum::http::{HeaderMap, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::{IpNet, Ipv6Net};

use super::error::{ApiError, ErrorCode};

/// One IPv6 subscriber controls a whole network of this prefix length.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

pub struct ClientRateLimiter {
    limiter: DefaultKeyedRateLimiter<IpNet>,
    trusted_proxies: Vec<IpNet>,
}

impl ClientRateLimiter {
    /// A client may use a whole minute's quota in one burst.
    pub fn new(requests_per_minute: NonZeroU32, trusted_proxies: Vec<IpNet>) -> Self {
        Self {
            limiter: RateLimiter::keyed(Quota::per_minute(requests_per_minute)),
            trusted_proxies,
        }
    }

    pub fn remove_idle_clients(&self) {
        self.limiter.retain_recent();
        self.limiter.shrink_to_fit();
    }

    /// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right, and
    /// only as far as trusted proxies wrote it. The client controls everything further left.
    fn find_client_address(&self, peer_address: IpAddr, headers: &HeaderMap) -> IpAddr {
        let mut forwarded_addresses = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
            .rev()
            .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

        let mut address = peer_address.to_canonical();
        while self.is_trusted_proxy(address)
            && let Some(forwarded_address) = forwarded_addresses.next()
        {
            address = forwarded_address.to_canonical();
        }
        address
    }

    fn is_trusted_proxy(&self, address: IpAddr) -> bool {
        self.trusted_proxies.iter().any(|network| network.contains(&address))
    }
}

fn get_client_network(address: IpAddr) -> IpNet {
    match address {
        IpAddr::V4(_) => address.into(),
        IpAddr::V6(address) => {
            Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH).trunc().into()
        }
    }
}

pub async fn enforce_rate_limit(
    State(rate_limiter): State<Arc<ClientRateLimiter>>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Response {
    let address = rate_limiter.find_client_address(peer.ip(), request.headers());
    let limiter = &rate_limiter.limiter;
    let Err(denial) = limiter.check_key(&get_client_network(address)) else {
        return next.run(request).await;
    };
    let retry_seconds = denial.wait_time_from(limiter.clock().now()).as_secs() + 1;
    let message = format!("rate limit exceeded; retry in {retry_seconds} s");
    let error = ApiError::new(ErrorCode::RateLimited, message);
    ([(header::RETRY_AFTER, retry_seconds)], error).into_response()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_seeded_config;

    /// The proxies are in 10.0.0.0/8.
    fn find_client(peer_address: &str, forwarded_for: &str) -> String {
        let limiter = ClientRateLimiter::new(NonZeroU32::MIN, vec!["10.0.0.0/8".parse().unwrap()]);
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let address = limiter.find_client_address(peer_address.parse().unwrap(), &headers);
        get_client_network(address).to_string()
    }

    #[test]
    fn a_chain_of_trusted_proxies_is_skipped() {
        assert_eq!(find_client("10.0.0.1", "192.0.2.7, 10.0.0.2"), "192.0.2.7/32");
    }

    #[test]
    fn a_malformed_entry_is_attributed_to_the_proxy() {
        assert_eq!(find_client("10.0.0.1", "192.0.2.7, unknown"), "10.0.0.1/32");
    }

    #[test]
    fn an_ipv6_client_is_its_64_bit_network() {
        assert_eq!(find_client("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::/64");
    }

    #[test]
    fn an_ipv4_mapped_address_is_an_ipv4_client() {
        assert_eq!(find_client("::ffff:192.0.2.7", ""), "192.0.2.7/32");
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn entries_written_by_the_client_are_ignored(entries in r"[ -~]*|(10\.0\.0\.[1-9],)+") {
            let client = find_client("10.0.0.1", &format!("{entries}, 192.0.2.7"));
            prop_assert_eq!(client, "192.0.2.7/32");
        }
    }
}
