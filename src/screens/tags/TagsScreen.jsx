import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { TAB_BAR_CLEARANCE } from '../../constants/layout';
import { useTags } from '../../context/StoreContext';
import FirstTagCard from './components/FirstTagCard';
import NfcNotice from './components/NfcNotice';
import TagList from './components/TagList';
import TagsHeader from './components/TagsHeader';

const TagsScreen = () => {
  const tags = useTags();
  return (
    <Screen>
      <TagsHeader tags={tags} />
      <NfcNotice />
      {tags.length > 0 ? (
        <TagList tags={tags} />
      ) : (
        <ScrollContent bottomClearance={TAB_BAR_CLEARANCE}>
          <FirstTagCard />
        </ScrollContent>
      )}
    </Screen>
  );
};

export default TagsScreen;
