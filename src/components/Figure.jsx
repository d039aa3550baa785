import { View } from 'react-native';
import AppText from './AppText';

const Figure = ({ value, label }) => (
  <View testID="figure" accessible className="px-3.5 py-3.5">
    <AppText className="text-header font-bold text-foreground">{value}</AppText>
    <AppText className="text-caption text-mutedForeground">{label}</AppText>
  </View>
);

export default Figure;
