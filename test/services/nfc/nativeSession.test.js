import { createNfcFixture, stubNextResponse } from './nfcFixture';

describe('reader mode on android', () => {
  test('polls for A, B, F and V and keeps the NDEF check', async () => {
    const { native, startRead } = createNfcFixture('android');

    await startRead();

    expect(native.registerTagEvent.mock.lastCall[0]).toMatchObject({
      isReaderModeEnabled: true,
      readerModeFlags: 0x0f,
    });
  });

  test.each([
    [900, true],
    [1000, false],
  ])('%i ms after a read, is enabled: %s', async (elapsedMs, expected) => {
    const { device, startRead, presentTag } = createNfcFixture('android');
    await startRead();
    await presentTag();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.isSessionOpen()).toBe(expected);
  });
});

describe('the system sheet on ios', () => {
  let fixture;

  async function completeRead(handleResult) {
    fixture.onResult.mockImplementation(handleResult);
    await fixture.startRead();
    await fixture.presentTag();
  }

  beforeEach(() => {
    fixture = createNfcFixture('ios');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  test('shows promptMessage', async () => {
    await fixture.startRead();

    expect(fixture.native.requestTechnology.mock.lastCall[1]).toMatchObject({
      alertMessage: 'Hold near a tag',
    });
  });

  test('shows a success message before it closes', async () => {
    const { setAlertMessage, cancelTechnologyRequest } = fixture.native;

    await completeRead(() => ({ message: 'Logged: Floss', isError: false }));

    expect(setAlertMessage.mock.lastCall[0]).toBe('Logged: Floss');
    expect(setAlertMessage.mock.invocationCallOrder[0]).toBeLessThan(
      cancelTechnologyRequest.mock.invocationCallOrder[0],
    );
  });

  test('closes as failed with an error message', async () => {
    const { invalidateSessionWithError } = fixture.native;

    await completeRead(() => ({ message: 'Could not save', isError: true }));

    expect(invalidateSessionWithError.mock.lastCall[0]).toBe('Could not save');
  });

  test('keeps its text when onResult returns undefined', async () => {
    await completeRead(() => undefined);

    expect(fixture.native.setAlertMessage).not.toHaveBeenCalled();
  });

  test('shows the message when onResult cancels the session', async () => {
    const cancelSession = await fixture.startRead();
    fixture.onResult.mockImplementation(() => {
      cancelSession();
      return { message: 'Logged: Floss', isError: false };
    });

    await fixture.presentTag();

    expect(fixture.native.setAlertMessage.mock.lastCall[0]).toBe(
      'Logged: Floss',
    );
  });

  test('closes when setting the message fails', async () => {
    stubNextResponse(fixture.native.setAlertMessage, 'Not even registered');

    await completeRead(() => ({ message: 'Logged: Floss', isError: false }));

    expect(fixture.device.isSessionOpen()).toBe(false);
  });

  test('opens again after setting the message fails', async () => {
    stubNextResponse(fixture.native.setAlertMessage, 'Not even registered');
    await completeRead(() => ({ message: 'Logged: Floss', isError: false }));

    await fixture.startRead();

    expect(fixture.device.isSessionOpen()).toBe(true);
  });

  describe('when onResult throws', () => {
    beforeEach(async () => {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      await completeRead(() => {
        throw new Error('Handler failed');
      });
    });

    test('closes as failed', () => {
      const { invalidateSessionWithError } = fixture.native;

      expect(invalidateSessionWithError).toHaveBeenCalledTimes(1);
    });

    test('the exception is logged', () => {
      expect(console.error).toHaveBeenCalledWith(
        'onResult threw for status "read"',
        new Error('Handler failed'),
      );
    });
  });
});
