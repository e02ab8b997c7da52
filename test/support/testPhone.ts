import { createPhone, type Phone, type PhoneOptions } from '../phone/phone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type TestPhoneOptions = Partial<Omit<PhoneOptions, 'start'>> & {
  /** Epoch milliseconds, or ISO 8601 with an offset. */
  start?: number | string;
};

const phones: Phone[] = [];

afterEach(() => phones.splice(0).forEach((phone) => phone.dispose()));

/** A phone that lasts for one test. By default it is a Thursday, 09:00 in New York. */
export async function testPhone({
  start = '2027-01-07T09:00:00-05:00',
  ...options
}: TestPhoneOptions = {}) {
  const phone = await createPhone({
    zone: 'America/New_York',
    start: new Date(start).getTime(),
    ...options,
  });
  phones.push(phone);
  return phone;
}
