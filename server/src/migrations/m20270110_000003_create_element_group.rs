use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::create()
            .table("element_group")
            .if_not_exists()
            .col(string("name").primary_key())
            .col(timestamp_with_time_zone("next_download_at"))
            .col(timestamp_with_time_zone_null("fetched_at"))
            .col(json("tles").default("[]"))
            .to_owned();
        manager.create_table(table).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::drop().table("element_group").to_owned();
        manager.drop_table(table).await
    }
}
