import Svg, { Circle } from 'react-native-svg';
import { useLocale } from '../context/LocaleContext';
import { useTheme } from '../context/ThemeContext';

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { r: RADIUS, fill: 'none', strokeWidth: 6 };

/** Fills from the top in reading direction. `color` is a palette token. */
const ProgressRing = ({ size, percent, color }) => {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
      {percent > 0 && (
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`scale(${isRtl ? -1 : 1} 1) rotate(-90)`}
        />
      )}
    </Svg>
  );
};

export default ProgressRing;
