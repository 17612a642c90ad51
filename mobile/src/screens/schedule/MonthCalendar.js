import { addDays, asDay, calendar } from '@bilty/domain/days.js';
import { isOverdue } from '@bilty/domain/schedule.js';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Card, dotted, Icon, IconButton, Inline, Text, Touch } from '../../components';
import { BAR_TEXT } from '../../constants/theme';
import styles, { calendarTheme } from '../../styles/MonthCalendarStyles';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// The library's own arrows have no labels, and its days are too small for a thumb.
function Heading({ span, title, onStep, onToggle }) {
  const isWeek = span === 'week';
  return (
    <>
      <Inline spread>
        <IconButton icon="chevron-back" label={`Previous ${span}`} onPress={() => onStep(-1)} />
        <Touch
          label={`${title}: show ${isWeek ? 'the month' : 'one week'}`}
          onPress={onToggle}
          style={styles.title}
        >
          <Text {...BAR_TEXT} variant="heading">
            {title}
          </Text>
          <Icon name={isWeek ? 'caret-down' : 'caret-up'} size={14} />
        </Touch>
        <IconButton icon="chevron-forward" label={`Next ${span}`} onPress={() => onStep(1)} />
      </Inline>
      <View style={styles.weekdays}>
        {WEEKDAYS.map((name) => (
          <Text key={name} {...BAR_TEXT} variant="small" center style={styles.weekday}>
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
      label={dotted(
        calendar(date.dateString).format('D MMMM'),
        count && `${count} to do`,
        selected && 'chosen',
      )}
      onPress={() => onPress(date)}
      style={[styles.day, today && styles.today, selected && styles.selected]}
    >
      <Text
        {...BAR_TEXT}
        variant={count || today ? 'strong' : 'body'}
        style={selected && styles.selectedText}
      >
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

function Week({ day, marks, onChoose, onToggle }) {
  const monday = asDay(calendar(day).startOf('isoWeek'));
  return (
    <>
      <Heading
        span="week"
        title={calendar(day).format('MMMM YYYY')}
        onStep={(weeks) => onChoose(addDays(day, 7 * weeks))}
        onToggle={onToggle}
      />
      <View style={styles.week}>
        {WEEKDAYS.map((_, index) => addDays(monday, index)).map((dateString) => (
          <Day
            key={dateString}
            date={{ dateString, day: calendar(dateString).date() }}
            marking={marks[dateString]}
            onPress={() => onChoose(dateString)}
          />
        ))}
      </View>
    </>
  );
}

/** A week that opens out to its month, with a dot on each day that has one of the open `items`. */
export function MonthCalendar({ items, day, today, now, onChoose }) {
  const [wholeMonth, setWholeMonth] = useState(false);
  const toggle = useCallback(() => setWholeMonth((whole) => !whole), []);
  const MonthHeading = useCallback(
    ({ month, addMonth }) => (
      <Heading span="month" title={month.toString('MMMM yyyy')} onStep={addMonth} onToggle={toggle} />
    ),
    [toggle],
  );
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
      {wholeMonth ? (
        <Calendar
          current={day}
          firstDay={1}
          hideExtraDays
          theme={calendarTheme}
          markedDates={marks}
          customHeader={MonthHeading}
          dayComponent={Day}
          onDayPress={({ dateString }) => onChoose(dateString)}
        />
      ) : (
        <Week {...{ day, marks, onChoose }} onToggle={toggle} />
      )}
    </Card>
  );
}
