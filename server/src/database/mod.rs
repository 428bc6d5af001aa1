//! SQLite access through SeaORM. Nothing in this module knows about HTTP.
//!
//! Outside a transaction, write without `RETURNING`, which `ActiveModel::insert` and `update` add:
//! the driver stops at the returned row and discards the error of a failed commit.

pub mod element_groups;
pub mod entities;
pub mod notified_bins;
pub mod registration_writer;
pub mod registrations;

use std::path::Path;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::sqlx::sqlite::{SqliteJournalMode, SqliteSynchronous};
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction, DbErr,
    SqliteTransactionMode, TransactionOptions, TransactionTrait,
};
use sea_orm_migration::MigratorTrait;

use crate::migrations::Migrator;

/// The alert rule reads bins that started up to 10 hours ago.
const NOTIFIED_BIN_RETENTION: TimeDelta = TimeDelta::days(1);
/// 40 MB of write-ahead log. SQLite's default of 1,000 pages blocks writes on `fsync` after every
/// few hundred registrations.
const CHECKPOINT_PAGE_COUNT: u32 = 10_000;

/// Opens or creates the database file and applies pending migrations.
pub async fn open_database(path: &Path) -> anyhow::Result<DatabaseConnection> {
    if let Some(parent_directory) = path.parent() {
        std::fs::create_dir_all(parent_directory)?;
    }
    // The path is passed as an option, because a URL would give `?` and `%` a special meaning.
    let path = path.to_owned();
    let mut options = ConnectOptions::new("sqlite:");
    options.max_connections(1).test_before_acquire(false).sqlx_logging(false).map_sqlx_sqlite_opts(
        move |sqlite_options| {
            sqlite_options
                .filename(&path)
                .create_if_missing(true)
                .journal_mode(SqliteJournalMode::Wal)
                .synchronous(SqliteSynchronous::Normal)
                .pragma("secure_delete", "on")
                .pragma("wal_autocheckpoint", CHECKPOINT_PAGE_COUNT.to_string())
        },
    );
    let database = Database::connect(options).await?;
    Migrator::up(&database, None).await?;
    Ok(database)
}

/// Takes the write lock at once, so that no other process changes what the transaction has read.
pub async fn begin_write_transaction(
    database: &DatabaseConnection,
) -> Result<DatabaseTransaction, DbErr> {
    let options = TransactionOptions {
        sqlite_transaction_mode: Some(SqliteTransactionMode::Immediate),
        ..Default::default()
    };
    database.begin_with_options(options).await
}

/// Deletes old alert records and empties the write-ahead log, which holds copies of deleted rows.
pub async fn prune_database(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    notified_bins::delete_bins_before(database, now - NOTIFIED_BIN_RETENTION).await?;
    database.execute_unprepared("PRAGMA wal_checkpoint(TRUNCATE)").await?;
    Ok(())
}
