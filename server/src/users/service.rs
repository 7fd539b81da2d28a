use super::models::{NewUser, UserPatch};
use super::queries;
use crate::auth::AccountId;
use crate::auth::codes::queries::delete_user_codes;
use crate::auth::passwords::{
    generate_application_password, hash_password, normalize_application_password,
};
use crate::auth::queries::delete_account_sessions;
use crate::database::Database;
use crate::error::ApiResult;

/// Creates a staff account and returns its generated application password.
pub async fn create_user(database: &Database, mut user: NewUser) -> ApiResult<String> {
    user.validate_fields().into_result()?;
    let password = generate_application_password();
    let password_hash = hash_password(normalize_application_password(&password)).await?;

    let mut transaction = database.begin_write().await?;
    queries::insert_user(&mut transaction, &user, &password_hash).await?;
    transaction.commit().await?;
    Ok(password)
}

/// A new role applies to open sessions at once. A new email voids the codes sent to the old one.
pub async fn update_user(database: &Database, id: i64, mut patch: UserPatch) -> ApiResult<()> {
    patch.validate_fields().into_result()?;
    let mut transaction = database.begin_write().await?;
    queries::update_user(&mut transaction, id, &patch).await?;
    if patch.email.is_some() {
        delete_user_codes(&mut transaction, id).await?;
    }
    transaction.commit().await
}

/// Returns the new application password. Ends the user's sessions, and clears the code failures
/// of whoever had the old password.
pub async fn reset_password(database: &Database, id: i64) -> ApiResult<String> {
    let password = generate_application_password();
    let password_hash = hash_password(normalize_application_password(&password)).await?;

    let mut transaction = database.begin_write().await?;
    queries::update_password_hash(&mut transaction, id, &password_hash).await?;
    delete_account_sessions(&mut transaction, AccountId::Staff(id)).await?;
    delete_user_codes(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(password)
}

/// Ends the user's sessions, so enabling the account again restores no token.
pub async fn disable_user(database: &Database, id: i64) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    queries::disable_user(&mut transaction, id).await?;
    delete_account_sessions(&mut transaction, AccountId::Staff(id)).await?;
    transaction.commit().await
}
