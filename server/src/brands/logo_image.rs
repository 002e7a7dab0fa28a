//! Reads an uploaded image and converts it to a small logo.

use std::io::Cursor;

use axum::extract::Multipart;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::http::StatusCode;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits,
};

use crate::error::{ApiError, ApiResult};

const MAX_FILE_MEGABYTES: usize = 10;
const MAX_FILE_BYTES: usize = MAX_FILE_MEGABYTES * 1024 * 1024;
/// Leaves room for the multipart boundaries and headers.
pub const MAX_UPLOAD_BODY_BYTES: usize = MAX_FILE_BYTES + 16 * 1024;
/// Admits a 48-megapixel photo.
const MAX_SOURCE_DIMENSION: u32 = 8192;
const MAX_DECODED_BYTES: u64 = 256 * 1024 * 1024;
const MAX_LOGO_DIMENSION: u32 = 512;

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

/// Encodes the pixels again, which drops all metadata, including a photo's location.
pub fn convert_logo(upload: &[u8]) -> ApiResult<(ImageFormat, Vec<u8>)> {
    let (source_format, logo_format) = match image::guess_format(upload) {
        Ok(ImageFormat::Jpeg) => (ImageFormat::Jpeg, ImageFormat::Jpeg),
        Ok(format @ (ImageFormat::Png | ImageFormat::WebP)) => (format, ImageFormat::Png),
        _ => return Err(ApiError::unprocessable("image_unsupported")),
    };
    let logo = decode_thumbnail(upload, source_format).map_err(|error| match error {
        ImageError::Limits(_) => ApiError::unprocessable("image_dimensions_too_large")
            .with_argument("max", MAX_SOURCE_DIMENSION),
        _ => ApiError::unprocessable("image_unsupported"),
    })?;

    let mut content = Cursor::new(Vec::new());
    logo.write_to(&mut content, logo_format)
        .map_err(ApiError::internal)?;
    Ok((logo_format, content.into_inner()))
}

fn decode_thumbnail(upload: &[u8], format: ImageFormat) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_DIMENSION);
    limits.max_image_height = Some(MAX_SOURCE_DIMENSION);
    limits.max_alloc = Some(MAX_DECODED_BYTES);

    let mut reader = ImageReader::with_format(Cursor::new(upload), format);
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // The decoder's own limit does not count the output buffer.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > MAX_LOGO_DIMENSION {
        image = image.thumbnail(MAX_LOGO_DIMENSION, MAX_LOGO_DIMENSION);
    }
    image.apply_orientation(orientation);
    Ok(image)
}
