import AppText from './AppText';

const SectionTitle = ({ children }) => (
  <AppText
    role="heading"
    className="shrink px-1 text-caption font-bold text-mutedForeground"
  >
    {children}
  </AppText>
);

export default SectionTitle;
