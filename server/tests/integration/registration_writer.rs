//! The group commit of registrations.

use futures_util::FutureExt;
use futures_util::future::try_join_all;
use ovalis_server::push::{PushAddress, PushProvider};
use ovalis_server::registration::Registration;
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use crate::support::api_client::assert_error;
use crate::support::fixtures::TestDevice;
use crate::support::test_app::TestApp;

/// A deferred constraint fails at the commit, after the statement has run, as a full disk does.
const FAIL_COMMITS_SQL: &str = "
    CREATE TABLE violation (id REFERENCES registration DEFERRABLE INITIALLY DEFERRED);
    CREATE TRIGGER insert_violation AFTER INSERT ON registration
    BEGIN INSERT INTO violation VALUES (-1); END";

fn build_registration((device_number, token): (u128, &str)) -> Registration {
    Registration {
        device_id: Uuid::from_u128(device_number),
        address: PushAddress { provider: PushProvider::Fcm, token: token.to_owned() },
        threshold: 1,
        stations: Vec::new(),
    }
}

/// The test runtime has one thread, so every device is queued before the writer runs.
async fn save_batch(app: &TestApp, devices: &[(u128, &str)]) {
    let writer = &app.components.state.registration_writer;
    let writes = devices.iter().map(|device| writer.save_registration(build_registration(*device)));
    try_join_all(writes).await.unwrap();
}

async fn assert_stored_devices(app: &TestApp, expected_devices: &[(u128, &str)]) {
    let rows = app.environment.list_registrations().await;
    let devices: Vec<_> = rows.iter().map(|row| (row.device_id.as_u128(), &*row.token)).collect();
    assert_eq!(devices, expected_devices);
}

#[tokio::test]
async fn the_last_registration_of_a_device_in_a_batch_is_stored() {
    let app = TestApp::start().await;
    save_batch(&app, &[(1, "old"), (2, "other"), (1, "new")]).await;
    assert_stored_devices(&app, &[(1, "new"), (2, "other")]).await;
}

#[tokio::test]
async fn a_moved_token_does_not_fail_the_rest_of_its_batch() {
    let app = TestApp::start().await;
    save_batch(&app, &[(1, "unchanged"), (2, "moved")]).await;

    save_batch(&app, &[(3, "moved"), (1, "unchanged"), (4, "new")]).await;

    assert_stored_devices(&app, &[(1, "unchanged"), (3, "moved"), (4, "new")]).await;
}

#[tokio::test]
async fn a_registration_that_is_cancelled_in_the_queue_is_not_stored() {
    let app = TestApp::start().await;
    let writer = &app.components.state.registration_writer;

    writer.save_registration(build_registration((1, "cancelled"))).now_or_never();
    save_batch(&app, &[(2, "other")]).await;

    assert_stored_devices(&app, &[(2, "other")]).await;
}

#[tokio::test]
async fn a_failed_commit_is_an_error_response() {
    let app = TestApp::start().await;
    app.components.state.database.execute_unprepared(FAIL_COMMITS_SQL).await.unwrap();

    let response = app.api.put_registration(&TestDevice::new_ios(1)).await;

    assert_error(response, 500, "internalError").await;
}
