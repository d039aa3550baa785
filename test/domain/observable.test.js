import { createObservable } from '../../src/domain/observable';

test('a listener reads the new value', () => {
  const observable = createObservable(1);
  const observedValues = [];
  observable.subscribe(() => observedValues.push(observable.getValue()));

  observable.setValue(2);

  expect(observedValues).toEqual([2]);
});

test('an unsubscribed listener is not called', () => {
  const observable = createObservable(1);
  const listener = jest.fn();
  const unsubscribe = observable.subscribe(listener);

  unsubscribe();
  observable.setValue(2);

  expect(listener).not.toHaveBeenCalled();
});
