//! Logo files in the object store. Each upload gets a new name, so a logo's URL can be cached forever.

use axum::body::Bytes;
use image::ImageFormat;
use object_store::ObjectStoreExt;
use object_store::path::Path;
use uuid::Uuid;

use super::logo_image::convert_logo;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub struct LogoFile {
    pub content_type: &'static str,
    pub content: Bytes,
}

pub fn build_logo_url(config: &Config, logo_name: &str) -> String {
    config.build_public_url(&format!("/logos/{logo_name}"))
}

/// Converts and stores an uploaded image, and returns its name.
pub(super) async fn store_logo(state: &AppState, upload: Vec<u8>) -> ApiResult<String> {
    let permit = state.image_queue.acquire_permit().await?;
    let (format, content) = permit.run_task(move || convert_logo(&upload)).await?;

    let logo_name = format!("{}.{}", Uuid::now_v7(), format.extensions_str()[0]);
    call_storage(
        state,
        state.storage.put(&build_path(&logo_name), content.into()),
    )
    .await?;
    Ok(logo_name)
}

pub(super) async fn read_logo(state: &AppState, logo_name: &str) -> ApiResult<LogoFile> {
    let format = logo_name
        .split_once('.')
        .filter(|(id, _)| Uuid::try_parse(id).is_ok())
        .and_then(|(_, extension)| ImageFormat::from_extension(extension))
        .ok_or_else(ApiError::not_found)?;
    let download = async {
        state
            .storage
            .get(&build_path(logo_name))
            .await?
            .bytes()
            .await
    };
    Ok(LogoFile {
        content_type: format.to_mime_type(),
        content: call_storage(state, download).await?,
    })
}

/// A failure is only logged: the brand no longer refers to the file.
pub async fn delete_logo(state: &AppState, logo_name: &str) {
    if let Err(error) = call_storage(state, state.storage.delete(&build_path(logo_name))).await {
        tracing::warn!(logo_name, %error, "cannot delete logo");
    }
}

fn build_path(logo_name: &str) -> Path {
    Path::from_iter(["logos", logo_name])
}

async fn call_storage<T>(
    state: &AppState,
    operation: impl Future<Output = object_store::Result<T>>,
) -> ApiResult<T> {
    let unavailable_error = ApiError::unavailable("storage_unavailable");
    match tokio::time::timeout(state.config.dependency_timeout, operation).await {
        Ok(Ok(value)) => Ok(value),
        Ok(Err(object_store::Error::NotFound { .. })) => Err(ApiError::not_found()),
        Ok(Err(error)) => Err(unavailable_error.with_cause(error)),
        Err(elapsed) => Err(unavailable_error.with_cause(elapsed)),
    }
}
