use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post, put};

use super::models::Banner;
use super::queries::{BANNERS, list_visible_banners};
use super::requests::{BannerFilter, BannerForm, BannerOrder, BannerPatch, NewBanner};
use super::service;
use crate::auth::AdminUser;
use crate::database::{ListQuery, Page, PageParams};
use crate::error::ApiResult;
use crate::http::{FileForm, JsonBody, MultipartBody, OptionalIdempotencyKey, QueryParams};
use crate::media::images::MAX_IMAGE_BYTES;
use crate::media::upload_key::UploadKey;
use crate::state::AppState;

/// List banners by position
#[utoipa::path(tag = "banners", params(PageParams), responses((status = OK, body = Page<Banner>)))]
#[get("/banners")]
pub async fn list_banners(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Banner>>> {
    let query = ListQuery::new(&BANNERS, &page)?;
    query.fetch_page(state.database.reader()).await.map(Json)
}

/// Get a banner
#[utoipa::path(tag = "banners", responses((status = OK, body = Banner)))]
#[get("/banners/{id}")]
pub async fn get_banner(state: Data<AppState>, id: Path<i64>) -> ApiResult<Json<Banner>> {
    BANNERS
        .get_record(state.database.reader(), *id)
        .await
        .map(Json)
}

/// Create a banner, after the others
///
/// Takes a JPEG or PNG of at most 2048 px a side and 15 MiB.
#[utoipa::path(
    tag = "banners",
    params(OptionalIdempotencyKey),
    request_body(content = BannerForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Banner))
)]
#[post("/banners")]
pub async fn create_banner(
    state: Data<AppState>,
    AdminUser(user): AdminUser,
    idempotency_key: OptionalIdempotencyKey,
    body: MultipartBody<MAX_IMAGE_BYTES, NewBanner>,
) -> ApiResult<HttpResponse> {
    let key = UploadKey::new(&user, idempotency_key, &body.fields, &body.file).await?;
    let banner = service::create_banner(&state, key, body.fields, body.file).await?;
    Ok(HttpResponse::Created().json(banner))
}

/// Update a banner
#[utoipa::path(
    tag = "banners",
    request_body = BannerPatch,
    responses((status = OK, body = Banner))
)]
#[patch("/banners/{id}")]
pub async fn update_banner(
    state: Data<AppState>,
    _admin: AdminUser,
    id: Path<i64>,
    JsonBody(patch): JsonBody<BannerPatch>,
) -> ApiResult<Json<Banner>> {
    service::update_banner(&state.database, *id, patch)
        .await
        .map(Json)
}

/// Replace a banner's image
#[utoipa::path(
    tag = "banners",
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Banner))
)]
#[put("/banners/{id}/image")]
pub async fn replace_banner_image(
    state: Data<AppState>,
    _admin: AdminUser,
    id: Path<i64>,
    body: MultipartBody<MAX_IMAGE_BYTES>,
) -> ApiResult<Json<Banner>> {
    service::replace_image(&state, *id, body.file)
        .await
        .map(Json)
}

/// Reorder the banners
#[utoipa::path(tag = "banners", request_body = BannerOrder, responses((status = NO_CONTENT)))]
#[put("/banners/order")]
pub async fn reorder_banners(
    state: Data<AppState>,
    _admin: AdminUser,
    JsonBody(order): JsonBody<BannerOrder>,
) -> ApiResult<HttpResponse> {
    service::reorder_banners(&state.database, &order.banner_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete a banner
#[utoipa::path(tag = "banners", responses((status = NO_CONTENT)))]
#[delete("/banners/{id}")]
pub async fn delete_banner(
    state: Data<AppState>,
    _admin: AdminUser,
    id: Path<i64>,
) -> ApiResult<HttpResponse> {
    service::delete_banner(&state, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the banners to show, by position
///
/// Leaves out the banners whose product is deactivated.
#[utoipa::path(
    tag = "storefront",
    params(BannerFilter, PageParams),
    responses((status = OK, body = Page<Banner>))
)]
#[get("/storefront/banners")]
pub async fn list_storefront_banners(
    state: Data<AppState>,
    QueryParams(filter): QueryParams<BannerFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Banner>>> {
    list_visible_banners(state.database.reader(), &filter, &page)
        .await
        .map(Json)
}
