import { useState } from 'react';
import { TAG_ICONS } from '../src/constants/tagIcons';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/constants/time';
import { buildTapLink } from '../src/domain/tapLink';
import { deviceState, updateDeviceState } from './deviceState';
import { SAMPLE_TAGS } from './sampleData';

const PHYSICAL_TAGS = [
  ...SAMPLE_TAGS.map(({ uid, icon }) => ({ uid, label: TAG_ICONS.get(icon) })),
  { uid: '04FFEEDDCCBBAA', label: 'Spare' },
  { uid: '08A1B2C3', label: 'Random UID' },
];

function launchApp(parameters) {
  window.location.assign(`/?${new URLSearchParams(parameters)}`);
}

function restartDevice(changes) {
  updateDeviceState(changes);
  window.location.reload();
}

function reinstallApp() {
  localStorage.clear();
  restartDevice({ isRtl: false, linkedUids: [] });
}

function buildActionGroups({ nfc, clock, keyValueStore }, uid) {
  return {
    'Use the tag': {
      'Present to phone': () => nfc.tapUid(uid),
      'Tap with app closed': () => launchApp({ link: buildTapLink(uid) }),
    },
    'Next failure': {
      Timeout: () => nfc.failNext('cancel'),
      'Session error': () => nfc.failNext('error'),
      Unreadable: () => nfc.failNext('unreadable'),
      'Locked tag': () => nfc.failNext('writeFail'),
      'Storage full': () => keyValueStore.failNextWrite(),
    },
    'NFC hardware': {
      On: () => nfc.setStatus('ready'),
      Off: () => nfc.setStatus('disabled'),
      Absent: () => nfc.setStatus('unsupported'),
    },
    Clock: {
      '+ minute': () => clock.advanceTime(MINUTE_MS),
      '+ hour': () => clock.advanceTime(HOUR_MS),
      '+ day': () => clock.advanceTime(DAY_MS),
      Reset: () => clock.advanceTime(-deviceState.clockOffsetMs),
    },
    Device: {
      Android: () => restartDevice({ platform: 'android' }),
      iPhone: () => restartDevice({ platform: 'ios' }),
      'Text 100%': () => restartDevice({ fontScale: 1 }),
      'Text 200%': () => restartDevice({ fontScale: 2 }),
    },
    Data: {
      'Load sample data': () => launchApp({ data: 'sample' }),
      'Fresh install': reinstallApp,
    },
  };
}

const ControlPanel = ({ services }) => {
  const [uid, setUid] = useState(PHYSICAL_TAGS[0].uid);
  const [isExpanded, setIsExpanded] = useState(false);

  function runAction(action) {
    setIsExpanded(false);
    action();
  }

  // Tags are buttons because an open sheet's focus trap would close a <select>.
  return (
    <>
      <button
        className="handle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        Controls
      </button>
      <aside aria-label="Preview controls">
        <h1>Preview controls</h1>
        <fieldset>
          <legend>Physical tag</legend>
          {PHYSICAL_TAGS.map(tag => (
            <button
              key={tag.uid}
              title={tag.uid}
              aria-pressed={tag.uid === uid}
              onClick={() => setUid(tag.uid)}
            >
              {tag.label}
            </button>
          ))}
        </fieldset>
        {Object.entries(buildActionGroups(services, uid)).map(
          ([title, actions]) => (
            <fieldset key={title}>
              <legend>{title}</legend>
              {Object.entries(actions).map(([label, action]) => (
                <button key={label} onClick={() => runAction(action)}>
                  {label}
                </button>
              ))}
            </fieldset>
          ),
        )}
      </aside>
    </>
  );
};

export default ControlPanel;
