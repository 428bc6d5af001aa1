//! Schema migrations, applied in order at start. Add a new file instead of editing a released one.

mod m20270110_000001_create_registration;
mod m20270110_000002_create_notified_bin;
mod m20270110_000003_create_element_group;

use sea_orm_migration::{MigrationTrait, MigratorTrait};

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270110_000001_create_registration::Migration),
            Box::new(m20270110_000002_create_notified_bin::Migration),
            Box::new(m20270110_000003_create_element_group::Migration),
        ]
    }
}
