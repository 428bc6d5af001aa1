//! Queries on the `registration` table.

use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter,
    QueryOrder, QuerySelect, QueryTrait,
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

/// If another device id holds the token, replaces that row and keeps its notified bins.
pub async fn save_registration(
    database: &DatabaseConnection,
    registration: &Registration,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let token = &registration.address.token;
    let transaction = begin_write_transaction(database).await?;
    let mut bins = notified_bins::list_bins_by_token(&transaction, token).await?;
    Entity::delete_many()
        .filter(Column::Token.eq(token))
        .filter(Column::DeviceId.ne(registration.device_id))
        .exec(&transaction)
        .await?;

    upsert_registrations(&transaction, vec![registration], now).await?;
    let row = Entity::find().filter(Column::Token.eq(token)).require_one(&transaction).await?;
    for bin in &mut bins {
        bin.registration_id = row.id;
    }
    notified_bins::record_bins(&transaction, &bins).await?;
    transaction.commit().await
}

/// Writes every registration in one statement. Fails, and writes none, if another device id holds
/// one of the tokens.
pub async fn upsert_registrations(
    connection: &impl ConnectionTrait,
    registrations: Vec<&Registration>,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let rows = registrations.into_iter().map(|registration| ActiveModel {
        device_id: Set(registration.device_id),
        provider: Set(registration.address.provider),
        token: Set(registration.address.token.clone()),
        threshold: Set(registration.threshold),
        stations: Set(StationList(registration.stations.clone())),
        registered_at: Set(now),
        ..Default::default()
    });
    let on_conflict = OnConflict::column(Column::DeviceId)
        .update_columns([
            Column::Provider,
            Column::Token,
            Column::Threshold,
            Column::Stations,
            Column::RegisteredAt,
        ])
        .to_owned();
    Entity::insert_many(rows).on_conflict(on_conflict).exec_without_returning(connection).await?;
    Ok(())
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
