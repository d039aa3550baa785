import { Text } from 'react-native';
import { DEFAULT_TAG_ICON, TAG_ICONS } from '../constants/tagIcons';

/** The opaque text colour matters: Android applies its alpha to emoji. */
const TagEmoji = ({ icon, size }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    className="text-foreground"
    style={{ fontSize: size }}
  >
    {TAG_ICONS.get(icon) ?? TAG_ICONS.get(DEFAULT_TAG_ICON)}
  </Text>
);

export default TagEmoji;
