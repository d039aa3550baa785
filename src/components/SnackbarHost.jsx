import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  useSnackbarController,
  useVisibleSnackbar,
} from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import AppText from './AppText';
import ScalePressable from './ScalePressable';

const SNACKBAR_DURATION_MS = 5000;

const SnackbarHost = ({ bottomClearance }) => {
  const snackbar = useVisibleSnackbar();
  const { hideSnackbar } = useSnackbarController();
  const { shadows } = useTheme();
  const bottom = useBottomInset() + bottomClearance;

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);

  if (!snackbar) {
    return null;
  }

  function handleActionPress() {
    hideSnackbar();
    snackbar.action.onPress();
  }

  return (
    <View
      role="status"
      className="absolute end-4 start-4 min-h-[54px] flex-row items-center gap-3 rounded-[18px] bg-inverseSurface px-[18px]"
      style={{ ...shadows.floating, bottom }}
    >
      <AppText className="flex-1 py-3 text-body font-medium text-inverseForeground">
        {snackbar.message}
      </AppText>
      {snackbar.action && (
        <ScalePressable
          label={snackbar.action.label}
          onPress={handleActionPress}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
        >
          <AppText className="text-body font-bold text-inverseAccent">
            {snackbar.action.label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
};

export default SnackbarHost;
