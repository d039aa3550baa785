import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** Each of `options` is `{ value, label, accessibilityLabel? }`. */
const SegmentedControl = ({ label, options, selectedValue, onChange }) => (
  <View role="radiogroup" aria-label={label} className="flex-row flex-wrap p-1">
    {options.map(option => {
      const isSelected = option.value === selectedValue;
      return (
        <Pressable
          key={option.label}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className={`min-h-11 min-w-11 grow items-center justify-center rounded-[22px] px-2 py-1 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
        >
          <AppText
            className={`text-center text-body font-medium ${isSelected ? 'text-onAccent' : 'text-foreground'}`}
          >
            {option.label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);

export default SegmentedControl;
