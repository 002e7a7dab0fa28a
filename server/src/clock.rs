use chrono::{DateTime, SubsecRound, Utc};

/// The source of every timestamp that a rule depends on.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        // PostgreSQL stores microseconds, and a timestamp must equal its stored copy.
        Utc::now().trunc_subsecs(6)
    }
}
