//! SeaORM entities, one per table.

pub mod element_group;
pub mod notified_bin;
pub mod registration;
