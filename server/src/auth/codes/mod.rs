//! Six-digit codes that are emailed, stored hashed and accepted once.

mod email;
pub mod queries;

use chrono::TimeDelta;

pub use email::send_code_email;

use super::tokens::TokenSigner;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::rate_limit::RateLimit;
use crate::text::build_unique_key;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
/// Applies to an account, so neither a new code nor another client address resets it.
const FAILURE_LIMIT: RateLimit = RateLimit {
    max_attempt_count: 5,
    window: TimeDelta::minutes(15),
};

/// What a code authorizes. Each subject has at most one code.
#[derive(Clone, Copy)]
pub enum CodeSubject<'a> {
    SignIn { user_id: i64, session_id: &'a str },
    PasswordReset { email: &'a str },
}

impl CodeSubject<'_> {
    fn build_code_id(self) -> String {
        match self {
            Self::SignIn { session_id, .. } => format!("session:{session_id}"),
            Self::PasswordReset { .. } => self.build_account_key(),
        }
    }

    fn build_account_key(self) -> String {
        match self {
            Self::SignIn { user_id, .. } => build_user_key(user_id),
            Self::PasswordReset { email } => format!("email:{}", build_unique_key(email)),
        }
    }

    fn build_hash_input(self, code: &str) -> String {
        let digits: String = code.split_whitespace().collect();
        format!("{}:{digits}", self.build_code_id())
    }
}

fn build_user_key(user_id: i64) -> String {
    format!("user:{user_id}")
}

/// Replaces the code of `subject`, and returns the new one.
pub async fn issue_code(
    transaction: &mut WriteTransaction,
    signer: &TokenSigner,
    subject: CodeSubject<'_>,
) -> ApiResult<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    // An unkeyed hash of six digits could be reversed by trying each code.
    let code_hash = signer.compute_hmac(&subject.build_hash_input(&code))?;
    queries::upsert_code(transaction, subject, &code_hash).await?;
    Ok(code)
}

/// Deletes a correct `code` and returns `transaction`, for the work that the code authorizes.
/// Otherwise commits a failure. The write lock serializes attempts, so each sees all earlier ones.
pub async fn consume_code(
    mut transaction: WriteTransaction,
    signer: &TokenSigner,
    subject: CodeSubject<'_>,
    code: &str,
) -> ApiResult<WriteTransaction> {
    let expiry_times = queries::list_failure_expiry_times(&mut transaction, subject).await?;
    FAILURE_LIMIT.check_attempts(&expiry_times, transaction.now())?;

    let error = match queries::find_code_hash(&mut transaction, subject).await? {
        Some(code_hash) if signer.verify_hmac(&subject.build_hash_input(code), &code_hash)? => {
            queries::delete_code(&mut transaction, subject).await?;
            return Ok(transaction);
        }
        Some(_) => ApiError::InvalidCode,
        None => ApiError::CodeExpired,
    };
    queries::insert_failure(&mut transaction, subject).await?;
    transaction.commit().await?;
    Err(error)
}
