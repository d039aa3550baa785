/** Resolves with the chosen File, or undefined if the dialog is cancelled. */
function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFileSystem = {
  async saveTextFile({ fileName, text }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
    return { status: 'saved' };
  },

  async openTextFile({ maxByteCount }) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return file.text().then(
      text => ({ status: 'opened', text }),
      () => ({ status: 'error' }),
    );
  },
};
