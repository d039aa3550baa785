import { useTheme } from '../context/ThemeContext';
import ScalePressable from './ScalePressable';

const RoundButton = props => (
  <ScalePressable
    className="h-11 w-11 items-center justify-center rounded-full bg-surface active:bg-surfaceVariant"
    style={useTheme().shadows.card}
    {...props}
  />
);

export default RoundButton;
