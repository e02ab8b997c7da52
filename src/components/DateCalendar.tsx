import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import type { DayDate } from '@/domain/model';
import { DATE_FORMAT } from '@/domain/time/dates';

const LOCALE = 'en-GB';
const FIRST_YEAR = 2000;
registerTranslation(LOCALE, enGB);

interface Props {
  /** Its month is the one that shows first. */
  value: DayDate;
  latest: DayDate;
  onChange: (date: DayDate) => void;
}

// The library takes a date as its midnight in JavaScript's own zone.
const toMidnight = (date: DayDate) => moment(date).toDate();

/** A month to pick a date from, for a `flush` dialog. */
export function DateCalendar({ value, latest, onChange }: Props) {
  return (
    <View style={styles.sixWeeks}>
      <Calendar
        startWeekOnMonday
        mode="single"
        locale={LOCALE}
        date={toMidnight(value)}
        startYear={Math.min(FIRST_YEAR, moment(value).year())}
        endYear={moment(value > latest ? value : latest).year()}
        validRange={{ endDate: toMidnight(latest) }}
        onChange={({ date }) => date && onChange(moment(date).format(DATE_FORMAT))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sixWeeks: { height: 424 } });
