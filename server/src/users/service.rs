use super::models::NewUser;
use super::queries;
use crate::auth::passwords::{
    generate_application_password, hash_password, normalize_application_password,
};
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
