//! Group commit for registrations.
//!
//! A statement's round trip to the database thread and its commit cost several times as much as
//! one row, so the registrations that arrive during a write share the next statement.

use chrono::Utc;
use sea_orm::{DatabaseConnection, DbErr};
use tokio::sync::{mpsc, oneshot};

use super::registrations::{save_registration, upsert_registrations};
use crate::registration::Registration;

/// Each batch size is a distinct prepared statement, and the connection caches 100 statements.
const MAX_BATCH_SIZE: usize = 32;

#[derive(Clone)]
pub struct RegistrationWriter {
    queue: mpsc::Sender<WriteRequest>,
}

struct WriteRequest {
    registration: Registration,
    result_sender: oneshot::Sender<Result<(), DbErr>>,
}

impl RegistrationWriter {
    /// The writer's task ends when the last clone is dropped.
    pub fn spawn(database: DatabaseConnection) -> Self {
        let (queue, mut receiver) = mpsc::channel(MAX_BATCH_SIZE);
        tokio::spawn(async move {
            let mut batch = Vec::new();
            while receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
                write_batch(&database, std::mem::take(&mut batch)).await;
            }
        });
        Self { queue }
    }

    /// Returns after the commit.
    pub async fn save_registration(&self, registration: Registration) -> Result<(), DbErr> {
        let create_error = || DbErr::Custom("the registration writer has stopped".to_owned());
        let (result_sender, result_receiver) = oneshot::channel();
        let request = WriteRequest { registration, result_sender };
        self.queue.send(request).await.map_err(|_| create_error())?;
        result_receiver.await.map_err(|_| create_error())?
    }
}

async fn write_batch(database: &DatabaseConnection, mut batch: Vec<WriteRequest>) {
    // A cancelled request is not written, because it could undo the device's later DELETE.
    batch.retain(|request| !request.result_sender.is_closed());
    let registrations = batch.iter().map(|request| &request.registration).collect();
    let batch_result = upsert_registrations(database, registrations, Utc::now()).await;

    for WriteRequest { registration, result_sender } in batch {
        let result = match batch_result {
            Ok(()) => Ok(()),
            Err(_) if result_sender.is_closed() => continue,
            // One token that moves between devices fails the whole statement.
            Err(_) => save_registration(database, &registration, Utc::now()).await,
        };
        let _ = result_sender.send(result);
    }
}
