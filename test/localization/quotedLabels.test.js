import { createI18n } from '../../src/localization/createI18n';
import { ALL_LANGUAGES } from './support/translationFiles';

describe.each(ALL_LANGUAGES)('in %s', language => {
  const { t } = createI18n(language);

  test.each([
    ['history.emptyBody', 'tagDetail.logNow'],
    ['help.writeLink.body', 'link.enable'],
    ['help.shortcuts.body', 'tagEdit.editTitle'],
    ['restore.refusal.foreign.body', 'backup.action'],
  ])('%s quotes the label %s', (textKey, labelKey) => {
    expect(t(textKey)).toContain(t(labelKey));
  });

  test('help.unlock.body quotes tap.logged up to its colon', () => {
    const [confirmationPrefix] = t('tap.logged', { name: '' }).split(/[:：]/);

    expect(t('help.unlock.body')).toContain(confirmationPrefix);
  });
});
