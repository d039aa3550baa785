import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getNameError } from '../../domain/tagName';
import { useUnsavedInputGuard } from './useUnsavedInputGuard';

/** Holds the form's values and calls `onSubmit(values)` when they are valid. */
export function useTagForm(initialValues, onSubmit) {
  const navigation = useNavigation();
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasUnsavedInput = Object.keys(values).some(
    field => values[field] !== initialValues[field],
  );
  const closeForm = useUnsavedInputGuard(hasUnsavedInput);
  const nameError = getNameError(values.name);

  /** Returns false if the name is invalid. */
  function submitForm() {
    setHasSubmitted(true);
    // After a save the screen is not focused, so a second press does nothing.
    if (!nameError && navigation.isFocused()) {
      onSubmit(values);
    }
    return !nameError;
  }

  return {
    values,
    nameError: hasSubmitted || nameError === 'tooLong' ? nameError : null,
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
    submitForm,
    closeForm,
  };
}
