//! A device that receives storm alerts.

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};

use crate::push::PushProvider;
use crate::registration::StationPosition;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "registration")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    #[sea_orm(unique)]
    pub device_id: Uuid,
    pub provider: PushProvider,
    #[sea_orm(unique)]
    pub token: String,
    pub threshold: u8,
    pub stations: StationList,
    /// Compared with the time at which APNs reports that the token became invalid.
    pub registered_at: DateTimeUtc,
    /// After a transient refusal, the earliest time of the next push.
    pub retry_at: Option<DateTimeUtc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct StationList(pub Vec<StationPosition>);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
