import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const Notice = ({ message, action }) => (
  <View
    role="alert"
    className="min-h-[50px] flex-row items-center gap-3 rounded-card bg-warningTint px-4"
  >
    <Icon icon={faTriangleExclamation} color="warning" size={19} />
    <AppText className="flex-1 py-3 text-body font-medium text-warning">
      {message}
    </AppText>
    {action && (
      <ScalePressable
        label={action.label}
        onPress={action.onPress}
        className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
      >
        <AppText className="text-body font-bold text-warning">
          {action.label}
        </AppText>
      </ScalePressable>
    )}
  </View>
);

export default Notice;
