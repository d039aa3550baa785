import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useLocale } from '../../context/LocaleContext';
import AppText from '../AppText';
import Icon from '../Icon';

/** `itemId` changes when the list recycles this row for another item. */
const SwipeToDelete = ({
  itemId,
  isOpen,
  onOpen,
  onClose,
  onDelete,
  children,
}) => {
  const { t } = useTranslation();
  const { isRtl } = useLocale();
  const swipeableRef = useRef(null);

  useLayoutEffect(() => {
    swipeableRef.current.reset();
  }, [itemId]);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable.close() : undefined;
  }, [isOpen]);

  function renderDeleteButton() {
    return (
      <Pressable
        role="button"
        aria-label={t('common.delete')}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        onPress={onDelete}
        className="min-w-[88px] items-center justify-center gap-1 bg-error px-3 active:opacity-80"
      >
        <Icon icon={faTrash} color="onError" />
        <AppText className="text-caption font-bold text-onError">
          {t('common.delete')}
        </AppText>
      </Pressable>
    );
  }

  // Swipeable's sides are physical and do not follow the layout direction.
  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={isRtl ? renderDeleteButton : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteButton}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
    >
      {children}
    </Swipeable>
  );
};

export default SwipeToDelete;
