import { Text } from 'react-native';

/** iOS mirrors text in a right-to-left layout only with an explicit `text-left`. */
const AppText = ({ className, ...textProps }) => (
  <Text className={`text-left font-sans ${className}`} {...textProps} />
);

export default AppText;
