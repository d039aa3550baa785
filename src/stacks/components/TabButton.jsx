import { View } from 'react-native';
import Icon from '../../components/Icon';
import ScalePressable from '../../components/ScalePressable';
import { TONES } from '../../components/tones';
import TabLabel from './TabLabel';

const TabButton = ({ icon, label, isSelected, onPress }) => {
  const tone = isSelected ? TONES.accent : TONES.neutral;
  return (
    <View className="flex-1">
      <ScalePressable
        role="tab"
        label={label}
        aria-selected={isSelected}
        onPress={onPress}
        className="min-h-[68px] items-center justify-end gap-0.5 pb-3 active:opacity-70"
      >
        <Icon icon={icon} color={tone.color} size={23} />
        <TabLabel className={tone.text}>{label}</TabLabel>
      </ScalePressable>
    </View>
  );
};

export default TabButton;
