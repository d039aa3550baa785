import AppText from './AppText';
import ScalePressable from './ScalePressable';

/** The text button at the end of a notice or snackbar. */
const BannerAction = ({ label, colorClassName, onPress }) => (
  <ScalePressable
    label={label}
    onPress={onPress}
    className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
  >
    <AppText className={`text-body font-bold ${colorClassName}`}>
      {label}
    </AppText>
  </ScalePressable>
);

export default BannerAction;
