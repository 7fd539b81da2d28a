//! Timestamps, the clock, and calendar days in the store's time zone.

use std::fmt;
use std::ops::{Add, Range, Sub};
use std::str::FromStr;

use chrono::{
    DateTime, Datelike, NaiveDate, NaiveTime, SecondsFormat, SubsecRound, TimeDelta, Utc,
};
use chrono_tz::{GapInfo, Tz};
use serde::{Deserialize, Serialize};
use sqlx::encode::IsNull;
use sqlx::error::BoxDynError;
use sqlx::sqlite::{SqliteTypeInfo, SqliteValueRef};
use sqlx::{Database, Decode, Encode, Sqlite, Type};
use utoipa::ToSchema;

/// The years whose text form has four digits.
const SUPPORTED_YEARS: Range<i32> = 0..10_000;

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> Timestamp {
        Utc::now().into()
    }
}

/// An RFC 3339 time. Replies are in UTC with six decimals, so they compare as text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(into = "String", try_from = "String")]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(DateTime<Utc>);

#[derive(Debug, thiserror::Error)]
#[error("must be an RFC 3339 time, such as 2026-01-15T09:30:00Z")]
pub struct InvalidTimestamp;

impl Timestamp {
    pub fn to_datetime(self) -> DateTime<Utc> {
        self.0
    }

    pub fn to_store_day(self, time_zone: Tz) -> StoreDay {
        StoreDay(self.0.with_timezone(&time_zone).date_naive())
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(datetime: DateTime<Utc>) -> Self {
        Self(datetime.trunc_subsecs(6))
    }
}

impl FromStr for Timestamp {
    type Err = InvalidTimestamp;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        DateTime::parse_from_rfc3339(text)
            .ok()
            .map(|datetime| Self::from(datetime.to_utc()))
            .filter(|timestamp| SUPPORTED_YEARS.contains(&timestamp.0.year()))
            .ok_or(InvalidTimestamp)
    }
}

impl TryFrom<String> for Timestamp {
    type Error = InvalidTimestamp;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Micros, true)
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&String::from(*self))
    }
}

impl Add<TimeDelta> for Timestamp {
    type Output = Self;

    fn add(self, delta: TimeDelta) -> Self {
        (self.0 + delta).into()
    }
}

impl Sub<TimeDelta> for Timestamp {
    type Output = Self;

    fn sub(self, delta: TimeDelta) -> Self {
        (self.0 - delta).into()
    }
}

impl Type<Sqlite> for Timestamp {
    fn type_info() -> SqliteTypeInfo {
        <String as Type<Sqlite>>::type_info()
    }
}

impl Encode<'_, Sqlite> for Timestamp {
    fn encode_by_ref(
        &self,
        buffer: &mut <Sqlite as Database>::ArgumentBuffer,
    ) -> Result<IsNull, BoxDynError> {
        Encode::<Sqlite>::encode(String::from(*self), buffer)
    }
}

impl Decode<'_, Sqlite> for Timestamp {
    fn decode(value: SqliteValueRef) -> Result<Self, BoxDynError> {
        Ok(<&str as Decode<Sqlite>>::decode(value)?.parse()?)
    }
}

/// A calendar day in the store's time zone, as YYYY-MM-DD.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct StoreDay(pub NaiveDate);

impl StoreDay {
    /// The instants of this day: 23 or 25 hours when daylight saving changes.
    pub fn to_range(self, time_zone: Tz) -> Range<Timestamp> {
        find_day_start(self.0, time_zone)..find_day_start(self.0 + TimeDelta::days(1), time_zone)
    }
}

impl TryFrom<NaiveDate> for StoreDay {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, Self::Error> {
        match date.year() {
            1..=9998 => Ok(Self(date)),
            year => Err(format!("year must be between 1 and 9998, got {year}")),
        }
    }
}

fn find_day_start(date: NaiveDate, time_zone: Tz) -> Timestamp {
    let midnight = date.and_time(NaiveTime::MIN);
    midnight
        .and_local_timezone(time_zone)
        .earliest()
        // Some zones skip midnight when daylight saving starts.
        .or_else(|| GapInfo::new(&midnight, &time_zone)?.end)
        .expect("a local time either exists or lies in a gap that ends")
        .to_utc()
        .into()
}
