import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TAB_BAR_CLEARANCE } from '../../../constants/layout';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { sortTags } from '../../../domain/sortTags';
import { useContentPadding } from '../../../hooks/useContentPadding';
import { describeTag } from '../../../localization/describeTag';
import ReorderTransition from './ReorderTransition';
import TagRow from './TagRow';

const TagList = ({ tags }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const sortedTags = useMemo(() => sortTags(tags), [tags]);
  const openDetail = useCallback(
    tagId => navigation.navigate('TagDetail', { tagId }),
    [navigation],
  );

  function renderItem({ item: tag, index }) {
    return (
      <ReorderTransition itemId={tag.id} index={index}>
        <TagRow
          tag={tag}
          onPress={openDetail}
          {...describeTag(t, tag, nowMs)}
        />
      </ReorderTransition>
    );
  }

  return (
    <FlashList
      data={sortedTags}
      renderItem={renderItem}
      keyExtractor={tag => tag.id}
      contentContainerStyle={useContentPadding(TAB_BAR_CLEARANCE)}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};

export default TagList;
