import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const Card = ({ isHero = false, className = '', ...viewProps }) => (
  <View
    className={`bg-surface ${isHero ? 'rounded-hero' : 'rounded-card'} ${className}`}
    style={useTheme().shadows.card}
    {...viewProps}
  />
);

export default Card;
