//! The periodic deletion of old alert records.

use ovalis_server::database::entities::notified_bin;
use ovalis_server::database::notified_bins::record_bins;
use ovalis_server::database::prune_database;
use sea_orm::{ConnectionTrait, EntityTrait, PaginatorTrait};

use crate::support::fixtures::{TestDevice, build_bin, get_test_time};
use crate::support::test_app::TestApp;

#[tokio::test]
async fn pruning_deletes_only_records_older_than_a_day() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    let [old_bin, recent_bin] = [build_bin(0, 5.0), build_bin(3, 5.0)];
    app.dispatch_bins(&[old_bin, recent_bin], 0).await;
    let database = &app.components.state.database;

    prune_database(database, get_test_time(25 * 60)).await.unwrap();

    let records = notified_bin::Entity::find().all(database).await.unwrap();
    let starts: Vec<_> = records.iter().map(|record| record.bin_start).collect();
    assert_eq!(starts, [recent_bin.start]);
}

#[tokio::test]
async fn pruning_covers_several_chunks_of_sparse_registration_ids() {
    let app = TestApp::start().await;
    let database = &app.components.state.database;
    app.api.register_devices((0..5).map(TestDevice::new_ios)).await;
    database.execute_unprepared("UPDATE registration SET id = id << 50").await.unwrap();
    for row in app.environment.list_registrations().await {
        let bins = (0..6000).map(|age_minutes| notified_bin::Model {
            registration_id: row.id,
            bin_start: get_test_time(-age_minutes),
            level: 1,
        });
        record_bins(database, &Vec::from_iter(bins)).await.unwrap();
    }

    prune_database(database, get_test_time(25 * 60)).await.unwrap();

    assert_eq!(notified_bin::Entity::find().count(database).await.unwrap(), 0);
}
