import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import Button from '../../../components/Button';
import { useIsNfcSupported } from '../../../context/NfcStatusContext';
import { useRegistration } from '../../scan/useRegistration';

const AddTagButton = buttonProps => (
  <Button
    icon={faPlus}
    isDisabled={!useIsNfcSupported()}
    onPress={useRegistration().scanToRegister}
    {...buttonProps}
  />
);

export default AddTagButton;
