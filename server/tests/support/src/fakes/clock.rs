use std::sync::Mutex;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use vouchmint::clock::Clock;

/// A clock that runs at an offset from the system's, or is frozen.
#[derive(Default)]
pub struct FakeClock(Mutex<ClockState>);

#[derive(Default)]
struct ClockState {
    frozen_at: Option<DateTime<Utc>>,
    offset: TimeDelta,
}

impl FakeClock {
    /// Sets the time and keeps running.
    pub fn run_from(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = ClockState {
            frozen_at: None,
            offset: time - Utc::now(),
        };
    }

    /// Stops the clock at `time`, for tests of exact boundaries. `advance_time` still moves it.
    pub fn freeze_at(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = ClockState {
            frozen_at: Some(time),
            offset: TimeDelta::zero(),
        };
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.0.lock().unwrap().offset += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        let state = self.0.lock().unwrap();
        (state.frozen_at.unwrap_or_else(Utc::now) + state.offset).trunc_subsecs(6)
    }
}
