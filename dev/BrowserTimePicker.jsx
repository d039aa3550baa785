function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** The app's button, covered by a time input that shows while it has focus. */
const BrowserTimePicker = ({ time, label, onChange, renderButton }) => {
  function handleChange({ target }) {
    if (target.value) {
      const [hour, minute] = target.value.split(':').map(Number);
      onChange({ hour, minute });
    }
  }

  return (
    <div className="time-picker">
      <div inert>{renderButton()}</div>
      <input
        type="time"
        aria-label={label}
        defaultValue={`${padNumber(time.hour)}:${padNumber(time.minute)}`}
        onChange={handleChange}
      />
    </div>
  );
};

export default BrowserTimePicker;
