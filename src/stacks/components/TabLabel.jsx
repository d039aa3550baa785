import AppText from '../../components/AppText';
import { GRID_MAX_FONT_SCALE } from '../../constants/layout';

const TabLabel = ({ className, children }) => (
  <AppText
    maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
    className={`text-center text-badge font-medium ${className}`}
  >
    {children}
  </AppText>
);

export default TabLabel;
