import moment from 'moment-timezone';

import type { Phone } from '../../test/phone/phone';
import { regionOf } from '../../test/phone/region';

export const localTime = (phone: Phone, instant = phone.now()) => moment.tz(instant, phone.zone());

/** A moment format for the time of day, in the phone's 12 or 24 hours. */
export const timeFormat = (phone: Phone) =>
  regionOf(phone.locale, phone.zone()).uses24Hour ? 'HH:mm' : 'h:mm A';
