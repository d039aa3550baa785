import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTimeout } from '../../hooks/useTimeout';
import ButtonColumn from '../ButtonColumn';
import { useSheetMotion } from './useSheetMotion';

/** The strip of scrim that stays visible above a sheet. */
const TOP_CLEARANCE = 16;

/** Longer than the interval between the two presses of a double press. */
const SHEET_INPUT_DELAY_MS = 350;

const BottomSheet = ({
  contentKey,
  actions,
  isOpen,
  isDismissible,
  onDismiss,
  onTouch,
  children,
}) => {
  const paddingBottom = useBottomInset();
  const maxHeight =
    useSafeAreaFrame().height - useSafeAreaInsets().top - TOP_CLEARANCE;
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const { dragGesture, scrimStyle, sheetStyle, handleSheetLayout } =
    useSheetMotion({ isOpen, isDismissible, isScrollable, onDismiss });

  // The second press of a double press must not confirm or dismiss a new sheet.
  const [interactiveKey, setInteractiveKey] = useState(null);
  useTimeout(
    () => setInteractiveKey(contentKey),
    SHEET_INPUT_DELAY_MS,
    contentKey,
  );

  function handleTouchCapture() {
    onTouch();
    return false;
  }

  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!isDismissible}
          onPress={onDismiss}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={sheetStyle} onLayout={handleSheetLayout}>
          <View
            testID="sheet"
            onAccessibilityEscape={onDismiss}
            onStartShouldSetResponderCapture={handleTouchCapture}
            className="rounded-t-sheet bg-surface"
            style={{ maxHeight, paddingBottom }}
          >
            <View className="my-2.5 h-1 w-10 self-center rounded-full bg-divider" />
            <ScrollView
              key={contentKey}
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              scrollEnabled={isScrollable}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              <View className="px-6 pb-2 pt-3">{children}</View>
            </ScrollView>
            {actions && (
              <View
                className={`border-t px-6 pt-3 ${isScrollable ? 'border-divider' : 'border-transparent'}`}
              >
                <ButtonColumn actions={actions} />
              </View>
            )}
          </View>
        </Animated.View>
      </GestureDetector>
      {interactiveKey !== contentKey && (
        <View
          className="absolute inset-0"
          collapsable={false}
          onStartShouldSetResponder={() => true}
        />
      )}
    </View>
  );
};

export default BottomSheet;
