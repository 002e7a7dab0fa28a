use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, RgbImage};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use test_support::{ApiClient, TestApp, TestResponse};

/// A TIFF structure with one entry, orientation 6 (rotate 90° clockwise), and then a marker.
const EXIF_METADATA: &[u8] =
    b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0private";

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    RgbImage::new(width, height)
        .write_to(&mut content, format)
        .unwrap();
    content.into_inner()
}

fn encode_photo_with_metadata() -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    encoder.set_exif_metadata(EXIF_METADATA.to_vec()).unwrap();
    RgbImage::new(32, 16).write_with_encoder(encoder).unwrap();
    content
}

pub async fn upload_logo(client: &ApiClient, content: Vec<u8>) -> TestResponse {
    let form = Form::new().part("file", Part::bytes(content).file_name("logo.png"));
    TestResponse::receive(
        client
            .build_request(Method::PUT, "/me/brand/logo")
            .multipart(form),
    )
    .await
}

async fn download_logo(app: &TestApp, brand_response: &TestResponse) -> TestResponse {
    app.create_client()
        .get(brand_response.json()["logoUrl"].as_str().unwrap())
        .await
}

async fn upload_as_new_brand(app: &TestApp, content: Vec<u8>) -> TestResponse {
    let owner = app.create_brand_owner_without_plan().await;
    upload_logo(&owner, content).await
}

async fn upload_and_download(app: &TestApp, content: Vec<u8>) -> TestResponse {
    download_logo(app, &upload_as_new_brand(app, content).await).await
}

fn get_dimensions(logo: &TestResponse) -> (u32, u32) {
    let format = ImageFormat::from_mime_type(logo.get_header("content-type")).unwrap();
    image::load_from_memory_with_format(&logo.body, format)
        .unwrap()
        .dimensions()
}

#[tokio::test]
async fn png_jpeg_and_webp_are_accepted() {
    let app = TestApp::start().await;

    for format in [ImageFormat::Png, ImageFormat::Jpeg, ImageFormat::WebP] {
        let logo = upload_and_download(&app, encode_image(24, 16, format)).await;
        assert_eq!(get_dimensions(&logo), (24, 16), "{format:?}");
    }
}

#[tokio::test]
async fn large_image_is_resized_in_proportion() {
    let app = TestApp::start().await;

    let logo = upload_and_download(&app, encode_image(1024, 64, ImageFormat::Png)).await;

    assert_eq!(get_dimensions(&logo), (512, 32));
}

#[tokio::test]
async fn orientation_is_applied() {
    let app = TestApp::start().await;

    let logo = upload_and_download(&app, encode_photo_with_metadata()).await;

    assert_eq!(get_dimensions(&logo), (16, 32));
}

#[tokio::test]
async fn metadata_is_removed() {
    let app = TestApp::start().await;
    let photo = encode_photo_with_metadata();
    assert!(String::from_utf8_lossy(&photo).contains("private"));

    let logo = upload_and_download(&app, photo).await;

    assert!(!logo.assert_status(200).text().contains("private"));
}

#[tokio::test]
async fn logo_can_be_cached_permanently() {
    let app = TestApp::start().await;

    let logo = upload_and_download(&app, encode_image(8, 8, ImageFormat::Png)).await;

    assert!(logo.get_header("cache-control").ends_with("immutable"));
}

#[tokio::test]
async fn replacement_deletes_the_previous_file() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let content = encode_image(8, 8, ImageFormat::Png);
    let first_response = upload_logo(&owner, content.clone()).await;

    upload_logo(&owner, content).await.assert_status(200);

    download_logo(&app, &first_response)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn other_and_damaged_files_are_refused() {
    let app = TestApp::start().await;
    let png = encode_image(64, 64, ImageFormat::Png);

    for content in [b"<svg></svg>".as_slice(), b"GIF89a", b"", &png[..50]] {
        upload_as_new_brand(&app, content.to_vec())
            .await
            .assert_error(422, "image_unsupported");
    }
}

#[tokio::test]
async fn excessive_dimensions_are_refused() {
    let app = TestApp::start().await;

    for format in [ImageFormat::Png, ImageFormat::Jpeg, ImageFormat::WebP] {
        let response = upload_as_new_brand(&app, encode_image(8193, 1, format)).await;
        response.assert_error(422, "image_dimensions_too_large");
    }
}

#[tokio::test]
async fn file_size_limit_is_ten_megabytes() {
    let app = TestApp::start().await;
    let mut content = encode_image(8, 8, ImageFormat::Png);
    content.resize(10 * 1024 * 1024, 0);
    upload_as_new_brand(&app, content.clone())
        .await
        .assert_status(200);

    content.push(0);

    upload_as_new_brand(&app, content)
        .await
        .assert_error(413, "image_too_large");
}

#[tokio::test]
async fn logo_route_serves_no_other_stored_file() {
    let app = TestApp::start().await;
    std::fs::write(app.storage_directory.path().join("other.png"), "content").unwrap();

    let response = app.create_client().get("/logos/..%2Fother.png").await;

    response.assert_error(404, "not_found");
}
