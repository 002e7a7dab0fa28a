use futures::stream::{self, BoxStream};
use futures::{Stream, StreamExt, TryStreamExt};

use super::csv_format::{BYTE_ORDER_MARK, Cell, encode_records};
use super::csv_locale::CsvLocale;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

const ROWS_PER_PAGE: u64 = 1000;

pub type CsvStream = BoxStream<'static, ApiResult<Vec<u8>>>;

/// The locale key of a column's heading under `statements`, and the function that reads its cell.
pub type CsvColumn<Row> = (&'static str, fn(&Row) -> Cell);

/// Reads a paginated list to its end. Each page is a query of its own, made when the client has
/// taken the previous one, so a slow client holds one page in memory and no database connection.
pub fn stream_pages<Row, F>(
    fetch_page: impl Fn(PageQuery) -> F,
) -> impl Stream<Item = ApiResult<Vec<Row>>>
where
    F: Future<Output = ApiResult<Page<Row>>>,
{
    async_stream::try_stream! {
        let mut cursor = None;
        loop {
            let page = fetch_page(PageQuery::new(cursor, ROWS_PER_PAGE)).await?;
            yield page.items;
            cursor = page.next_cursor;
            if cursor.is_none() {
                break;
            }
        }
    }
}

pub fn encode_pages<Row: 'static>(
    pages: impl Stream<Item = ApiResult<Vec<Row>>> + Send + 'static,
    columns: Vec<CsvColumn<Row>>,
    locale: CsvLocale,
) -> CsvStream {
    let headings = columns
        .iter()
        .map(|&(key, _)| Cell::Label(key.to_owned()))
        .collect();
    let preamble = [
        Ok(BYTE_ORDER_MARK.to_vec()),
        encode_records([headings], locale),
    ];
    let records = pages.map(move |rows| {
        let read_record = |row: Row| {
            columns
                .iter()
                .map(|(_, read_cell)| read_cell(&row))
                .collect()
        };
        encode_records(rows?.into_iter().map(read_record), locale)
    });
    stream::iter(preamble)
        .chain(records)
        .inspect_err(|error| tracing::error!(%error, "statement download failed"))
        .boxed()
}
