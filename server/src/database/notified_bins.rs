//! Queries on the `notified_bin` table.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DbErr, EntityTrait, JoinType, QueryFilter, QueryOrder,
    QuerySelect, RelationTrait,
};

use super::entities::notified_bin::{ActiveModel, Column, Entity, Model, Relation};
use super::entities::registration;

/// Keeps an insert under SQLite's limit of 32,766 bind variables.
const INSERT_CHUNK_SIZE: usize = 1000;
/// Rows that one delete examines. API requests get the database connection between the chunks.
const DELETE_CHUNK_SIZE: u64 = 10_000;

/// One device's recorded storm level, by the start of the bin.
pub type RecordedLevels = BTreeMap<DateTime<Utc>, u8>;

/// Returns the recorded levels by registration id. A device without records has no entry.
pub async fn load_recorded_levels(
    connection: &impl ConnectionTrait,
    registration_ids: Vec<i64>,
) -> Result<HashMap<i64, RecordedLevels>, DbErr> {
    let bins = Entity::find()
        .filter(Column::RegistrationId.is_in(registration_ids))
        .all(connection)
        .await?;
    let mut levels_by_id = HashMap::<i64, RecordedLevels>::new();
    for bin in bins {
        let levels = levels_by_id.entry(bin.registration_id).or_default();
        levels.insert(bin.bin_start, bin.level);
    }
    Ok(levels_by_id)
}

pub async fn list_bins_by_token(
    connection: &impl ConnectionTrait,
    token: &str,
) -> Result<Vec<Model>, DbErr> {
    Entity::find()
        .join(JoinType::InnerJoin, Relation::Registration.def())
        .filter(registration::Column::Token.eq(token))
        .all(connection)
        .await
}

/// Inserts each bin or raises its recorded level. A higher recorded level is kept.
pub async fn record_bins(connection: &impl ConnectionTrait, bins: &[Model]) -> Result<(), DbErr> {
    let on_conflict = OnConflict::columns([Column::RegistrationId, Column::BinStart])
        .update_column(Column::Level)
        .action_and_where(Expr::col(("excluded", Column::Level)).gt(Column::Level.into_expr()))
        .to_owned();
    for chunk in bins.chunks(INSERT_CHUNK_SIZE) {
        Entity::insert_many(chunk.iter().cloned().map(ActiveModel::from))
            .on_conflict(on_conflict.clone())
            .exec_without_returning(connection)
            .await?;
    }
    Ok(())
}

/// Resets a bin to `previous_level`, or deletes it when it had no record before.
pub async fn restore_level(
    connection: &impl ConnectionTrait,
    registration_id: i64,
    bin_start: DateTime<Utc>,
    previous_level: Option<u8>,
) -> Result<(), DbErr> {
    let is_bin = Condition::all()
        .add(Column::RegistrationId.eq(registration_id))
        .add(Column::BinStart.eq(bin_start));
    if let Some(level) = previous_level {
        let update = Entity::update_many().col_expr(Column::Level, level.into());
        update.filter(is_bin).exec(connection).await?;
    } else {
        Entity::delete_many().filter(is_bin).exec(connection).await?;
    }
    Ok(())
}

pub async fn delete_bins_before(
    connection: &impl ConnectionTrait,
    cutoff: DateTime<Utc>,
) -> Result<(), DbErr> {
    let mut after_id = 0;
    while after_id < i64::MAX {
        let last_id = find_chunk_end(connection, after_id).await?.unwrap_or(i64::MAX);
        Entity::delete_many()
            .filter(Column::RegistrationId.between(after_id + 1, last_id))
            .filter(Column::BinStart.lt(cutoff))
            .exec(connection)
            .await?;
        after_id = last_id;
    }
    Ok(())
}

/// Returns `None` for the last chunk. Chunks are counted in rows because registration ids are
/// sparse: an upsert consumes an id even when it updates.
async fn find_chunk_end(
    connection: &impl ConnectionTrait,
    after_id: i64,
) -> Result<Option<i64>, DbErr> {
    let bin = Entity::find()
        .filter(Column::RegistrationId.gt(after_id))
        .order_by_asc(Column::RegistrationId)
        .offset(DELETE_CHUNK_SIZE)
        .one(connection)
        .await?;
    Ok(bin.map(|bin| bin.registration_id))
}
