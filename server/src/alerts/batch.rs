//! The two transactions around each batch of pushes: record before, correct after.

use chrono::{DateTime, Utc};
use sea_orm::{DatabaseConnection, DbErr};

use super::message::compose_message;
use super::rule::{DueBin, evaluate_forecast};
use crate::database::entities::notified_bin;
use crate::database::registrations::{self, RecipientFilter};
use crate::database::{begin_write_transaction, notified_bins};
use crate::forecast::KpBin;
use crate::push::{PushAddress, PushError, PushErrorKind, PushMessage};

pub struct Batch {
    /// The next batch starts after this id.
    pub last_registration_id: i64,
    pub pushes: Vec<RecordedPush>,
}

/// A push whose bins are already recorded, so that no other poll will send it.
pub struct RecordedPush {
    registration_id: i64,
    due_bins: Vec<DueBin>,
    pub address: PushAddress,
    pub message: PushMessage,
}

pub struct PushAttempt {
    pub push: RecordedPush,
    pub result: Result<(), PushError>,
}

/// Applies the alert rule to one page of devices and commits their due bins. Returns `None` after
/// the last page.
pub async fn record_batch(
    database: &DatabaseConnection,
    filter: &RecipientFilter,
    bins: &[KpBin],
) -> Result<Option<Batch>, DbErr> {
    let transaction = begin_write_transaction(database).await?;
    let recipients = registrations::list_recipients(&transaction, filter).await?;
    let ids: Vec<i64> = recipients.iter().map(|recipient| recipient.id).collect();
    let Some(&last_registration_id) = ids.last() else {
        return Ok(None);
    };
    let mut levels_by_id = notified_bins::load_recorded_levels(&transaction, ids).await?;

    let mut records = Vec::new();
    let mut pushes = Vec::new();
    for recipient in recipients {
        let recorded_levels = levels_by_id.remove(&recipient.id).unwrap_or_default();
        let decision = evaluate_forecast(bins, recipient.threshold, recorded_levels, filter.now);
        records.extend(decision.due_bins.iter().map(|bin| notified_bin::Model {
            registration_id: recipient.id,
            bin_start: bin.start,
            level: bin.level,
        }));
        if let Some(alert) = decision.alert {
            pushes.push(RecordedPush {
                registration_id: recipient.id,
                due_bins: decision.due_bins,
                address: PushAddress { provider: recipient.provider, token: recipient.token },
                message: compose_message(alert, &recipient.stations.0, filter.now),
            });
        }
    }

    notified_bins::record_bins(&transaction, &records).await?;
    transaction.commit().await?;
    Ok(Some(Batch { last_registration_id, pushes }))
}

/// Reverts the records of pushes that may be retried, and deletes devices with an invalid token.
pub async fn record_failures(
    database: &DatabaseConnection,
    attempts: &[PushAttempt],
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let transaction = begin_write_transaction(database).await?;
    for PushAttempt { push, result } in attempts {
        let Err(error) = result else { continue };
        let id = push.registration_id;
        if let Some(retry_delay) = error.kind.retry_delay() {
            for bin in &push.due_bins {
                notified_bins::restore_level(&transaction, id, bin.start, bin.previous_level)
                    .await?;
            }
            registrations::set_retry_time(&transaction, id, now + retry_delay).await?;
        } else if let PushErrorKind::InvalidDeviceToken { since } = error.kind {
            registrations::delete_invalid_token(&transaction, &push.address.token, since).await?;
        }
    }
    transaction.commit().await
}
