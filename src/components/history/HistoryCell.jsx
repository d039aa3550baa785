import { View } from 'react-native';

/** One slice of the card that the list's separate cells form together. */
const HistoryCell = ({ isFirst, isLast, children }) => (
  <View
    className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
  >
    {!isFirst && <View className="h-px bg-divider" />}
    {children}
  </View>
);

export default HistoryCell;
