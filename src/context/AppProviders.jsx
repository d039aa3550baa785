import { AppStateProvider } from './AppStateContext';
import { CurrentTimeProvider } from './CurrentTimeContext';
import { LinkSuppressionProvider } from './LinkSuppressionContext';
import { LocaleProvider } from './LocaleContext';
import { NavigationRefProvider } from './NavigationRefContext';
import { NfcStatusProvider } from './NfcStatusContext';
import { ServicesContext } from './ServicesContext';
import { SheetProvider } from './SheetContext';
import { SnackbarProvider } from './SnackbarContext';
import { StoreProvider } from './StoreContext';
import { ThemeProvider } from './ThemeContext';

const AppProviders = ({ services, children }) => (
  <ServicesContext value={services}>
    <AppStateProvider>
      <StoreProvider>
        <LocaleProvider>
          <ThemeProvider>
            <CurrentTimeProvider>
              <NfcStatusProvider>
                <LinkSuppressionProvider>
                  <NavigationRefProvider>
                    <SheetProvider>
                      <SnackbarProvider>{children}</SnackbarProvider>
                    </SheetProvider>
                  </NavigationRefProvider>
                </LinkSuppressionProvider>
              </NfcStatusProvider>
            </CurrentTimeProvider>
          </ThemeProvider>
        </LocaleProvider>
      </StoreProvider>
    </AppStateProvider>
  </ServicesContext>
);

export default AppProviders;
