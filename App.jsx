import './global.css';
import AppProviders from './src/context/AppProviders';
import AppShell from './src/stacks/AppShell';

/** docs/architecture.md gives the contract of `services`. */
const App = ({ services }) => (
  <AppProviders services={services}>
    <AppShell />
  </AppProviders>
);

export default App;
