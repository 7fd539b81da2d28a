use std::collections::HashMap;

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post, put};

use super::acknowledgements::save_acknowledgements;
use super::inbox::{self, NOTIFICATIONS, StoredNotification};
use super::models::{DeliveryStatus, Notification, NotificationPreferences, NotificationSummary};
use super::requests::{
    AcknowledgeRequest, MarkReadRequest, NotificationFilter, NotificationPreferencesRequest,
};
use super::{Event, Recipients, preferences};
use crate::auth::{AuthSession, StaffUser};
use crate::database::{Page, PageParams};
use crate::devices::queries::has_device;
use crate::error::{ApiError, ApiResult};
use crate::http::{JsonBody, QueryParams};
use crate::language::Language;
use crate::settings::queries::get_store_id;
use crate::state::AppState;

/// List the user's notifications, newest first
///
/// Titles and bodies are in the `Accept-Language` language: English or Spanish.
#[utoipa::path(
    tag = "notifications",
    params(NotificationFilter, PageParams),
    responses((status = OK, body = Page<Notification>))
)]
#[get("/notifications")]
pub async fn list_notifications(
    state: Data<AppState>,
    session: AuthSession,
    language: Language,
    QueryParams(filter): QueryParams<NotificationFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Notification>>> {
    inbox::list_notifications(state.database.reader(), &session, language, &filter, &page)
        .await
        .map(Json)
}

/// List the customer's notifications, newest first
#[utoipa::path(
    tag = "storefront",
    params(NotificationFilter, PageParams),
    responses((status = OK, body = Page<Notification>))
)]
#[get("/storefront/notifications")]
pub async fn list_customer_notifications(
    state: Data<AppState>,
    session: AuthSession,
    language: Language,
    QueryParams(filter): QueryParams<NotificationFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Notification>>> {
    inbox::list_notifications(state.database.reader(), &session, language, &filter, &page)
        .await
        .map(Json)
}

/// Get the unread count and the latest id
#[utoipa::path(tag = "notifications", responses((status = OK, body = NotificationSummary)))]
#[get("/notifications/summary")]
pub async fn get_notification_summary(
    state: Data<AppState>,
    user: StaffUser,
) -> ApiResult<Json<NotificationSummary>> {
    let reader = state.database.reader();
    Ok(Json(NotificationSummary {
        last_id: *inbox::get_cursor_range(reader, user.id).await?.end(),
        unread_count: inbox::count_unread_notifications(reader, user.id).await?,
    }))
}

/// Mark the user's notifications as read
#[utoipa::path(tag = "notifications", request_body = MarkReadRequest, responses((status = NO_CONTENT)))]
#[post("/notifications/read")]
pub async fn mark_notifications_read(
    state: Data<AppState>,
    session: AuthSession,
    JsonBody(request): JsonBody<MarkReadRequest>,
) -> ApiResult<HttpResponse> {
    inbox::mark_notifications_read(&state.database, session.account.id(), request).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mark the customer's notifications as read
#[utoipa::path(tag = "storefront", request_body = MarkReadRequest, responses((status = NO_CONTENT)))]
#[post("/storefront/notifications/read")]
pub async fn mark_customer_notifications_read(
    state: Data<AppState>,
    session: AuthSession,
    JsonBody(request): JsonBody<MarkReadRequest>,
) -> ApiResult<HttpResponse> {
    inbox::mark_notifications_read(&state.database, session.account.id(), request).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Acknowledge the notifications that this device has shown
///
/// Cancels their pending pushes to this device, and their fallback emails. They stay unread.
#[utoipa::path(tag = "notifications", request_body = AcknowledgeRequest, responses((status = NO_CONTENT)))]
#[post("/notifications/ack")]
pub async fn acknowledge_notifications(
    state: Data<AppState>,
    session: AuthSession,
    JsonBody(request): JsonBody<AcknowledgeRequest>,
) -> ApiResult<HttpResponse> {
    let last_shown_ids = HashMap::from([(session.id.as_str(), request.up_to_id)]);
    save_acknowledgements(&state.database, &last_shown_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Get the user's notification toggles
#[utoipa::path(tag = "notifications", responses((status = OK, body = NotificationPreferences)))]
#[get("/notifications/preferences")]
pub async fn get_notification_preferences(
    state: Data<AppState>,
    user: StaffUser,
) -> ApiResult<Json<NotificationPreferences>> {
    preferences::get_preferences(state.database.reader(), user.id)
        .await
        .map(Json)
}

/// Set the user's notification toggles
#[utoipa::path(
    tag = "notifications",
    request_body = NotificationPreferencesRequest,
    responses((status = OK, body = NotificationPreferences))
)]
#[put("/notifications/preferences")]
pub async fn update_notification_preferences(
    state: Data<AppState>,
    user: StaffUser,
    JsonBody(request): JsonBody<NotificationPreferencesRequest>,
) -> ApiResult<Json<NotificationPreferences>> {
    let mut transaction = state.database.begin_write().await?;
    let preferences = preferences::update_preferences(&mut transaction, user.id, &request).await?;
    transaction.commit().await?;
    Ok(Json(preferences))
}

/// Send a test notification to the user
#[utoipa::path(tag = "notifications", responses((status = CREATED, body = Notification)))]
#[post("/notifications/test")]
pub async fn send_test_notification(
    state: Data<AppState>,
    session: AuthSession,
    user: StaffUser,
    language: Language,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    let ids = state
        .outbox
        .enqueue_notification(
            &mut transaction,
            &Event::Test,
            Recipients::StaffUser(user.id),
        )
        .await?;
    // A user who has been disabled since the authorization check is not a recipient.
    let id = ids.min().ok_or(ApiError::Unauthorized)?;
    let stored: StoredNotification = NOTIFICATIONS
        .get_record(transaction.connection(), id)
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(stored.to_notification(language, &session.id)))
}

/// Get the delivery paths that are set up
#[utoipa::path(tag = "notifications", responses((status = OK, body = DeliveryStatus)))]
#[get("/notifications/delivery")]
pub async fn get_delivery_status(
    state: Data<AppState>,
    session: AuthSession,
) -> ApiResult<Json<DeliveryStatus>> {
    Ok(Json(DeliveryStatus {
        relay_configured: state.config.push_relay_url.is_some(),
        mail_configured: state.mailer.is_some(),
        device_registered: has_device(state.database.reader(), &session.id).await?,
        store_id: get_store_id(state.database.reader()).await?,
    }))
}
