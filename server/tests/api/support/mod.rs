//! Test servers, clients, record builders, and stand-ins for the push relay and the SMTP server.

mod client;
mod clock;
mod process;
mod properties;
mod records;
mod relay;
mod server;
mod shop;
mod sign_in;
mod smtp;
mod stream;
mod waiting;

pub use client::*;
pub use clock::*;
pub use process::*;
pub use properties::*;
pub use records::*;
pub use relay::*;
pub use server::*;
pub use shop::*;
pub use sign_in::*;
pub use smtp::*;
pub use stream::*;
pub use waiting::*;
