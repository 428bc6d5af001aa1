use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::create()
            .table("registration")
            .if_not_exists()
            .col(pk_auto("id"))
            .col(uuid_uniq("device_id"))
            .col(string("provider"))
            .col(string_uniq("token"))
            .col(tiny_unsigned("threshold"))
            .col(json("stations"))
            .col(timestamp_with_time_zone("registered_at"))
            .col(timestamp_with_time_zone_null("retry_at"))
            .to_owned();
        manager.create_table(table).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::drop().table("registration").to_owned();
        manager.drop_table(table).await
    }
}
