import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Every `timestamp` is ISO 8601 and is shown in the device's time zone. */
export interface DateFormatters {
  /** `Mar 22`, or `Mar 22, 2025` outside the current year. */
  formatDate: (timestamp: string) => string;
  /** `Mon, Mar 22, 3:04 PM`. */
  formatDateTime: (timestamp: string) => string;
  /** `Just now`, `5 minutes ago` and so on; the date after a week. */
  formatRelativeTime: (timestamp: string) => string;
  /** Labels a UTC day (`2027-03-22`) identically in every time zone: `Mar 22`. */
  formatUtcDay: (day: string) => string;
  /** Names the UTC month of a day or timestamp: `March`. */
  formatUtcMonth: (day: string) => string;
}

const DAYS_PER_WEEK = 7;
const DAY_OPTIONS: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };

export function createDateFormatters(locale: string, t: TFunction): DateFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): (timestamp: string) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    return (timestamp) => format.format(new Date(timestamp));
  }

  const formatDay = createFormatter(DAY_OPTIONS);
  const formatDayWithYear = createFormatter({ ...DAY_OPTIONS, year: 'numeric' });

  function formatDate(timestamp: string): string {
    return dayjs().isSame(timestamp, 'year') ? formatDay(timestamp) : formatDayWithYear(timestamp);
  }

  function formatRelativeTime(timestamp: string): string {
    const now = dayjs();
    if (now.diff(timestamp, 'day') >= DAYS_PER_WEEK) {
      return formatDate(timestamp);
    }
    for (const unit of ['days', 'hours', 'minutes'] as const) {
      const count = now.diff(timestamp, unit);
      if (count >= 1) {
        return t(`common.time.${unit}Ago`, { count });
      }
    }
    return t('common.time.justNow');
  }

  return {
    formatDate,
    formatDateTime: createFormatter({
      ...DAY_OPTIONS,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
    formatRelativeTime,
    formatUtcDay: createFormatter({ ...DAY_OPTIONS, timeZone: 'UTC' }),
    formatUtcMonth: createFormatter({ month: 'long', timeZone: 'UTC' }),
  };
}
