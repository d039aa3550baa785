import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Headline from './Headline';

/** An illustrated result or question, which screen readers announce. */
const Message = ({ illustration, title, body, children }) => {
  useAnnouncement([title, body].filter(Boolean).join('\n'));
  return (
    <View className="gap-5">
      <View className="items-center">{illustration}</View>
      <Headline title={title} body={body} />
      {children}
    </View>
  );
};

export default Message;
