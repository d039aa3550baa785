import { Dimensions, I18nManager } from 'react-native';
import { deviceState } from './deviceState';

// react-native-web has no layout direction and no font scale of its own.
const { isRtl, fontScale } = deviceState;

I18nManager.isRTL = isRtl;
I18nManager.getConstants = () => ({ isRTL: isRtl });
document.documentElement.dir = isRtl ? 'rtl' : 'ltr';

const getBrowserDimensions = Dimensions.get;
Dimensions.get = name => ({
  ...getBrowserDimensions(name),
  width: document.getElementById('phone').clientWidth,
  fontScale,
});
document.documentElement.style.setProperty('--font-scale', fontScale);
