import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Button from './Button';
import Headline from './Headline';

/** An announced result or question. Each of `actions` holds a Button's props. */
const Message = ({ illustration, title, body, details, actions = [] }) => {
  useAnnouncement([title, body].filter(Boolean).join('\n'));
  return (
    <View className="gap-5">
      <View className="items-center">{illustration}</View>
      <Headline title={title} body={body} />
      {details}
      {actions.length > 0 && (
        <View className="gap-2.5">
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
};

export default Message;
