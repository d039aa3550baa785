import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `color` is a palette token. */
const Icon = ({ icon, color, size = 16 }) => (
  <View aria-hidden>
    <FontAwesomeIcon icon={icon} color={useTheme().colors[color]} size={size} />
  </View>
);

export default Icon;
