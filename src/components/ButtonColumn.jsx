import { View } from 'react-native';
import Button from './Button';

/** Each of `actions` holds a Button's props. */
const ButtonColumn = ({ actions }) => (
  <View className="gap-2.5">
    {actions.map(action => (
      <Button key={action.label} {...action} />
    ))}
  </View>
);

export default ButtonColumn;
