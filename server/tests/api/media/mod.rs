//! Product images, brand documents and banners.
