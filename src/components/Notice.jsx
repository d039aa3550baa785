import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import AppText from './AppText';
import BannerAction from './BannerAction';
import Icon from './Icon';

const Notice = ({ message, action }) => (
  <View
    role="alert"
    className="min-h-[50px] flex-row items-center gap-3 rounded-card bg-warningTint px-4"
  >
    <Icon icon={faTriangleExclamation} color="warning" size={19} />
    <AppText className="flex-1 py-3 text-body font-medium text-warning">
      {message}
    </AppText>
    {action && <BannerAction {...action} colorClassName="text-warning" />}
  </View>
);

export default Notice;
