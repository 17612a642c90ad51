import { calendar } from '@bilty/domain/days.js';
import { isOverdue } from '@bilty/domain/schedule.js';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Card, dotted, IconButton, Inline, Text, Touch } from '../../components';
import styles, { calendarTheme } from '../../styles/MonthCalendarStyles';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// The library's own arrows have no labels, and its days are too small for a thumb.
function MonthHeader({ month, addMonth }) {
  return (
    <>
      <Inline spread>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <Text variant="heading">{month.toString('MMMM yyyy')}</Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </Inline>
      <View style={styles.weekdays}>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="small" center style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

function Day({ date, marking: { count, overdue, today, selected } = {}, onPress }) {
  return (
    <Touch
      label={dotted(calendar(date.dateString).format('D MMMM'), count && `${count} to do`)}
      aria-current={selected && 'date'}
      onPress={() => onPress(date)}
      style={[styles.day, today && styles.today, selected && styles.selected]}
    >
      <Text variant={count || today ? 'strong' : 'body'} style={selected && styles.selectedText}>
        {date.day}
      </Text>
      <View
        style={[
          styles.dot,
          count && [styles.planned, overdue && styles.overdue, selected && styles.selectedDot],
        ]}
      />
    </Touch>
  );
}

/** A month, with a dot on each day that has one of the open `items`. */
export function MonthCalendar({ items, day, today, now, onChoose }) {
  const marks = {};
  const markOn = (date) => (marks[date] ??= { count: 0 });
  for (const item of items) {
    const mark = markOn(item.day);
    mark.count += 1;
    mark.overdue ||= isOverdue(item, now);
  }
  markOn(today).today = true;
  markOn(day).selected = true;

  return (
    <Card style={styles.card}>
      <Calendar
        current={day}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme}
        markedDates={marks}
        customHeader={MonthHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
    </Card>
  );
}
