//! JWTs that name an auth session. The session's row, not the token, decides when they expire.

use std::io::Write;
use std::path::Path;

use anyhow::{Context, Result, ensure};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation, crypto};
use serde::{Deserialize, Serialize};
use tempfile::NamedTempFile;

pub const SIGNING_KEY_FILE_NAME: &str = "signing.key";
const SIGNING_KEY_BYTES: usize = 64;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum TokenPurpose {
    Access,
    Verification,
    Revocation,
}

#[derive(Serialize, Deserialize)]
pub struct TokenClaims {
    #[serde(rename = "sid")]
    pub session_id: String,
    pub purpose: TokenPurpose,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn load_or_create(data_directory: &Path) -> Result<Self> {
        let path = data_directory.join(SIGNING_KEY_FILE_NAME);
        if !path.try_exists()? {
            create_key_file(data_directory, &path)
                .with_context(|| format!("cannot create {path:?}"))?;
        }
        let key = std::fs::read(&path).with_context(|| format!("cannot read {path:?}"))?;
        ensure!(
            key.len() == SIGNING_KEY_BYTES,
            "{path:?} must hold {SIGNING_KEY_BYTES} bytes, got {}",
            key.len()
        );

        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(&key)?,
            decoding_key: DecodingKey::from_secret(&key)?,
            validation,
        })
    }

    pub fn sign_token(&self, session_id: &str, purpose: TokenPurpose) -> Result<String> {
        let claims = TokenClaims {
            session_id: session_id.to_owned(),
            purpose,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .context("cannot sign the token")
    }

    pub fn verify_token(&self, token: &str) -> Option<TokenClaims> {
        let token_data = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(token_data.claims)
    }

    /// Returns the HMAC-SHA256 of `message` under the signing key, in base64url.
    pub fn compute_hmac(&self, message: &str) -> Result<String> {
        crypto::sign(message.as_bytes(), &self.encoding_key, Algorithm::HS256)
            .context("cannot compute the HMAC")
    }

    /// Compares in constant time.
    pub fn verify_hmac(&self, message: &str, hmac: &str) -> Result<bool> {
        crypto::verify(
            hmac,
            message.as_bytes(),
            &self.decoding_key,
            Algorithm::HS256,
        )
        .context("cannot verify the HMAC")
    }
}

/// Writes to a private temporary file first, so that a crash cannot leave a partial key.
fn create_key_file(directory: &Path, path: &Path) -> Result<()> {
    let mut file = NamedTempFile::new_in(directory)?;
    file.write_all(&rand::random::<[u8; SIGNING_KEY_BYTES]>())?;
    file.as_file().sync_all()?;
    file.persist_noclobber(path)?;
    Ok(())
}
