use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, put};

use super::models::DeviceRegistration;
use super::queries::{delete_device_by_session, save_device};
use crate::auth::AuthSession;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;

/// Register this session's device for pushes
///
/// The registration ends with the session. A token belongs to the last session that registered it.
#[utoipa::path(
    tag = "notifications",
    request_body = DeviceRegistration,
    responses((status = OK, body = DeviceRegistration))
)]
#[put("/devices")]
pub async fn register_staff_device(
    state: Data<AppState>,
    session: AuthSession,
    JsonBody(device): JsonBody<DeviceRegistration>,
) -> ApiResult<Json<DeviceRegistration>> {
    register_device(&state, &session, device).await.map(Json)
}

/// Stop pushes to this session's device
///
/// For a device that can no longer show them: an accepted push would cancel the fallback email.
/// Also succeeds when no device is registered.
#[utoipa::path(tag = "notifications", responses((status = NO_CONTENT)))]
#[delete("/devices")]
pub async fn unregister_staff_device(
    state: Data<AppState>,
    session: AuthSession,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    delete_device_by_session(&mut transaction, &session.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Register the customer's device for pushes
#[utoipa::path(
    tag = "storefront",
    request_body = DeviceRegistration,
    responses((status = OK, body = DeviceRegistration))
)]
#[put("/storefront/devices")]
pub async fn register_customer_device(
    state: Data<AppState>,
    session: AuthSession,
    JsonBody(device): JsonBody<DeviceRegistration>,
) -> ApiResult<Json<DeviceRegistration>> {
    register_device(&state, &session, device).await.map(Json)
}

async fn register_device(
    state: &AppState,
    session: &AuthSession,
    mut device: DeviceRegistration,
) -> ApiResult<DeviceRegistration> {
    device.validate_fields().into_result()?;
    let mut transaction = state.database.begin_write().await?;
    save_device(&mut transaction, &session.id, &device).await?;
    transaction.commit().await?;
    Ok(device)
}
