//! Queries on the `registration` table.

use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter,
    QueryOrder, QuerySelect, QueryTrait, SqlErr,
};
use uuid::Uuid;

use super::entities::registration::{ActiveModel, Column, Entity, Model, StationList};
use super::{begin_write_transaction, notified_bins};
use crate::push::PushProvider;
use crate::registration::Registration;

/// Selects one page of the registrations that can receive a push, in order of `id`.
pub struct RecipientFilter {
    pub after_id: i64,
    pub page_size: u64,
    pub max_threshold: u8,
    pub providers: Vec<PushProvider>,
    pub now: DateTime<Utc>,
}

pub async fn save_registration(
    database: &DatabaseConnection,
    registration: &Registration,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    match upsert_registration(database, registration, now).await {
        Ok(_) => Ok(()),
        // The upsert resolves a conflict on `device_id`, so the violated constraint is on `token`.
        Err(error) if matches!(error.sql_err(), Some(SqlErr::UniqueConstraintViolation(_))) => {
            transfer_token(database, registration, now).await
        }
        Err(error) => Err(error),
    }
}

/// Replaces the row that holds the registration's token, and keeps that row's notified bins.
async fn transfer_token(
    database: &DatabaseConnection,
    registration: &Registration,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let token = &registration.address.token;
    let transaction = begin_write_transaction(database).await?;
    let mut bins = notified_bins::list_bins_by_token(&transaction, token).await?;
    Entity::delete_many().filter(Column::Token.eq(token)).exec(&transaction).await?;

    let registration_id = upsert_registration(&transaction, registration, now).await?;
    for bin in &mut bins {
        bin.registration_id = registration_id;
    }
    notified_bins::record_bins(&transaction, &bins).await?;
    transaction.commit().await
}

/// Returns the `id` of the inserted or updated row.
async fn upsert_registration(
    connection: &impl ConnectionTrait,
    registration: &Registration,
    now: DateTime<Utc>,
) -> Result<i64, DbErr> {
    let row = ActiveModel {
        device_id: Set(registration.device_id),
        provider: Set(registration.address.provider),
        token: Set(registration.address.token.clone()),
        threshold: Set(registration.threshold),
        stations: Set(StationList(registration.stations.clone())),
        registered_at: Set(now),
        ..Default::default()
    };
    let on_conflict = OnConflict::column(Column::DeviceId)
        .update_columns([
            Column::Provider,
            Column::Token,
            Column::Threshold,
            Column::Stations,
            Column::RegisteredAt,
        ])
        .to_owned();
    let saved_row =
        Entity::insert(row).on_conflict(on_conflict).exec_with_returning(connection).await?;
    Ok(saved_row.id)
}

/// The foreign key deletes the device's notified bins too.
pub async fn delete_registration(
    connection: &impl ConnectionTrait,
    device_id: Uuid,
) -> Result<(), DbErr> {
    Entity::delete_many().filter(Column::DeviceId.eq(device_id)).exec(connection).await?;
    Ok(())
}

/// Deletes the registration of `token`, unless it was renewed after `invalid_since`.
pub async fn delete_invalid_token(
    connection: &impl ConnectionTrait,
    token: &str,
    invalid_since: Option<DateTime<Utc>>,
) -> Result<(), DbErr> {
    Entity::delete_many()
        .filter(Column::Token.eq(token))
        .apply_if(invalid_since, |query, time| query.filter(Column::RegisteredAt.lte(time)))
        .exec(connection)
        .await?;
    Ok(())
}

pub async fn list_recipients(
    connection: &impl ConnectionTrait,
    filter: &RecipientFilter,
) -> Result<Vec<Model>, DbErr> {
    let is_not_deferred =
        Condition::any().add(Column::RetryAt.is_null()).add(Column::RetryAt.lte(filter.now));
    Entity::find()
        .filter(Column::Id.gt(filter.after_id))
        .filter(Column::Threshold.lte(filter.max_threshold))
        .filter(Column::Provider.is_in(filter.providers.iter().copied()))
        .filter(is_not_deferred)
        .order_by_asc(Column::Id)
        .limit(filter.page_size)
        .all(connection)
        .await
}

pub async fn set_retry_time(
    connection: &impl ConnectionTrait,
    registration_id: i64,
    retry_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    Entity::update_many()
        .col_expr(Column::RetryAt, retry_at.into())
        .filter(Column::Id.eq(registration_id))
        .exec(connection)
        .await?;
    Ok(())
}
