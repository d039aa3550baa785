import { View } from 'react-native';
import Icon from './Icon';
import { TONES } from './tones';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-[10px]', iconSize: 17 },
  large: { className: 'h-20 w-20 rounded-full', iconSize: 34 },
};

const IconTile = ({ icon, tone = 'accent', size = 'small' }) => (
  <View
    className={`items-center justify-center ${SIZES[size].className} ${TONES[tone].background}`}
  >
    <Icon icon={icon} color={TONES[tone].color} size={SIZES[size].iconSize} />
  </View>
);

export default IconTile;
