use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::create()
            .table("notified_bin")
            .if_not_exists()
            .col(big_integer("registration_id"))
            .col(timestamp_with_time_zone("bin_start"))
            .col(tiny_unsigned("level"))
            .primary_key(Index::create().col("registration_id").col("bin_start"))
            .foreign_key(
                ForeignKey::create()
                    .from("notified_bin", "registration_id")
                    .to("registration", "id")
                    .on_delete(ForeignKeyAction::Cascade),
            )
            .to_owned();
        manager.create_table(table).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::drop().table("notified_bin").to_owned();
        manager.drop_table(table).await
    }
}
