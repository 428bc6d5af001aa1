//! How the real binary treats its environment variables.

use crate::support::environment::TestEnvironment;
use crate::support::process::ServerProcess;

async fn assert_start_fails(environment: &TestEnvironment, expected_variable: &str) {
    let mut server = ServerProcess::spawn(environment);
    assert!(!server.wait_for_exit().await.success());
    assert!(server.read_log().contains(expected_variable));
}

#[tokio::test]
async fn an_invalid_value_stops_the_start_and_names_its_variable() {
    let file_without_a_key = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    let cases = [
        ("OVALIS_BIND_ADDRESS", "8787"),
        ("OVALIS_POLL_INTERVAL_SECONDS", "0"),
        ("OVALIS_RATE_LIMIT_PER_MINUTE", "0"),
        ("OVALIS_NOAA_BASE_URL", "localhost:8788"),
        ("OVALIS_TRUSTED_PROXIES", "10.0.0.0/33"),
        ("OVALIS_APNS_KEY_ID", ""),
        ("OVALIS_APNS_KEY_PATH", file_without_a_key),
        ("OVALIS_FCM_SERVICE_ACCOUNT_PATH", file_without_a_key),
    ];
    for (variable, value) in cases {
        let environment = TestEnvironment::start().await.with_variable(variable, value);
        assert_start_fails(&environment, variable).await;
    }
}

#[tokio::test]
async fn incomplete_apns_credentials_stop_the_start() {
    for variable in ["OVALIS_APNS_KEY_PATH", "OVALIS_APNS_TEAM_ID"] {
        let environment = TestEnvironment::start().await.without_variables(&[variable]);
        assert_start_fails(&environment, variable).await;
    }
}

#[tokio::test]
async fn without_credentials_the_server_starts_and_logs_that_the_providers_are_off() {
    let environment = TestEnvironment::start().await.without_variables(&[
        "OVALIS_APNS_KEY_PATH",
        "OVALIS_APNS_KEY_ID",
        "OVALIS_APNS_TEAM_ID",
        "OVALIS_FCM_SERVICE_ACCOUNT_PATH",
    ]);

    let (server, api) = ServerProcess::start(&environment).await;

    assert_eq!(api.get_path("/health").await.status(), 200);
    let log = server.read_log();
    assert!(log.contains("APNs is off") && log.contains("FCM is off"));
}
