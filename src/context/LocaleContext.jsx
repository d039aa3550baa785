import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../localization/createI18n';
import { createDateFormatters } from '../localization/dateFormatters';
import { resolveLanguage } from '../localization/resolveLanguage';
import { useAppState } from './AppStateContext';
import { useServices } from './ServicesContext';
import { useSettings } from './StoreContext';

const LocaleContext = createContext(null);

export const LocaleProvider = ({ children }) => {
  const { deviceLocale, layoutDirection } = useServices();
  const settings = useSettings();
  // The device's language and clock format can change in the background.
  useAppState();
  const language = resolveLanguage(
    settings.language,
    deviceLocale.getLanguageTags(),
  );
  const is24HourClock = deviceLocale.is24HourClock();
  const isRtl = layoutDirection.isRtl();

  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      language,
      is24HourClock,
      isRtl,
      ...createDateFormatters(language, is24HourClock),
    }),
    [language, is24HourClock, isRtl],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
};

/** `isRtl` is the running layout's direction, which changes only on restart. */
export function useLocale() {
  return useContext(LocaleContext);
}
