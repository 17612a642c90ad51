import { Children, Fragment } from 'react';
import { View } from 'react-native';
import styles from '../styles/CardStyles';
import { Button } from './Button';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

export function Card({ title, rows, onPress, label, style, children }) {
  const Frame = onPress ? Touch : View;
  return (
    <Frame style={[styles.card, rows && styles.rows, style]} {...(onPress && { onPress, label })}>
      {title ? (
        <Text variant="strong" role="heading" aria-level={2} style={rows && styles.rowsTitle}>
          {title}
        </Text>
      ) : null}
      {rows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </Frame>
  );
}

export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHead}>
        <Text variant="strong" role="heading" aria-level={2} style={styles.sectionTitle}>
          {title}
        </Text>
        {action ? <Button variant="link" {...action} style={styles.sectionLink} /> : null}
      </View>
      {children}
    </View>
  );
}

export function Figure({ label, value, change, note, noteTone, onPress }) {
  return (
    <Card onPress={onPress} style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure" style={String(value).length > 11 && styles.longFigure}>
        {value}
      </Text>
      {change ? (
        <Text variant="small" tone={change.tone}>
          {change.text}
        </Text>
      ) : null}
      {note ? (
        <Text variant="small" tone={noteTone}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
