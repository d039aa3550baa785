import { View } from 'react-native';
import AppText from './AppText';
import { TONES } from './tones';

const Badge = ({ label, tone }) => (
  <View
    className={`max-w-full rounded-xl px-2 py-px ${TONES[tone].background}`}
  >
    <AppText className={`text-badge font-bold ${TONES[tone].text}`}>
      {label}
    </AppText>
  </View>
);

export default Badge;
