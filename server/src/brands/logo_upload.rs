//! Reads the file of a multipart logo upload.

use axum::extract::Multipart;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::http::StatusCode;

use crate::error::{ApiError, ApiResult};

const MAX_FILE_MEGABYTES: usize = 10;
const MAX_FILE_BYTES: usize = MAX_FILE_MEGABYTES * 1024 * 1024;
/// Includes the multipart boundaries and headers.
pub const MAX_UPLOAD_BODY_BYTES: usize = MAX_FILE_BYTES + 16 * 1024;

/// Returns the content of the form's `file` field.
pub async fn read_upload(multipart: Result<Multipart, MultipartRejection>) -> ApiResult<Vec<u8>> {
    let mut multipart = multipart.map_err(|_| ApiError::bad_request("malformed_request"))?;
    while let Some(field) = multipart
        .next_field()
        .await
        .map_err(convert_multipart_error)?
    {
        if field.name() == Some("file") {
            let content = field.bytes().await.map_err(convert_multipart_error)?;
            if content.len() > MAX_FILE_BYTES {
                return Err(create_file_size_error());
            }
            return Ok(content.into());
        }
    }
    Err(ApiError::invalid_field("file", "required"))
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => create_file_size_error(),
        _ => ApiError::bad_request("malformed_request"),
    }
}

fn create_file_size_error() -> ApiError {
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "image_too_large")
        .with_argument("max", MAX_FILE_MEGABYTES)
}
