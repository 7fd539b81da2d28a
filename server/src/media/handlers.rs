use actix_web::http::header::CACHE_CONTROL;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, Responder, delete, get, post, put};
use serde::Deserialize;
use utoipa::ToSchema;

use super::files::FileDirectory;
use super::images::MAX_IMAGE_BYTES;
use super::product_images::{add_image, delete_image, reorder_images};
use super::upload_key::UploadKey;
use crate::auth::StaffUser;
use crate::error::ApiResult;
use crate::http::{FileForm, JsonBody, MultipartBody, OptionalIdempotencyKey};
use crate::products::models::{Product, ProductImage};
use crate::state::AppState;

const IMMUTABLE_CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductImageOrder {
    /// Each of the product's images, once. The first is the main image.
    image_ids: Vec<i64>,
}

/// Download a product or banner image
///
/// The content behind a name never changes.
#[utoipa::path(tag = "media", responses((status = OK, content(("image/jpeg"), ("image/png")))))]
#[get("/media/{name}")]
pub async fn download_image(
    state: Data<AppState>,
    name: Path<String>,
) -> ApiResult<impl Responder> {
    let file = FileDirectory::Media
        .open_file(&state.config.data_directory, &name)
        .await?;
    Ok(file
        .customize()
        .insert_header((CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL)))
}

/// Add an image to a product
///
/// Takes a JPEG or PNG of at most 2048 px a side and 15 MiB, up to 10 per product. The image is
/// stored upright and without its metadata.
#[utoipa::path(
    tag = "products",
    params(OptionalIdempotencyKey),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = ProductImage))
)]
#[post("/products/{id}/images")]
pub async fn upload_product_image(
    state: Data<AppState>,
    user: StaffUser,
    id: Path<i64>,
    idempotency_key: OptionalIdempotencyKey,
    body: MultipartBody<MAX_IMAGE_BYTES>,
) -> ApiResult<HttpResponse> {
    let key = UploadKey::new(&user, idempotency_key, &*id, &body.file).await?;
    let image = add_image(&state, *id, key, body.file).await?;
    Ok(HttpResponse::Created().json(image))
}

/// Reorder a product's images
#[utoipa::path(
    tag = "products",
    request_body = ProductImageOrder,
    responses((status = OK, body = Product))
)]
#[put("/products/{id}/images/order")]
pub async fn reorder_product_images(
    state: Data<AppState>,
    id: Path<i64>,
    JsonBody(order): JsonBody<ProductImageOrder>,
) -> ApiResult<Json<Product>> {
    reorder_images(&state.database, *id, &order.image_ids)
        .await
        .map(Json)
}

/// Delete a product's image
#[utoipa::path(tag = "products", responses((status = NO_CONTENT)))]
#[delete("/products/{id}/images/{imageId}")]
pub async fn delete_product_image(
    state: Data<AppState>,
    path: Path<(i64, i64)>,
) -> ApiResult<HttpResponse> {
    let (product_id, image_id) = *path;
    delete_image(&state, product_id, image_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
