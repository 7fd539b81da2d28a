//! Emails the staff alerts that no device has shown and the relay has not accepted.

use std::sync::Arc;

use chrono::TimeDelta;
use sqlx::types::Json;

use super::Event;
use super::acknowledgements::delete_email_deliveries;
use super::text::{render_body, render_title};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::language::Language;
use crate::mail::{Email, Mailer};
use crate::settings::queries::get_settings;
use crate::state::AppState;

const FALLBACK_DELAY: TimeDelta = TimeDelta::minutes(2);
const MIN_EMAIL_INTERVAL: TimeDelta = TimeDelta::minutes(5);
const MAX_LISTED_ALERTS: usize = 100;

pub async fn run_email_fallback(state: Arc<AppState>) {
    let Some(mailer) = &state.mailer else {
        return;
    };
    loop {
        tokio::time::sleep(state.config.timings.delivery_poll_interval).await;
        let user_ids = list_due_user_ids(&state).await.unwrap_or_else(|error| {
            tracing::error!(?error, "cannot read the pending fallback emails");
            Vec::new()
        });
        for user_id in user_ids {
            if let Err(error) = send_pending_alerts(&state, mailer, user_id).await {
                tracing::warn!(user_id, ?error, "cannot send the fallback email");
            }
        }
    }
}

async fn list_due_user_ids(state: &AppState) -> ApiResult<Vec<i64>> {
    let now = state.clock.now();
    let query = sqlx::query_scalar(
        "SELECT id FROM users
         WHERE NOT disabled AND (last_fallback_email_at IS NULL OR last_fallback_email_at <= ?)
             AND EXISTS (SELECT 1 FROM email_deliveries WHERE user_id = users.id AND created_at <= ?)",
    );
    Ok(query
        .bind(now - MIN_EMAIL_INTERVAL)
        .bind(now - FALLBACK_DELAY)
        .fetch_all(state.database.reader())
        .await?)
}

/// Sends all the user's pending alerts in one email. The attempt is stored first, so neither a
/// failure nor a crash leads to a second email within `MIN_EMAIL_INTERVAL`.
async fn send_pending_alerts(state: &AppState, mailer: &Mailer, user_id: i64) -> ApiResult<()> {
    let mut transaction = state.database.begin_write().await?;
    let (notification_ids, events) = list_pending_alerts(&mut transaction, user_id).await?;
    if events.is_empty() {
        return Ok(());
    }
    let (recipient, language) = sqlx::query_as(
        "UPDATE users SET last_fallback_email_at = ? WHERE id = ? RETURNING email, language",
    )
    .bind(transaction.now())
    .bind(user_id)
    .fetch_one(transaction.connection())
    .await?;
    let store_name = get_settings(transaction.connection()).await?.store_name;
    transaction.commit().await?;

    let email = Email {
        recipient,
        subject: format!("{store_name}: {}", render_subject(&events, language)),
        body: render_email_body(&events, language),
    };
    mailer.send_email(email).await?;

    let mut transaction = state.database.begin_write().await?;
    delete_email_deliveries(&mut transaction, &notification_ids).await?;
    transaction.commit().await
}

/// Returns notification ids and their events. Orders come first, so sign-ups cannot displace them.
async fn list_pending_alerts(
    transaction: &mut WriteTransaction,
    user_id: i64,
) -> ApiResult<(Vec<i64>, Vec<Event>)> {
    let rows: Vec<(i64, Json<Event>)> = sqlx::query_as(
        "SELECT id, event FROM email_deliveries JOIN notifications ON id = notification_id
         WHERE email_deliveries.user_id = ? ORDER BY kind IS NOT 'orders', id",
    )
    .bind(user_id)
    .fetch_all(transaction.connection())
    .await?;
    Ok(rows
        .into_iter()
        .map(|(id, Json(event))| (id, event))
        .unzip())
}

fn render_subject(events: &[Event], language: Language) -> String {
    match events {
        [event] => render_title(event, language, false),
        _ => {
            let label = language.select_text("new notifications", "notificaciones nuevas");
            format!("{} {label}", events.len())
        }
    }
}

fn render_email_body(events: &[Event], language: Language) -> String {
    let mut paragraphs = Vec::new();
    for event in events.iter().take(MAX_LISTED_ALERTS) {
        let title = render_title(event, language, false);
        paragraphs.push(format!("{title}\n{}", render_body(event, language, false)));
    }
    let omitted_count = events.len() - paragraphs.len();
    if omitted_count > 0 {
        paragraphs.push(language.select_text(
            format!("And {omitted_count} more."),
            format!("Y {omitted_count} más."),
        ));
    }
    paragraphs.push(String::from(language.select_text(
        "Open Granel to see the details.\nYou can turn these emails off in Settings.",
        "Abre Granel para ver los detalles.\nPuedes desactivar estos correos en Ajustes.",
    )));
    paragraphs.join("\n\n")
}
