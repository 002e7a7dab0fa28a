import dayjs, { type ManipulateType } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export function addTime(time: string, count: number, unit: ManipulateType): string {
  return dayjs.utc(time).add(count, unit).toISOString();
}

export function getDay(time: string): string {
  return time.slice(0, 'YYYY-MM-DD'.length);
}

export function getPeriodStart(time: string, period: 'day' | 'isoWeek' | 'month'): string {
  return dayjs.utc(time).startOf(period).toISOString();
}
