import { View } from 'react-native';
import SectionTitle from './SectionTitle';

const Section = ({ title, children }) => (
  <View className="gap-2">
    <SectionTitle>{title}</SectionTitle>
    {children}
  </View>
);

export default Section;
