import AppText from './AppText';

const ScreenTitle = ({ children }) => (
  <AppText role="heading" className="text-title font-bold text-foreground">
    {children}
  </AppText>
);

export default ScreenTitle;
