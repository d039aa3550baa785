import { ScrollView, View } from 'react-native';
import { useContentPadding } from '../hooks/useContentPadding';

const ScrollContent = ({ bottomClearance, children }) => (
  <ScrollView contentContainerStyle={useContentPadding(bottomClearance)}>
    <View className="gap-4">{children}</View>
  </ScrollView>
);

export default ScrollContent;
