// Libraries read the direction as they load, so this import comes first.
import './emulateDevice';
import './phone.css';
import './panel.css';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import App from '../App';
import ControlPanel from './ControlPanel';
import { deviceState } from './deviceState';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices();
window.fakeNfc = services.nfc;
window.fakeLinking = services.linking;
window.fakeStore = services.keyValueStore;
window.fakeClock = services.clock;

createRoot(document.getElementById('phone')).render(
  <View dir={deviceState.isRtl ? 'rtl' : 'ltr'} className="flex-1">
    <App services={services} />
  </View>,
);
createRoot(document.getElementById('panel')).render(
  <ControlPanel services={services} />,
);
