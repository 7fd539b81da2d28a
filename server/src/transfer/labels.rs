//! The words that a spreadsheet uses for headings and for enumerated values.

use crate::customers::models::{PaymentMethod, Zone};
use crate::language::Language;
use crate::orders::models::{AuthorType, OrderStatus};
use crate::text::normalize_search_text;

#[derive(PartialEq, Eq)]
pub struct Label {
    english: &'static str,
    spanish: &'static str,
    /// Other spellings that an import accepts.
    aliases: &'static [&'static str],
}

impl Label {
    pub const fn new(
        english: &'static str,
        spanish: &'static str,
        aliases: &'static [&'static str],
    ) -> Self {
        Self {
            english,
            spanish,
            aliases,
        }
    }

    pub fn get_text(&self, language: Language) -> &'static str {
        language.select_text(self.english, self.spanish)
    }

    /// Yields every accepted spelling, as [`build_label_key`] returns it.
    pub fn iter_keys(&self) -> impl Iterator<Item = String> {
        let aliases = self.aliases.iter().copied();
        [self.english, self.spanish]
            .into_iter()
            .chain(aliases)
            .map(build_label_key)
    }
}

/// Equal for labels that differ only in case, accents, spacing or punctuation.
pub fn build_label_key(text: &str) -> String {
    let mut key = normalize_search_text(text);
    key.retain(char::is_alphanumeric);
    key
}

impl From<Zone> for Label {
    fn from(zone: Zone) -> Self {
        match zone {
            Zone::Peninsula => Self::new("Peninsula", "Península", &["Mainland"]),
            Zone::Baleares => Self::new(
                "Balearic Islands",
                "Baleares",
                &["Islas Baleares", "Illes Balears"],
            ),
            Zone::Canarias => Self::new("Canary Islands", "Canarias", &["Islas Canarias"]),
            Zone::CeutaMelilla => Self::new(
                "Ceuta/Melilla",
                "Ceuta/Melilla",
                &["Ceuta", "Melilla", "Ceuta y Melilla", "Ceuta and Melilla"],
            ),
        }
    }
}

impl From<PaymentMethod> for Label {
    fn from(method: PaymentMethod) -> Self {
        match method {
            PaymentMethod::Card => Self::new("Card", "Tarjeta", &[]),
            PaymentMethod::Transfer => Self::new(
                "Bank transfer",
                "Transferencia",
                &["Transfer", "Transferencia bancaria"],
            ),
            PaymentMethod::Proforma => Self::new("Proforma", "Proforma", &[]),
            PaymentMethod::CashOnDelivery => Self::new(
                "Cash on delivery",
                "Contra reembolso",
                &["Contrarreembolso"],
            ),
        }
    }
}

impl From<OrderStatus> for Label {
    fn from(status: OrderStatus) -> Self {
        match status {
            OrderStatus::Pending => Self::new("Pending", "Pendiente", &[]),
            OrderStatus::Processing => Self::new("Processing", "En preparación", &[]),
            OrderStatus::Completed => Self::new("Completed", "Completado", &[]),
            OrderStatus::Cancelled => Self::new("Cancelled", "Cancelado", &[]),
        }
    }
}

impl From<AuthorType> for Label {
    fn from(author_type: AuthorType) -> Self {
        match author_type {
            AuthorType::Staff => Self::new("Staff", "Personal", &[]),
            AuthorType::Customer => Self::new("Customer", "Cliente", &[]),
        }
    }
}
