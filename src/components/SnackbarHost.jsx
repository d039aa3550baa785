import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  useSnackbarController,
  useVisibleSnackbar,
} from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTimeout } from '../hooks/useTimeout';
import AppText from './AppText';
import BannerAction from './BannerAction';

const SNACKBAR_DURATION_MS = 5000;

const SnackbarHost = ({ bottomClearance }) => {
  const snackbar = useVisibleSnackbar();
  const { hideSnackbar } = useSnackbarController();
  const { shadows } = useTheme();
  const bottom = useBottomInset() + bottomClearance;

  useTimeout(hideSnackbar, snackbar ? SNACKBAR_DURATION_MS : null, snackbar);

  // Unlike useAnnouncement, this also speaks a message that repeats the last.
  useEffect(() => {
    if (snackbar) {
      AccessibilityInfo.announceForAccessibility(snackbar.message);
    }
  }, [snackbar]);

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
        <BannerAction
          label={snackbar.action.label}
          colorClassName="text-inverseAccent"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
};

export default SnackbarHost;
