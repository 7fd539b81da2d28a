//! Product images, brand documents and banners.

mod banner_targets;
mod banners;
mod document_access;
mod documents;
mod downloads;
mod fixtures;
mod idempotency;
mod image_content;
mod image_refusals;
mod multipart;
mod product_images;
mod storage;
mod uploads;

use fixtures::*;
use uploads::*;
