//! Test servers, an API client and record builders.

mod client;
mod clock;
mod process;
mod properties;
mod records;
mod server;

pub use client::*;
pub use clock::*;
pub use process::*;
pub use properties::*;
pub use records::*;
pub use server::*;
