import { trigger } from 'react-native-haptic-feedback';

const PATTERN_BY_KIND = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  failure: 'notificationError',
};

export const haptics = {
  playFeedback: kind => trigger(PATTERN_BY_KIND[kind]),
};
