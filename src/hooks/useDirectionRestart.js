import { useEffect } from 'react';
import { LANGUAGES } from '../constants/languages';
import { useAppState } from '../context/AppStateContext';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useVisibleSheet } from '../context/SheetContext';
import { useRepositories } from '../context/StoreContext';
import { useTimeout } from './useTimeout';

/** Android stores the direction flags asynchronously. */
const RESTART_DELAY_MS = 400;

/**
 * Restarts the app, once, when the language's direction differs from the
 * layout's. Waits for the launch link and for any sheet, such as that link's
 * confirmation.
 */
export function useDirectionRestart({ isInitialUrlPending }) {
  const { layoutDirection } = useServices();
  const { settingsRepository } = useRepositories();
  const { language, isRtl: isLayoutRtl } = useLocale();
  const { isActive } = useAppState();
  const visibleSheet = useVisibleSheet();
  const isLanguageRtl = LANGUAGES[language].isRtl;
  const isMismatch = isLanguageRtl !== isLayoutRtl;

  useEffect(() => {
    layoutDirection.setRtl(isLanguageRtl);
    if (!isMismatch) {
      settingsRepository.clearDirectionRestart();
    }
  }, [layoutDirection, settingsRepository, isLanguageRtl, isMismatch]);

  function restartOnce() {
    if (
      settingsRepository.claimDirectionRestart(isLanguageRtl ? 'rtl' : 'ltr')
    ) {
      layoutDirection.restartApp();
    }
  }

  const isRestartDue =
    isMismatch && isActive && !isInitialUrlPending && !visibleSheet;
  useTimeout(restartOnce, isRestartDue ? RESTART_DELAY_MS : null);
}
