/**
 * Mocks of react-native-nfc-manager's native module, modelled on its Java and
 * Swift sources. `methods` are the native methods, which take an error-first
 * callback; `device` is what a test does to the phone and observes on it.
 */

export function createAndroidMock(emitStateChange) {
  let isEnabled = true;
  let isRegistered = false;
  let request = null;

  function settleRequest(error, technology) {
    request.callback?.(error, technology);
    request.callback = null;
  }

  function connectTag(nativeTag) {
    if (request?.callback) {
      request.nativeTag = nativeTag;
      const technology = request.technologies.find(name =>
        nativeTag.techTypes.includes(`android.nfc.tech.${name}`),
      );
      settleRequest(null, technology ?? null);
    }
  }

  const methods = {
    start: callback => callback(),
    isSupported: (_technology, callback) => callback(null, true),
    isEnabled: callback => callback(null, isEnabled),
    goToNfcSetting: callback => callback(null, true),
    hasTagEventRegistration: callback => callback(null, isRegistered),
    registerTagEvent(_options, callback) {
      isRegistered = true;
      callback();
    },
    unregisterTagEvent(callback) {
      isRegistered = false;
      callback();
    },
    requestTechnology(technologies, _options, callback) {
      if (!isRegistered) {
        callback('you should requestTagEvent first');
      } else if (request) {
        callback('You can only issue one request at a time');
      } else {
        request = { technologies, callback };
      }
    },
    cancelTechnologyRequest(callback) {
      if (request) {
        settleRequest('cancelled');
        request = null;
      }
      callback();
    },
    getTag: (_readNdef, callback) =>
      callback(
        request ? null : 'no tech request available',
        request?.nativeTag,
      ),
    queryNdefStatus: callback =>
      callback(null, { isWritable: true, maxSize: 137 }),
    writeNdefMessage: (_bytes, _options, callback) => callback(),
    formatNdef: (_bytes, _options, callback) => callback(),
    makeReadOnly: callback => callback(),
  };

  const device = {
    presentTag(nativeTag) {
      if (isEnabled && isRegistered) {
        connectTag(nativeTag);
      }
    },
    setAdapterState(state) {
      isEnabled = state === 'on';
      emitStateChange({ state });
    },
    failRequest: error => settleRequest(error),
    isSessionOpen: () => isRegistered || request !== null,
  };

  return { methods, device };
}

export function createIosMock() {
  let request = null;

  function invalidateSession(error) {
    request.callback?.(error);
    request = null;
  }

  function closeSession(callback) {
    if (request) {
      invalidateSession('NFCError:200');
      callback();
    } else {
      callback('Not even registered');
    }
  }

  const methods = {
    start: callback => callback(),
    isSupported: (technology, callback) =>
      callback(null, technology !== 'NfcA'),
    requestTechnology(technologies, _options, callback) {
      if (request) {
        callback('Duplicated registration');
      } else {
        request = { technologies, callback };
      }
    },
    cancelTechnologyRequest: closeSession,
    invalidateSessionWithError: (_message, callback) => closeSession(callback),
    setAlertMessage: (_message, callback) =>
      callback(request ? null : 'Not even registered'),
    getTag: (_readNdef, callback) =>
      callback(request ? null : 'No session available', request?.nativeTag),
    queryNdefStatus: callback => callback(null, { status: 2, capacity: 137 }),
    writeNdefMessage: (_bytes, _options, callback) => callback(),
    makeReadOnly: callback => callback(),
  };

  const device = {
    presentTag(nativeTag) {
      const technology = request?.technologies.find(
        name => name === nativeTag.tech || name === 'Ndef',
      );
      if (technology && request.callback) {
        request.nativeTag = nativeTag;
        request.callback(null, technology);
        request.callback = null;
      }
    },
    failRequest: invalidateSession,
    isSessionOpen: () => request !== null,
  };

  return { methods, device };
}
