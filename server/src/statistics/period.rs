use chrono::{DateTime, Days, NaiveDate, Utc};

use super::dto::PeriodQuery;
use crate::error::{ApiError, ApiResult};

const DAY_COUNTS: [u32; 3] = [7, 30, 90];
const DEFAULT_DAY_COUNT: u32 = 30;

/// Consecutive UTC days that end today.
#[derive(Clone, Copy)]
pub struct Period {
    pub first_day: NaiveDate,
    pub last_day: NaiveDate,
}

impl Period {
    pub fn from_query(query: &PeriodQuery, now: DateTime<Utc>) -> ApiResult<Self> {
        let day_count = query.days.unwrap_or(DEFAULT_DAY_COUNT);
        if !DAY_COUNTS.contains(&day_count) {
            return Err(ApiError::invalid_field("days", "unsupported_period"));
        }
        let last_day = now.date_naive();
        Ok(Self {
            first_day: last_day - Days::new((day_count - 1).into()),
            last_day,
        })
    }

    pub fn iter_days(self) -> impl Iterator<Item = NaiveDate> {
        self.first_day
            .iter_days()
            .take_while(move |&day| day <= self.last_day)
    }
}
