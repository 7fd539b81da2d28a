use super::{CODE_LIFETIME, CodeSubject};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::mail::Email;
use crate::settings::queries::get_settings;
use crate::state::AppState;
use crate::text::collapse_whitespace;

/// A failed send is logged with its cause, and returned as `mail_unavailable`.
pub async fn send_code_email(
    state: &AppState,
    subject: CodeSubject<'_>,
    recipient: &str,
    code: &str,
    language: Language,
) -> ApiResult<()> {
    let store_name = get_settings(state.database.reader()).await?.store_name;
    let (title, warning) = select_texts(subject, language);
    let minutes = CODE_LIFETIME.num_minutes();
    let validity = language.select_text(
        format!("It works once and expires in {minutes} minutes. Do not share it."),
        format!("Sirve una sola vez y caduca en {minutes} minutos. No lo compartas."),
    );
    // The code is not in the subject line, which mail servers log.
    let email = Email {
        recipient: recipient.to_owned(),
        subject: format!("{}: {title}", collapse_whitespace(&store_name)),
        body: format!("{title}: {code}\n\n{validity}\n\n{warning}"),
    };
    let result = state.require_mailer()?.send_email(email).await;
    result.map_err(|error| {
        tracing::error!(error = format!("{error:#}"), "cannot send the code email");
        ApiError::MailUnavailable
    })
}

/// Returns the title, and the warning for a recipient who did not request the code.
fn select_texts(subject: CodeSubject, language: Language) -> (&'static str, &'static str) {
    match (subject, language) {
        (CodeSubject::SignIn { .. }, Language::English) => (
            "Your sign-in code",
            "If you are not signing in, someone else has your password. \
             Ask the store’s administrator to reset it.",
        ),
        (CodeSubject::SignIn { .. }, Language::Spanish) => (
            "Tu código de acceso",
            "Si no estás iniciando sesión, otra persona tiene tu contraseña. \
             Pide al administrador de la tienda que la restablezca.",
        ),
        (CodeSubject::PasswordReset { .. }, Language::English) => (
            "Your code to set a new password",
            "If you did not ask for it, ignore this email. Your password stays the same.",
        ),
        (CodeSubject::PasswordReset { .. }, Language::Spanish) => (
            "Tu código para crear una contraseña nueva",
            "Si no lo has pedido, ignora este correo. Tu contraseña no cambia.",
        ),
    }
}
