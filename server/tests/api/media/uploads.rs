//! Upload and download requests, and the files that they leave on the server.

use std::collections::HashSet;

use image::DynamicImage;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use super::*;
use crate::support::*;

pub const IMAGES_PATH: &str = "/products/1/images";
pub const DOCUMENTS_PATH: &str = "/brands/1/documents";

/// The part's name and type always claim a JPEG, whatever `content` is.
pub fn build_file_part(content: &[u8]) -> Part {
    Part::bytes(content.to_vec())
        .file_name("photo.jpg")
        .mime_str("image/jpeg")
        .unwrap()
}

pub fn build_file_form(content: &[u8]) -> Form {
    Form::new().part("file", build_file_part(content))
}

fn build_form(content: &[u8], fields: Value) -> Form {
    let mut form = build_file_form(content);
    for (name, value) in fields.as_object().unwrap() {
        form = form.text(name.clone(), value.as_str().unwrap().to_owned());
    }
    form
}

pub fn build_document_form(content: &[u8], overrides: Value) -> Form {
    let defaults = json!({ "title": "Catálogo", "type": "catalogue" });
    build_form(content, merge_json(defaults, overrides))
}

pub fn build_banner_form(content: &[u8], overrides: Value) -> Form {
    let defaults =
        json!({ "targetType": "url", "target": "https://example.com/sale", "placement": "both" });
    build_form(content, merge_json(defaults, overrides))
}

/// Images go to the product 1, and documents to the brand 1.
impl ApiClient {
    pub async fn send_form(&self, method: Method, path: &str, form: Form) -> Reply {
        send_request(self.build_request(method, path).multipart(form)).await
    }

    pub async fn upload_image(&self, content: &[u8]) -> Reply {
        self.send_form(Method::POST, IMAGES_PATH, build_file_form(content))
            .await
    }

    pub async fn create_images(&self, image_count: usize) -> Vec<Value> {
        let mut images = Vec::new();
        for _ in 0..image_count {
            images.push(
                self.upload_image(&build_jpeg(8, 8))
                    .await
                    .expect_status(201),
            );
        }
        images
    }

    pub async fn upload_document(&self, content: &[u8], overrides: Value) -> Reply {
        let form = build_document_form(content, overrides);
        self.send_form(Method::POST, DOCUMENTS_PATH, form).await
    }

    pub async fn create_document(&self, overrides: Value) -> Value {
        self.upload_document(PDF, overrides)
            .await
            .expect_status(201)
    }

    pub async fn upload_banner(&self, overrides: Value) -> Reply {
        let form = build_banner_form(&build_jpeg(8, 8), overrides);
        self.send_form(Method::POST, "/banners", form).await
    }

    pub async fn create_banner(&self, overrides: Value) -> Value {
        self.upload_banner(overrides).await.expect_status(201)
    }

    /// `path` is a record's field, such as `src`.
    pub async fn request_file(&self, path: &Value) -> Reply {
        self.get(path.as_str().unwrap()).await
    }

    pub async fn download_file(&self, path: &Value) -> Vec<u8> {
        let request = self.build_request(Method::GET, path.as_str().unwrap());
        let response = request.send().await.unwrap().error_for_status().unwrap();
        response.bytes().await.unwrap().into()
    }

    pub async fn download_image(&self, path: &Value) -> DynamicImage {
        image::load_from_memory(&self.download_file(path).await).unwrap()
    }
}

impl Shop {
    pub async fn get_product_images(&self) -> Value {
        self.admin.get_record("/products", 1).await["images"].take()
    }

    /// Lists stored and temporary files in the form of their URL paths, such as `/media/NAME`.
    pub fn list_files(&self) -> Vec<Value> {
        let mut paths = Vec::new();
        for directory in ["media", "documents", "tmp"] {
            let entries = self.server.data_directory.path().join(directory).read_dir();
            for entry in entries.into_iter().flatten() {
                let name = entry.unwrap().file_name();
                paths.push(json!(format!("/{directory}/{}", name.display())));
            }
        }
        paths
    }

    #[track_caller]
    pub fn assert_files(&self, expected_paths: &[&Value]) {
        let paths = self.list_files();
        assert_eq!(
            paths.iter().collect::<HashSet<_>>(),
            expected_paths.iter().copied().collect()
        );
    }
}
