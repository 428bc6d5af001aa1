//! Queries on the `element_group` table.

use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QuerySelect,
};

use super::entities::element_group::{ActiveModel, Column, Entity, TleList};
use crate::satellites::Tle;

/// If the group is due at `now`, moves its schedule to `next_download_at` and returns `true`.
pub async fn claim_download(
    database: &DatabaseConnection,
    group_name: &str,
    now: DateTime<Utc>,
    next_download_at: DateTime<Utc>,
) -> Result<bool, DbErr> {
    let is_due = Condition::all().add(Column::NextDownloadAt.lte(now));
    upsert_schedule(database, group_name, next_download_at, is_due).await
}

pub async fn reschedule_download(
    database: &DatabaseConnection,
    group_name: &str,
    next_download_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    upsert_schedule(database, group_name, next_download_at, Condition::all()).await?;
    Ok(())
}

/// Returns whether a row was written. An existing row is updated only if it meets `condition`.
async fn upsert_schedule(
    database: &DatabaseConnection,
    group_name: &str,
    next_download_at: DateTime<Utc>,
    condition: Condition,
) -> Result<bool, DbErr> {
    let row = ActiveModel {
        name: Set(group_name.to_owned()),
        next_download_at: Set(next_download_at),
        ..Default::default()
    };
    let on_conflict = OnConflict::column(Column::Name)
        .update_column(Column::NextDownloadAt)
        .action_cond_where(condition)
        .to_owned();
    let row_count =
        Entity::insert(row).on_conflict(on_conflict).exec_without_returning(database).await?;
    Ok(row_count > 0)
}

/// Replaces the element sets of a group whose download was claimed.
pub async fn save_tles(
    database: &DatabaseConnection,
    group_name: &str,
    tles: Vec<Tle>,
    fetched_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    let row = ActiveModel {
        fetched_at: Set(Some(fetched_at)),
        tles: Set(TleList(tles)),
        ..Default::default()
    };
    Entity::update_many().set(row).filter(Column::Name.eq(group_name)).exec(database).await?;
    Ok(())
}

/// A satellite appears once for each group that contains it.
pub async fn list_tles(database: &DatabaseConnection) -> Result<Vec<Tle>, DbErr> {
    let groups = Entity::find().all(database).await?;
    Ok(groups.into_iter().flat_map(|group| group.tles.0).collect())
}

pub async fn find_oldest_fetch_time(
    database: &DatabaseConnection,
) -> Result<Option<DateTime<Utc>>, DbErr> {
    let query = Entity::find().select_only().expr(Column::FetchedAt.min());
    Ok(query.into_tuple().one(database).await?.flatten())
}
