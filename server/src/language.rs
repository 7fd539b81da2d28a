//! The languages of the text that the server writes for users.

use std::convert::Infallible;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header::AcceptLanguage;
use actix_web::{FromRequest, HttpMessage, HttpRequest};

use crate::money::Money;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, sqlx::Type)]
pub enum Language {
    #[default]
    #[sqlx(rename = "en")]
    English,
    #[sqlx(rename = "es")]
    Spanish,
}

impl Language {
    /// Accepts `es`, `es-ES` and `es_ES`. Returns `None` for an unsupported language.
    pub fn from_locale(locale: &str) -> Option<Self> {
        match locale.split(['-', '_']).next()?.to_lowercase().as_str() {
            "en" => Some(Self::English),
            "es" => Some(Self::Spanish),
            _ => None,
        }
    }

    /// Returns the supported language that `Accept-Language` ranks highest.
    pub fn from_accept_language(request: &HttpRequest) -> Option<Self> {
        let preferences = request.get_header::<AcceptLanguage>()?.ranked();
        preferences
            .iter()
            .find_map(|preference| Self::from_locale(preference.item()?.as_str()))
    }

    pub fn select_text<T>(self, english: T, spanish: T) -> T {
        match self {
            Self::English => english,
            Self::Spanish => spanish,
        }
    }

    /// Formats as the app does: `€1,234.50`, or `1234,50 €` and `12.345,00 €`.
    pub fn format_money(self, amount: Money) -> String {
        let (euros, cents) = (amount.cents() / 100, amount.cents() % 100);
        match self {
            Self::English => format!("€{}.{cents:02}", group_digits(euros, ',')),
            Self::Spanish if euros < 10_000 => format!("{euros},{cents:02}\u{a0}€"),
            Self::Spanish => format!("{},{cents:02}\u{a0}€", group_digits(euros, '.')),
        }
    }
}

fn group_digits(value: i64, separator: char) -> String {
    if value < 1_000 {
        return value.to_string();
    }
    let thousands = group_digits(value / 1_000, separator);
    format!("{thousands}{separator}{:03}", value % 1_000)
}

impl FromRequest for Language {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_accept_language(request).unwrap_or_default()))
    }
}
