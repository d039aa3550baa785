import { View } from 'react-native';
import AppText from './AppText';

const Headline = ({ title, body }) => (
  <View className="max-w-[316px] gap-1.5 self-center">
    <AppText
      role="heading"
      className="text-center text-header font-bold text-foreground"
    >
      {title}
    </AppText>
    {body && (
      <AppText className="text-center text-body text-mutedForeground">
        {body}
      </AppText>
    )}
  </View>
);

export default Headline;
