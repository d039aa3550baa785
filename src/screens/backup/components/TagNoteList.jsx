import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import TagAvatar from '../../../components/TagAvatar';

/** Each of `notes` is `{ tag, text }`. Renders nothing without notes. */
const TagNoteList = ({ title, notes }) =>
  notes.length > 0 && (
    <Section title={title}>
      {notes.map(({ tag, text }) => (
        <View key={tag.id} accessible className="flex-row items-center gap-3">
          <TagAvatar icon={tag.icon} size={44} progressPercent={null} />
          <View className="flex-1">
            <AppText className="text-label font-medium text-foreground">
              {tag.name}
            </AppText>
            <AppText className="text-caption text-mutedForeground">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Section>
  );

export default TagNoteList;
