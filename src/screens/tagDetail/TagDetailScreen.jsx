import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HistoryList from '../../components/history/HistoryList';
import Icon from '../../components/Icon';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { withRouteTag } from '../../components/withRouteTag';
import { useHistory } from '../../context/StoreContext';
import EmptyHistory from './components/EmptyHistory';
import HistoryFooter from './components/HistoryFooter';
import HistoryTitle from './components/HistoryTitle';
import TagNotices from './components/TagNotices';
import TagSummaryCard from './components/TagSummaryCard';

const PAGE_SIZE = 20;

const TagDetailScreen = ({ tag, navigation }) => {
  const { t } = useTranslation();
  const history = useHistory(tag.id);
  const [pageCount, setPageCount] = useState(1);
  const loadedEntries = history.slice(0, pageCount * PAGE_SIZE);

  function openScreen(routeName) {
    navigation.navigate(routeName, { tagId: tag.id });
  }

  return (
    <Screen>
      <ScreenHeader
        title={tag.name}
        endAction={
          <RoundButton
            label={t('tagDetail.edit')}
            onPress={() => openScreen('EditTag')}
          >
            <Icon icon={faPen} color="foreground" />
          </RoundButton>
        }
      />
      <HistoryList
        tapEntries={loadedEntries}
        header={
          <View>
            <View className="gap-2.5">
              <TagSummaryCard tag={tag} />
              <TagNotices tag={tag} />
            </View>
            <HistoryTitle
              entryCount={history.length}
              onCalendarPress={() => openScreen('Calendar')}
            />
          </View>
        }
        emptyState={<EmptyHistory />}
        footer={
          history.length > 0 ? (
            <HistoryFooter
              hasMore={loadedEntries.length < history.length}
              onLoadMore={() => setPageCount(count => count + 1)}
            />
          ) : null
        }
      />
    </Screen>
  );
};

export default withRouteTag(TagDetailScreen);
