//! Converts an uploaded image to a small logo.

use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits,
};

use crate::error::{ApiError, ApiResult};

/// Large enough for a 48-megapixel photo.
const MAX_SOURCE_DIMENSION: u32 = 8192;
const MAX_DECODED_BYTES: u64 = 256 * 1024 * 1024;
const MAX_LOGO_DIMENSION: u32 = 512;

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
