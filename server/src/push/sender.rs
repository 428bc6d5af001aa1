//! Routes a message to the provider that issued the device's token.

use anyhow::Context;
use tracing::warn;

use super::apns::ApnsProtocol;
use super::client::PushClient;
use super::fcm::FcmProtocol;
use super::service_account::ServiceAccount;
use super::{PushAddress, PushError, PushErrorKind, PushMessage, PushProvider};
use crate::config::{ApnsConfig, FcmConfig};

pub struct PushSender {
    apns: Option<PushClient<ApnsProtocol>>,
    fcm: Option<PushClient<FcmProtocol>>,
}

impl PushSender {
    /// A provider without credentials is off. Credentials that cannot be used are an error.
    pub fn new(apns_config: &ApnsConfig, fcm_config: &FcmConfig) -> anyhow::Result<Self> {
        Ok(Self { apns: create_apns_client(apns_config)?, fcm: create_fcm_client(fcm_config)? })
    }

    pub fn list_enabled_providers(&self) -> Vec<PushProvider> {
        let mut providers = Vec::new();
        if self.apns.is_some() {
            providers.extend([PushProvider::ApnsProduction, PushProvider::ApnsSandbox]);
        }
        if self.fcm.is_some() {
            providers.push(PushProvider::Fcm);
        }
        providers
    }

    pub async fn send_message(
        &self,
        address: &PushAddress,
        message: &PushMessage,
    ) -> Result<(), PushError> {
        match (address.provider, &self.apns, &self.fcm) {
            (PushProvider::ApnsProduction | PushProvider::ApnsSandbox, Some(apns), _) => {
                apns.send_message(address, message).await
            }
            (PushProvider::Fcm, _, Some(fcm)) => fcm.send_message(address, message).await,
            (provider, _, _) => Err(PushError {
                kind: PushErrorKind::NOT_SENT,
                reason: format!("{provider} is off"),
            }),
        }
    }
}

fn create_apns_client(config: &ApnsConfig) -> anyhow::Result<Option<PushClient<ApnsProtocol>>> {
    let Some(credentials) = &config.credentials else {
        warn!("APNs is off because OVALIS_APNS_KEY_PATH is not set");
        return Ok(None);
    };
    let protocol = ApnsProtocol::new(config, credentials)?;
    Ok(Some(PushClient::new(protocol)))
}

fn create_fcm_client(config: &FcmConfig) -> anyhow::Result<Option<PushClient<FcmProtocol>>> {
    let Some(path) = &config.service_account_path else {
        warn!("FCM is off because OVALIS_FCM_SERVICE_ACCOUNT_PATH is not set");
        return Ok(None);
    };
    let service_account = ServiceAccount::read_file(path)
        .with_context(|| format!("failed to load OVALIS_FCM_SERVICE_ACCOUNT_PATH {path:?}"))?;
    let protocol = FcmProtocol::new(&config.base_url, service_account)?;
    Ok(Some(PushClient::new(protocol)))
}
