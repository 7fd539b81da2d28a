//! Argon2id hashing, off the async workers, and generated application passwords.

use anyhow::Context;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;

use crate::error::ApiResult;

/// OWASP's 46 MiB, single-pass profile. Unlike the 19 MiB profile, its buffer is above glibc's
/// largest mmap threshold, so the memory returns to the system after each hash.
const MEMORY_COST_KIB: u32 = 47_104;
const MAX_CONCURRENT_HASHES: usize = 2;

/// Omits characters that are easily confused: 0, O, 1, I and l.
const PASSWORD_ALPHABET: &[u8] = b"abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const PASSWORD_GROUP_COUNT: usize = 6;
const PASSWORD_GROUP_LENGTH: usize = 4;

static HASHING_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_HASHES);

pub fn generate_application_password() -> String {
    let pick_character =
        |_| char::from(PASSWORD_ALPHABET[rand::random_range(..PASSWORD_ALPHABET.len())]);
    let groups: Vec<String> = (0..PASSWORD_GROUP_COUNT)
        .map(|_| (0..PASSWORD_GROUP_LENGTH).map(pick_character).collect())
        .collect();
    groups.join(" ")
}

/// An application password is hashed and verified without its spaces.
pub fn normalize_application_password(password: &str) -> String {
    password.split_whitespace().collect()
}

pub async fn hash_password(password: String) -> ApiResult<String> {
    run_hashing_task(move || {
        let hasher = Argon2::from(Params::new(MEMORY_COST_KIB, 1, 1, None)?);
        Ok(hasher.hash_password(password.as_bytes())?.to_string())
    })
    .await
}

/// Without a `password_hash` it does the same work, so timing does not reveal unknown accounts.
pub async fn verify_password(password: String, password_hash: Option<String>) -> ApiResult<bool> {
    let Some(password_hash) = password_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    run_hashing_task(move || {
        let parsed_hash = PasswordHash::new(&password_hash)?;
        Ok(Argon2::default()
            .verify_password(password.as_bytes(), &parsed_hash)
            .is_ok())
    })
    .await
}

async fn run_hashing_task<T: Send + 'static>(
    task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = HASHING_PERMITS
        .acquire()
        .await
        .context("the hashing semaphore is closed")?;
    let result = tokio::task::spawn_blocking(move || {
        // The task owns the permit, since it keeps running if the request is cancelled.
        let _permit = permit;
        task()
    });
    Ok(result.await??)
}
