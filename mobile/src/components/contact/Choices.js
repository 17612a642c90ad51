import { View } from 'react-native';
import { BAR_TEXT, tones } from '../../constants/theme';
import styles from '../../styles/ChoicesStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

/** Large one-tap answers, two across. Each is `{title, note, icon, tone, onPress}`. */
export function Choices({ choices }) {
  return (
    <View style={styles.grid}>
      {choices.map(({ title, note, icon, tone, onPress }) => (
        <Touch
          key={title}
          onPress={() => onPress()}
          style={[
            styles.choice,
            tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint },
          ]}
        >
          {icon ? <Icon name={icon} color={tones[tone].ink} /> : null}
          <View style={styles.words}>
            <Text {...BAR_TEXT} variant="strong" tone={tone}>
              {title}
            </Text>
            {note ? (
              <Text {...BAR_TEXT} variant="caption">
                {note}
              </Text>
            ) : null}
          </View>
        </Touch>
      ))}
    </View>
  );
}
