import { View } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import AppText from './AppText';

const SIZES = {
  regular: { padding: 'p-3.5', value: 'text-header', label: 'text-caption' },
  narrow: { padding: 'px-2 py-3', value: 'text-label', label: 'text-badge' },
};

const Figure = ({ value, label }) => {
  const size = useBreakpoints().isNarrow ? SIZES.narrow : SIZES.regular;
  return (
    <View testID="figure" accessible className={`items-center ${size.padding}`}>
      <AppText
        className={`text-center font-bold text-foreground ${size.value}`}
      >
        {value}
      </AppText>
      <AppText className={`text-center text-mutedForeground ${size.label}`}>
        {label}
      </AppText>
    </View>
  );
};

export default Figure;
