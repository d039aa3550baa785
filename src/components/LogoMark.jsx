import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const LogoMark = ({ size, color = 'onAccent' }) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={6} cy={12} r={2} fill={colors[color]} />
      <Path
        d="M11.5 7.5a8 8 0 0 1 0 9M16.5 4a14 14 0 0 1 0 16"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default LogoMark;
