import AppText from './AppText';

const Footnote = ({ children }) => (
  <AppText className="shrink text-center text-caption text-mutedForeground">
    {children}
  </AppText>
);

export default Footnote;
