use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::database::ChangedResource;
use crate::notifications::models::Notification;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientFrame {
    #[serde(rename_all = "camelCase")]
    Subscribe {
        token: String,
        /// The last notification id that the client has. `null` starts from now.
        after_id: Option<i64>,
        /// Overrides `Accept-Language`, which not every WebSocket client can set.
        locale: Option<String>,
    },
    /// The device has shown every notification up to `id`.
    Ack { id: i64 },
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerFrame {
    Notification {
        notification: Notification,
    },
    /// Ends the backlog. `lastId` is the client's cursor from here on.
    #[serde(rename_all = "camelCase")]
    Ready {
        last_id: i64,
    },
    Changed {
        resource: ChangedResource,
    },
    Heartbeat,
    /// `afterId` precedes the retained notifications, or follows the latest one after a restore.
    ResyncRequired,
}
